import { fireEvent, screen } from '@testing-library/react-native';

import { DIARY_PAGE_SIZE } from '../../src/services/diaryPages';
import { launchApp, press, pressButton, renderApp, runAndSettle } from '../support/app';
import { buildAttack } from '../support/builders';
import { createTestDevice } from '../support/device';

const listRows = () => screen.getAllByRole('button', { name: /, severity / });

const incompleteAttack = buildAttack({
  startedAt: '2026-01-18T07:05:00Z',
  source: 'watch',
  incomplete: true,
  zones: ['hands'],
  colors: [],
});

test('a row names the zones, time, severity, duration, colors and temperature', async () => {
  await renderApp({
    attacks: [buildAttack({ severity: 6, durationBand: '5_to_15_min', tempC: -2 })],
  });

  expect(listRows()[0]).toHaveAccessibleName(
    'Left index, Today, 08:30, severity 6, 5–15 min, White, −2°C',
  );
});

test('sorts by local day before instant', async () => {
  const laterInstant = buildAttack({ startedAt: '2026-01-11T23:30:00-06:00', zones: ['nose'] });
  const laterDay = buildAttack({ startedAt: '2026-01-12T00:05:00+01:00', zones: ['lips'] });

  await renderApp({ attacks: [laterInstant, laterDay] });

  expect(listRows()[0]).toHaveAccessibleName(/^Lips/);
});

test.each([
  [1, '1 attack this week'],
  [0, '2 attacks this week'],
])(
  'with weekStart %i, attacks on Sunday and Monday read "%s"',
  async (weekStart, expectedLabel) => {
    await renderApp({
      now: '2026-01-12T12:00:00Z',
      settings: { weekStart },
      attacks: [
        buildAttack({ startedAt: '2026-01-11T09:00:00Z' }),
        buildAttack({ startedAt: '2026-01-12T09:00:00Z' }),
      ],
    });

    expect(screen.getByLabelText(new RegExp(`^${expectedLabel}`))).toBeOnTheScreen();
  },
);

test('offers no filter without incomplete entries', async () => {
  await renderApp({ attacks: [buildAttack()] });

  expect(screen.queryByRole('tab', { name: /Incomplete/ })).toBeNull();
});

test('the filter shows only incomplete entries', async () => {
  await renderApp({ attacks: [buildAttack(), incompleteAttack] });

  await press('tab', 'Incomplete · 1');

  expect(listRows()).toHaveLength(1);
  expect(listRows()[0]).toHaveAccessibleName(/^Hands.*Incomplete$/);
});

test('loads the next page at the end of the list', async () => {
  await renderApp({ attacks: Array.from({ length: DIARY_PAGE_SIZE + 5 }, () => buildAttack()) });
  expect(screen.getByTestId('diary-list').props.data).toHaveLength(DIARY_PAGE_SIZE);

  await runAndSettle(() => fireEvent(screen.getByTestId('diary-list'), 'endReached'));

  expect(screen.getByTestId('diary-list').props.data).toHaveLength(DIARY_PAGE_SIZE + 5);
});

test('relabels the days after a return from the background on a new day', async () => {
  const device = await renderApp({ attacks: [buildAttack()] });

  device.clock.setTime('2026-01-19T08:00:00Z');
  await runAndSettle(() => device.lifecycle.setState('active'));

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('an attack keeps its clock time in a new time zone', async () => {
  const device = await renderApp({ attacks: [buildAttack()] });

  device.clock.setTime('2026-01-18T16:00:00Z', 'Asia/Tokyo');
  await runAndSettle(() => device.lifecycle.setState('active'));

  expect(listRows()[0]).toHaveAccessibleName(/Yesterday, 08:30/);
});

test('a failed load offers a retry', async () => {
  const device = await createTestDevice({ attacks: [buildAttack()] });
  device.failStatements(/ORDER BY local_day DESC/);
  await launchApp(device);
  expect(screen.getByText("Couldn't load your diary")).toBeOnTheScreen();

  device.failStatements(null);
  await pressButton('Try again');

  expect(listRows()).toHaveLength(1);
});
