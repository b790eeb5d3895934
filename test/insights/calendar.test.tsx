import { screen } from '@testing-library/react-native';

import { press, pressButton, renderTab } from '../support/app';
import { buildAttack, buildAttackOn, buildAttacksOn, buildCheckIn } from '../support/builders';

test('distinguishes days with attacks, attack-free days and days that are not logged', async () => {
  await renderTab('Insights', {
    attacks: buildAttacksOn('2026-01-12', '2026-01-12'),
    checkIns: [buildCheckIn('2026-01-12'), buildCheckIn('2026-01-13')],
  });

  expect(screen.getByLabelText('Monday 12 January, 2 attacks')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday 13 January, attack-free')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wednesday 14 January, not logged')).toBeOnTheScreen();
});

test('offers no day or month after today', async () => {
  await renderTab('Insights');

  expect(screen.getAllByTestId('calendar-day')).toHaveLength(18);
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('offers a day after today that has an attack from another time zone', async () => {
  await renderTab('Insights', {
    attacks: [buildAttack({ startedAt: '2026-01-19T00:30:00+13:00' })],
  });

  expect(screen.getByLabelText('Monday 19 January, 1 attack')).toBeOnTheScreen();
});

test('steps back to an earlier month', async () => {
  await renderTab('Insights', {
    attacks: buildAttacksOn('2025-12-30', '2025-12-30', '2025-12-31'),
  });

  await pressButton('Previous month');

  expect(screen.getByText('3 attacks on 2 days')).toBeOnTheScreen();
});

test("opens only that day's attacks", async () => {
  await renderTab('Insights', {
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
  await renderTab('Insights');
  await pressButton('Wednesday 14 January, not logged');

  await press('radio', /\b2\b/);
  await pressButton('Back');

  expect(screen.getByLabelText('Wednesday 14 January, attack-free')).toBeOnTheScreen();
});
