import { screen } from '@testing-library/react-native';

import { getSettings } from '../../src/data/settings';
import { openTab, press, pressButton, renderApp, runAndSettle } from '../support/app';
import { logAttack, openAttackDetail, openFilledForm, renderAppWithSource } from './steps';

describe('an undetermined permission', () => {
  test('does not interrupt a save', async () => {
    const { device } = await renderAppWithSource({ permission: 'undetermined' });

    await logAttack();

    expect(await device.listAttacks()).toHaveLength(1);
    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  test('is offered on the diary, and a grant captures the saved attack', async () => {
    await renderAppWithSource({ permission: 'undetermined' });
    await logAttack();
    await pressButton('Add the outdoor temperature');

    await pressButton('Allow location');

    expect(screen.getByText('−2°C')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Allow location' })).toBeNull();
  });

  test('"No thanks" turns capture off without a dialog', async () => {
    const { device } = await renderAppWithSource({ permission: 'undetermined' });
    await logAttack();
    await pressButton('Add the outdoor temperature');

    await pressButton('No thanks');

    expect(await device.runSql(getSettings)).toMatchObject({ locationOn: false });
    expect(device.location.requestPermission).not.toHaveBeenCalled();
    expect(screen.queryByText('Not captured')).toBeNull();
  });

  test('is offered on Attack detail instead of the settings link', async () => {
    await renderAppWithSource({ permission: 'undetermined' });
    await logAttack();

    await openAttackDetail();

    expect(screen.getByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open phone settings' })).toBeNull();
  });

  test('shows the settings link on the form once the dialog is declined', async () => {
    const { device } = await renderAppWithSource({ permission: 'undetermined' });
    device.location.setDialogAnswer('denied');
    await openFilledForm();

    await pressButton('Allow location');

    expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });

  test('can be granted in Settings', async () => {
    const { device } = await renderAppWithSource({ permission: 'undetermined' });
    await openTab('Settings');

    await pressButton('Allow location');

    expect(await device.location.getPermission()).toBe('granted');
  });
});

test('a grant in the system settings enables "Retry temperature"', async () => {
  const { device } = await renderAppWithSource({ permission: 'denied' });
  await logAttack();
  await openAttackDetail();

  device.location.setPermission('granted');
  await runAndSettle(() => device.lifecycle.setState('active'));
  await pressButton('Retry temperature');

  expect(screen.getByText('−2°C')).toBeOnTheScreen();
});

test('the Settings switch stops capture', async () => {
  const { device, source } = await renderAppWithSource();
  await openTab('Settings');

  await press('switch', 'Location capture');
  await openTab('Diary');
  await logAttack();

  expect(await device.listAttacks()).toMatchObject([{ temperature: { status: 'off' } }]);
  expect(source.getHourlyTemp).not.toHaveBeenCalled();
});

describe('without a source', () => {
  test('Settings says that automatic temperature is not available', async () => {
    await renderApp();

    await openTab('Settings');

    expect(screen.getByText(/^Not available in this version/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: 'Location capture' })).toBeNull();
  });

  test('no screen reads or requests the permission', async () => {
    const device = await renderApp();

    await logAttack();
    await openAttackDetail();

    expect(device.location.getPermission).not.toHaveBeenCalled();
    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });
});
