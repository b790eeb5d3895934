import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressAndroidBack, pressButton } from '../support/app';
import { openMedicationForm, relockApp, renderWithLock } from './steps';

test('on the lock screen, the back action exits and leaves the hidden sheet open', async () => {
  const device = await renderWithLock();
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await openMedicationForm();
  await relockApp(device);

  await pressAndroidBack();
  await pressButton('Unlock');

  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Save medication' })).toBeVisible();
});
