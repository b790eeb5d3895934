import { fireEvent, screen } from '@testing-library/react-native';

import { parseIsoDate } from '../../src/domain/time/calendar';
import { openTab, press, pressButton, renderApp, renderTab, runAndSettle } from '../support/app';
import { buildAttacksOn, buildCheckIn, buildMedication } from '../support/builders';
import { buildTwoWeekAttacks } from './diaries';

const EMPTY_TITLE = 'Log a few attacks to see insights';
const OLDER_ATTACKS = buildAttacksOn('2025-11-03', '2025-11-04', '2025-11-05');

function tapChart(name: RegExp, locationX: number) {
  const chart = screen.getByLabelText(name);
  fireEvent(chart, 'pressIn', { nativeEvent: { locationX, locationY: 0 } });
  fireEvent.press(chart);
}

test('shows the empty state, the calendar and the daily score below 3 attacks', async () => {
  await renderTab('Insights', {
    attacks: buildAttacksOn('2026-01-10', '2026-01-11'),
    checkIns: [buildCheckIn('2026-01-12')],
  });

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('January 2026')).toBeOnTheScreen();
  expect(screen.getByText('Attack-free days')).toBeOnTheScreen();
  expect(screen.queryByText('Attacks per week')).toBeNull();
});

test('offers the whole diary when the attacks are before the range', async () => {
  await renderTab('Insights', { attacks: OLDER_ATTACKS });

  await pressButton('Show the whole diary');

  expect(screen.getByText('3 attacks in 77 days')).toBeOnTheScreen();
});

test('shows a hint in a card without data', async () => {
  await renderTab('Insights', {
    attacks: buildAttacksOn('2026-01-10', '2026-01-11', '2026-01-12'),
  });

  for (const hint of [/^Rate an attack's/, /^Pick a duration/, /^Note what set off/]) {
    expect(screen.getByText(hint)).toBeOnTheScreen();
  }
});

test('shows the finding of each card', async () => {
  await renderTab('Insights', { attacks: buildTwoWeekAttacks() });

  for (const finding of [
    '4.9',
    'Most often your left index finger (10 attacks).',
    'Most often 5–15 min (10 attacks).',
    'Your attacks tended to be worse when it was colder.',
    'r = −0.97 · 8 attacks',
    'Most often 06:00 to 09:00 (10 attacks).',
    'helped 6 of 8, 2 unsure',
  ]) {
    expect(screen.getByText(finding)).toBeOnTheScreen();
  }
});

test('keeps the previous figures until those of the new range arrive', async () => {
  await renderTab('Insights', { attacks: [...OLDER_ATTACKS, ...buildTwoWeekAttacks()] });

  fireEvent.press(screen.getByLabelText('All'));
  expect(screen.getByText('10 attacks in 28 days')).toBeOnTheScreen();

  await runAndSettle();
  expect(screen.getByText('13 attacks in 77 days')).toBeOnTheScreen();
});

test('shows the range that was tapped last after a quick succession of taps', async () => {
  await renderTab('Insights', { attacks: [...OLDER_ATTACKS, ...buildTwoWeekAttacks()] });

  fireEvent.press(screen.getByLabelText('All'));
  fireEvent.press(screen.getByLabelText('4 weeks'));
  await runAndSettle();

  expect(screen.getByText('10 attacks in 28 days')).toBeOnTheScreen();
});

test('a tap on a chart shows the nearest value, and a second tap clears it', async () => {
  await renderTab('Insights', { attacks: buildTwoWeekAttacks() });

  tapChart(/^Line chart of average severity/, 0);
  expect(screen.getByText('5 Jan to 11 Jan: 5.3 of 10 (4 attacks)')).toBeOnTheScreen();

  tapChart(/^Line chart of average severity/, 0);
  expect(screen.queryByText(/^5 Jan to 11 Jan/)).toBeNull();
});

test('shows mean severity by temperature band in the chosen unit', async () => {
  await renderTab('Insights', { attacks: buildTwoWeekAttacks(), settings: { unit: 'F' } });

  await press('tab', 'Averages');

  expect(screen.getByLabelText('32°F to 41°F, 5.0 of 10, 3 attacks')).toBeOnTheScreen();
});

test('shows a medication comparison even when the range has no attacks', async () => {
  const medications = [buildMedication({ startDay: parseIsoDate('2025-11-17') })];

  await renderTab('Insights', { attacks: OLDER_ATTACKS, medications });

  expect(
    screen.getByLabelText('Attacks per week. Before: 1.5, 3 attacks. After: 0.0, 0 attacks.'),
  ).toBeOnTheScreen();
});

test('shows why a medication has no comparison', async () => {
  const medications = [buildMedication({ startDay: parseIsoDate('2026-01-10') })];

  await renderTab('Insights', { attacks: buildTwoWeekAttacks(), medications });

  expect(screen.getByText(/needs 14 days of diary before the start date/)).toBeOnTheScreen();
});

test('hides the daily score, in a comparison too, when the setting is off', async () => {
  await renderTab('Insights', {
    attacks: OLDER_ATTACKS,
    checkIns: [buildCheckIn('2026-01-12')],
    medications: [buildMedication({ startDay: parseIsoDate('2025-11-17') })],
    settings: { dailyScoreOn: false },
  });

  expect(screen.getByText('Outdoor temperature')).toBeOnTheScreen();
  expect(screen.queryByText('Daily score')).toBeNull();
});

test('recovers from a failed load with "Try again"', async () => {
  const device = await renderApp({ attacks: buildTwoWeekAttacks() });
  device.failStatements(/FROM relief_entries/);
  await openTab('Insights');
  expect(screen.getByText("Couldn't load your insights")).toBeOnTheScreen();

  device.failStatements(null);
  await pressButton('Try again');

  expect(screen.getByText('10 attacks in 14 days')).toBeOnTheScreen();
});
