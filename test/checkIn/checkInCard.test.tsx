import { fireEvent, screen } from '@testing-library/react-native';

import {
  leaveAndResumeApp,
  openTab,
  press,
  pressButton,
  renderApp,
  restartApp,
  runAndSettle,
} from '../support/app';
import { buildAttack, buildCheckIn } from '../support/builders';
import type { DeviceOptions } from '../support/device';
import { listStoredCheckIns, selectScore, SORE_CHECKBOX } from './support';

const QUESTION = /^How much did Raynaud's get in the way/;
const DISMISS_BUTTON = 'Hide daily score until tomorrow';

function renderAppInEvening(options?: DeviceOptions) {
  return renderApp({ now: '2026-01-18T20:00:00Z', attacks: [buildAttack()], ...options });
}

function resumeAppAt(device, isoTime: string, timeZone?: string) {
  return leaveAndResumeApp(device, () => device.clock.setTime(isoTime, timeZone));
}

test('appears when the evening starts', async () => {
  const device = await renderAppInEvening({ now: '2026-01-18T16:59:00Z' });
  expect(screen.queryByText(QUESTION)).toBeNull();

  await resumeAppAt(device, '2026-01-18T17:00:00Z');

  expect(screen.getByText("How much did Raynaud's get in the way today?")).toBeOnTheScreen();
});

test('saves a score in one tap, in an empty diary too', async () => {
  const device = await renderAppInEvening({ attacks: [] });

  await selectScore(0);

  expect(await listStoredCheckIns(device)).toEqual([
    { date: '2026-01-18', score: 0, hasSore: false },
  ]);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('tracks a save by its action name alone', async () => {
  const device = await renderAppInEvening();

  await selectScore(4);

  expect(device.analytics.track).toHaveBeenLastCalledWith('action:save_check_in');
});

test('accepts a sore after the score', async () => {
  const device = await renderAppInEvening();

  await selectScore(4);
  await press('checkbox', SORE_CHECKBOX);

  expect(await listStoredCheckIns(device)).toMatchObject([{ score: 4, hasSore: true }]);
});

test('keeps a sore without a score across a restart', async () => {
  const device = await renderAppInEvening();
  await press('checkbox', SORE_CHECKBOX);

  await restartApp(device);

  expect(await screen.findByRole('checkbox', { name: SORE_CHECKBOX })).toBeChecked();
  expect(screen.getByText('Now pick a score')).toBeOnTheScreen();
});

test('stores the last of several taps that precede the first commit', async () => {
  const device = await renderAppInEvening();

  for (const score of [4, 7, 4]) {
    fireEvent.press(screen.getByRole('radio', { name: `Daily score ${score}` }));
  }
  await runAndSettle();

  expect(await listStoredCheckIns(device)).toMatchObject([{ score: 4 }]);
  expect(screen.getByRole('radio', { name: 'Daily score 4' })).toBeChecked();
});

test('collapses to a summary on "Done"', async () => {
  await renderAppInEvening();
  await selectScore(4);

  await pressButton('Done');

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(screen.getByRole('button', { name: /^Daily score: 4/ })).toBeOnTheScreen();
});

test('collapses to a summary when the Diary loses focus', async () => {
  await renderAppInEvening();
  await selectScore(4);

  await openTab('Settings');
  await openTab('Diary');

  expect(screen.getByRole('button', { name: /^Daily score: 4/ })).toBeOnTheScreen();
});

test('corrects an answer from the summary', async () => {
  const device = await renderAppInEvening({
    checkIns: [buildCheckIn('2026-01-18', { hasSore: true })],
  });

  await pressButton(/^Daily score: 3, Change, Sore on a finger or toe/);
  await selectScore(8);

  expect(await listStoredCheckIns(device)).toMatchObject([{ score: 8, hasSore: true }]);
});

test('shows an answer that was changed from the calendar', async () => {
  await renderAppInEvening();
  await selectScore(4);

  await openTab('Insights');
  await pressButton(/^Today, Sunday/);
  await selectScore(7);
  await pressButton('Back');
  await openTab('Diary');

  expect(screen.getByRole('button', { name: /^Daily score: 7/ })).toBeOnTheScreen();
});

test('stays dismissed after a restart', async () => {
  const device = await renderAppInEvening();
  await pressButton(DISMISS_BUTTON);

  await restartApp(device);

  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('stores no answer on a dismissal', async () => {
  const device = await renderAppInEvening();

  await pressButton(DISMISS_BUTTON);

  expect(await listStoredCheckIns(device)).toEqual([]);
});

test('returns on the evening after a dismissal', async () => {
  const device = await renderAppInEvening();
  await pressButton(DISMISS_BUTTON);

  await resumeAppAt(device, '2026-01-19T20:00:00Z');

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('stores a tap under the displayed day when midnight has just passed', async () => {
  const device = await renderAppInEvening({ now: '2026-01-18T23:59:55Z' });
  device.clock.setTime('2026-01-19T00:00:05Z');

  await selectScore(5);

  expect(await listStoredCheckIns(device)).toMatchObject([{ date: '2026-01-18' }]);
});

test('asks about yesterday after midnight', async () => {
  await renderAppInEvening({ now: '2026-01-19T00:30:00Z' });

  expect(screen.getByText("How much did Raynaud's get in the way yesterday?")).toBeOnTheScreen();
});

test('carries no input into the next day after a time zone change', async () => {
  const device = await renderAppInEvening({
    now: '2026-01-19T05:00:00Z',
    timeZone: 'America/Denver',
  });
  await selectScore(5);
  await press('checkbox', SORE_CHECKBOX);

  await resumeAppAt(device, '2026-01-19T05:01:00Z', 'Pacific/Auckland');
  await selectScore(2);

  expect(await listStoredCheckIns(device)).toEqual([
    { date: '2026-01-18', score: 5, hasSore: true },
    { date: '2026-01-19', score: 2, hasSore: false },
  ]);
});

test('reverts the selection and shows an error when the write fails', async () => {
  const device = await renderAppInEvening();
  device.failStatements(/INSERT INTO check_ins/);

  await selectScore(4);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't save your daily score/);
  expect(screen.getByRole('radio', { name: 'Daily score 4' })).not.toBeChecked();
});

test('is hidden once Settings turns the daily score off', async () => {
  await renderAppInEvening();

  await openTab('Settings');
  await press('switch', 'Daily score');
  await openTab('Diary');

  expect(screen.queryByText(QUESTION)).toBeNull();
});
