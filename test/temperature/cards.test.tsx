import { screen } from '@testing-library/react-native';

import { createTemperature } from '../../src/domain/temperature';
import { press, pressButton, renderApp, runAndSettle } from '../support/app';
import { buildAttack } from '../support/builders';
import { logAttack, openAttackDetail, openFilledForm, renderAppWithSource } from './steps';

describe('the form', () => {
  test('starts the steppers at the latest reading, and saves the result as manual', async () => {
    const device = await renderApp({ attacks: [buildAttack({ tempC: 3.4 })] });
    await openFilledForm();

    await pressButton('Set temperature');
    await pressButton('5 degrees colder');
    await pressButton('1 degree warmer');
    await pressButton('Save attack');

    const [, savedAttack] = await device.listAttacks();
    expect(savedAttack.temperature).toEqual(createTemperature('manual', { tempC: -1 }));
  });

  test('returns to automatic capture when the manual value is removed', async () => {
    const { device } = await renderAppWithSource();
    await openFilledForm();

    await pressButton('Set temperature');
    await pressButton('Remove temperature');
    await pressButton('Save attack');

    expect(await device.listAttacks()).toMatchObject([{ temperature: { status: 'captured' } }]);
  });

  test('warns before a moved start replaces a reading', async () => {
    await renderAppWithSource({ attacks: [buildAttack({ tempC: 3 })] });
    await openAttackDetail();
    await pressButton(/^Edit/);

    await press('radio', 'Now');

    expect(screen.queryAllByText(/saving replaces the 3°C reading/)).not.toHaveLength(0);
  });
});

describe('Attack detail', () => {
  test('saves a manual value in whole degrees Fahrenheit', async () => {
    await renderApp({ attacks: [buildAttack({ tempC: 0 })], settings: { unit: 'F' } });
    await openAttackDetail();

    await pressButton('Change temperature');
    await pressButton('1 degree warmer');
    await pressButton('Save temperature');

    expect(screen.getByText('33°F')).toBeOnTheScreen();
    expect(screen.getByText('Set by you.')).toBeOnTheScreen();
  });

  test('removes a manual value', async () => {
    const temperature = createTemperature('manual', { tempC: -4 });
    const device = await renderApp({ attacks: [buildAttack({ temperature })] });
    await openAttackDetail();

    await pressButton('Change temperature');
    await pressButton('Remove temperature');

    expect(await device.listAttacks()).toMatchObject([{ temperature: createTemperature('off') }]);
  });

  test('keeps the stepper value when the write fails', async () => {
    const device = await renderApp({ attacks: [buildAttack()] });
    await openAttackDetail();
    await pressButton('Set temperature');
    await pressButton('5 degrees colder');
    device.failStatements(/UPDATE attacks SET/);

    await pressButton('Save temperature');

    expect(screen.getByText(/^Couldn't save the temperature/)).toBeOnTheScreen();
    expect(screen.getByText('5°C')).toBeOnTheScreen();
  });

  test('"Retry temperature" fills in a reading after a refusal', async () => {
    const { source } = await renderAppWithSource();
    source.behavior.reply = 'refused';
    await logAttack();
    await openAttackDetail();

    source.behavior.reply = 'fixed';
    await pressButton('Retry temperature');

    expect(screen.getByText('−2°C')).toBeOnTheScreen();
  });

  test('"Retry temperature" reports that the phone is still offline', async () => {
    const { device } = await renderAppWithSource();
    await runAndSettle(() => device.network.setConnected(false));
    await logAttack();
    await openAttackDetail();

    await pressButton('Retry temperature');

    expect(screen.getByText('Still offline. Mitten will keep trying.')).toBeOnTheScreen();
  });

  test('says "too old to capture", and offers no retry', async () => {
    const temperature = createTemperature('failed', { failure: 'too_old' });
    await renderAppWithSource({
      attacks: [buildAttack({ startedAt: '2026-01-17T12:00:00Z', temperature })],
    });

    await openAttackDetail();

    expect(screen.getByText(/too old to capture/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry temperature' })).toBeNull();
  });
});
