import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/app';

test('acceptance 1: a fresh install reaches the empty diary without a sign-in', async () => {
  await renderApp({ isFirstRun: true });
  expect(screen.getByText('Not a medical device')).toBeOnTheScreen();

  await pressButton('I understand');
  await pressButton('Skip for now');

  expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log attack' })).toBeOnTheScreen();
  expect(screen.queryByText(/sign.?(in|up)|log.?in|password/i)).toBeNull();
});
