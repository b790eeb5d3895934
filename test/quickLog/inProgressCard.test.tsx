import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/calendar';
import { press, pressButton, renderApp, restartApp, runAndSettle } from '../support/app';
import type { TestDevice } from '../support/device';

async function startAttack() {
  const device = await renderApp();
  await pressButton('Attack now');
  return device;
}

function resumeAppAfter(device: TestDevice, durationMs: number) {
  device.clock.advanceTime(durationMs);
  return runAndSettle(() => device.lifecycle.setState('active'));
}

test('shows the elapsed time instead of "Attack now"', async () => {
  const device = await startAttack();

  await resumeAppAfter(device, 9 * MINUTE_MS);

  expect(screen.getByText('9 min')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Attack now' })).not.toBeOnTheScreen();
});

test('"It\'s over" sets the duration band and confirms it', async () => {
  const device = await startAttack();
  await resumeAppAfter(device, 9 * MINUTE_MS);

  await pressButton("It's over");

  expect(await device.listAttacks()).toMatchObject([{ durationBand: '5_to_15_min' }]);
  expect(screen.getByText('Lasted')).toBeOnTheScreen();
});

test.each([
  ['Warm again', '15_to_30_min'],
  ['Still cold', 'still_cold'],
])('"%s" sets the rewarming band and closes the card', async (label, rewarmBand) => {
  const device = await startAttack();
  await pressButton("It's over");
  await resumeAppAfter(device, 20 * MINUTE_MS);

  await pressButton(label);

  expect(await device.listAttacks()).toMatchObject([{ rewarmBand }]);
  expect(screen.queryByRole('button', { name: 'Dismiss timer' })).not.toBeOnTheScreen();
});

test('"Add details" edits the attack in progress', async () => {
  const device = await startAttack();

  await pressButton('Add details');
  await press('tab', 'Face');
  await press('checkbox', 'Nose');
  await pressButton('Save attack');

  expect(await device.listAttacks()).toMatchObject([{ zones: ['nose'], incomplete: false }]);
  expect(screen.getByRole('button', { name: "It's over" })).toBeOnTheScreen();
});

test('survives a restart', async () => {
  const device = await startAttack();
  device.clock.advanceTime(9 * MINUTE_MS);
  await pressButton("It's over");

  await restartApp(device);

  expect(screen.getByText('Warming up since 12:09')).toBeOnTheScreen();
});

test('a dismissal keeps the attack and restores "Attack now"', async () => {
  const device = await startAttack();
  await resumeAppAfter(device, 9 * MINUTE_MS);

  await pressButton('Dismiss timer');

  expect(await device.listAttacks()).toMatchObject([{ durationBand: null }]);
  expect(screen.getByRole('button', { name: 'Attack now' })).toBeOnTheScreen();
});

test('asks for the duration after more than 2 h', async () => {
  const device = await startAttack();
  await resumeAppAfter(device, 3 * HOUR_MS);

  await press('radio', '15–30 min');

  expect(await device.listAttacks()).toMatchObject([{ durationBand: '15_to_30_min' }]);
});

test('asks for the rewarming after more than 2 h', async () => {
  const device = await startAttack();
  await pressButton("It's over");
  await resumeAppAfter(device, 3 * HOUR_MS);

  await press('radio', '>60 min');

  expect(await device.listAttacks()).toMatchObject([{ rewarmBand: 'over_60_min' }]);
});

test('asks for the duration when the timer expired since the last render', async () => {
  const device = await startAttack();
  device.clock.advanceTime(2 * HOUR_MS + 1);

  await pressButton("It's over");

  expect(screen.getByText('How long did it last?')).toBeOnTheScreen();
});

test('an expired timer does not hide "Attack now"', async () => {
  const device = await startAttack();

  await resumeAppAfter(device, 3 * DAY_MS);

  expect(screen.getByRole('button', { name: 'Attack now' })).toBeOnTheScreen();
});

test('stays when the write fails', async () => {
  const device = await startAttack();
  device.failStatements(/INSERT INTO attacks/);

  await pressButton("It's over");

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  expect(screen.getByRole('button', { name: "It's over" })).toBeOnTheScreen();
});
