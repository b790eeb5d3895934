import { screen } from '@testing-library/react-native';

import { buildTwoWeekAttacks } from '../insights/diaries';
import { press, renderTab } from '../support/app';
import { buildAttackOn, buildAttacksOn } from '../support/builders';

test('acceptance 8: ten attacks over 14 days average 5 a week in the 4 weeks range', async () => {
  await renderTab('Insights', { attacks: buildTwoWeekAttacks() });

  await press('radio', '4 weeks');

  expect(screen.getByText('5.0')).toBeOnTheScreen();
  expect(screen.getByText('10 attacks in 14 days')).toBeOnTheScreen();
});

test('acceptance 9: with 4 attacks that have a temperature, r reads "not enough data"', async () => {
  const attacksWithTemperature = [1, 2, 3, 4].map((value) =>
    buildAttackOn('2026-01-12', { severity: value, tempC: -value }),
  );

  await renderTab('Insights', {
    attacks: [...attacksWithTemperature, ...buildAttacksOn('2026-01-13', '2026-01-14')],
  });

  expect(screen.getByText('Correlation: not enough data · 4 attacks')).toBeOnTheScreen();
});
