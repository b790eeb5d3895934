import { screen } from '@testing-library/react-native';

import { press, pressButton } from '../support/app';
import { buildAttack, buildCheckIn } from '../support/builders';
import { buildAttackOn, buildAttacksOn } from './diaries';
import { openInsights } from './openInsights';

test('tells days with attacks, attack-free days and days that are not logged apart', async () => {
  await openInsights({
    attacks: buildAttacksOn('2026-01-12', '2026-01-12'),
    checkIns: [buildCheckIn('2026-01-12'), buildCheckIn('2026-01-13')],
  });

  expect(screen.getByLabelText('Monday 12 January, 2 attacks')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday 13 January, attack-free')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wednesday 14 January, not logged')).toBeOnTheScreen();
});

test('offers no day or month after today', async () => {
  await openInsights();

  expect(screen.getAllByTestId('calendar-day')).toHaveLength(18);
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('offers a day after today that has an attack from another time zone', async () => {
  await openInsights({ attacks: [buildAttack({ startedAt: '2026-01-19T00:30:00+13:00' })] });

  expect(screen.getByLabelText('Monday 19 January, 1 attack')).toBeOnTheScreen();
});

test('steps back to an earlier month', async () => {
  await openInsights({ attacks: buildAttacksOn('2025-12-30', '2025-12-30', '2025-12-31') });

  await pressButton('Previous month');

  expect(screen.getByText('3 attacks on 2 days')).toBeOnTheScreen();
});

test("opens only that day's attacks", async () => {
  await openInsights({
    attacks: [
      buildAttackOn('2026-01-12', { zones: ['nose'] }),
      buildAttackOn('2026-01-13', { zones: ['ears'] }),
    ],
  });

  await pressButton('Monday 12 January, 1 attack');

  expect(screen.getByRole('button', { name: /^Nose, / })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Ears, / })).toBeNull();
});

test('shows a past day as attack-free after it is scored', async () => {
  await openInsights();
  await pressButton('Wednesday 14 January, not logged');

  await press('radio', /\b2\b/);
  await pressButton('Back');

  expect(screen.getByLabelText('Wednesday 14 January, attack-free')).toBeOnTheScreen();
});
