import { screen } from '@testing-library/react-native';

import { formatIsoTime } from '../../src/domain/time/zonedTime';
import { pickDate, press, pressButton, restartApp } from '../support/app';
import { buildAttack } from '../support/builders';
import { getRadio, openEditForm, openNewForm } from './steps';

async function saveStartTime(device) {
  await press('checkbox', 'Red');
  await pressButton('Save attack');
  const [attack] = await device.listAttacks();
  return formatIsoTime(attack.startedAt);
}

test.each([
  ['Now', '2026-01-18T12:00:00+00:00'],
  ['30 min ago', '2026-01-18T11:30:00+00:00'],
  ['1 h ago', '2026-01-18T11:00:00+00:00'],
])('"%s" stores %s', async (name, expectedTime) => {
  const device = await openNewForm();

  await press('radio', name);

  expect(getRadio(name)).toBeChecked();
  expect(await saveStartTime(device)).toBe(expectedTime);
});

test('an attack logged on 6 July at 00:30 in London keeps its time in December', async () => {
  const device = await openNewForm({ now: '2026-07-05T23:30:00Z' });
  await saveStartTime(device);

  device.clock.setTime('2026-12-10T12:00:00Z');
  await restartApp(device);
  await pressButton(/, severity /);

  expect(screen.getByRole('heading', { name: 'Mon 6 Jul, 00:30' })).toBeOnTheScreen();
});

test('27 March 21:15, entered on 14 April in Berlin, is stored with the winter offset', async () => {
  const device = await openNewForm({ now: '2026-04-14T20:12:30+02:00', timeZone: 'Europe/Berlin' });

  await press('radio', 'Custom');
  await pickDate(device, 'Date', '2026-03-27');
  await pressButton('1 hour later');
  await pressButton('5 minutes later');
  await pressButton('Set time');

  expect(screen.getByText('Fri 27 Mar, 21:15')).toBeOnTheScreen();
  expect(await saveStartTime(device)).toBe('2026-03-27T21:15:00+01:00');
});

test('a step back across midnight moves to the previous day', async () => {
  await openNewForm({ now: '2026-01-18T00:30:00Z' });

  await press('radio', 'Custom');
  await pressButton('1 hour earlier');
  await pressButton('Set time');

  expect(screen.getByText('Yesterday, 23:30')).toBeOnTheScreen();
  expect(getRadio('Custom')).toBeChecked();
});

test('a future time is rejected in the sheet', async () => {
  await openNewForm();

  await press('radio', 'Custom');
  await pressButton('1 hour later');
  await pressButton('Set time');

  expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
});

test('a start that a clock correction moved into the future is rejected on save', async () => {
  const device = await openNewForm();
  await press('checkbox', 'White');
  device.clock.setTime('2026-01-18T11:00:00Z');

  await pressButton('Save attack');

  expect(screen.getByRole('alert')).toHaveTextContent(/in the future/);
});

test('an edit of the time keeps the time zone where the attack was logged', async () => {
  const attack = buildAttack({ startedAt: '2026-01-10T08:30:00+09:00' });
  const device = await openEditForm({ attacks: [attack] });

  await press('radio', 'Custom');
  await pressButton('5 minutes earlier');
  await pressButton('Set time');

  expect(await saveStartTime(device)).toBe('2026-01-10T08:25:00+09:00');
});

test('00:05 shows as 12:05 AM on a 12-hour clock', async () => {
  await openNewForm({ now: '2026-01-18T00:05:00Z', locale: { uses24HourClock: false } });

  expect(screen.getByText('Today, 12:05 AM')).toBeOnTheScreen();
});
