import { screen } from '@testing-library/react-native';

import { pressButton, runAndSettle } from '../support/app';
import { logAttack, openAttackDetail, renderAppWithSource } from '../temperature/steps';

test.each([
  ['C', '−2°C'],
  ['F', '28°F'],
])('acceptance 5: a saved attack shows its temperature in °%s', async (unit, expectedText) => {
  const { device } = await renderAppWithSource({ settings: { unit } });

  await logAttack();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(await device.listAttacks()).toMatchObject([{ temperature: { tempC: -2 } }]);
});

test('acceptance 6: an attack saved in airplane mode is pending until the reconnect', async () => {
  const { device } = await renderAppWithSource();
  await runAndSettle(() => device.network.setConnected(false));

  await logAttack();
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await runAndSettle(() => device.network.setConnected(true));
  expect(screen.getByText('−2°C')).toBeOnTheScreen();
});

test('acceptance 7: with location denied, the attack saves with a settings link', async () => {
  const { device } = await renderAppWithSource({ permission: 'denied' });

  await logAttack();
  await openAttackDetail();
  await pressButton('Open phone settings');

  expect(screen.getByText('Not captured')).toBeOnTheScreen();
  expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(await device.listAttacks()).toMatchObject([{ temperature: { status: 'denied' } }]);
});
