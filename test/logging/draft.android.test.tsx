import { screen } from '@testing-library/react-native';

import { press, pressAndroidBack } from '../support/app';
import { openNewForm } from './steps';

test('the back action asks before it discards input', async () => {
  await openNewForm();
  await press('checkbox', 'White');

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Discard this attack?' })).toBeOnTheScreen();
});
