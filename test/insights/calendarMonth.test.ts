import { splitIntoWeeks } from '../../src/domain/insights/calendarMonth';
import { listDays } from '../../src/domain/time/calendar';
import { buildRange } from '../support/builders';

test.each([
  [0, 0, 4],
  [1, 6, 5],
  [6, 1, 5],
])(
  'with weekStart %i, Sunday 1 February is in column %i of %i rows',
  (weekStart, expectedColumn, expectedRowCount) => {
    const range = buildRange('2026-02-01', '2026-02-28');

    const weeks = splitIntoWeeks(
      { range, days: listDays(range).map((day) => ({ day })) },
      weekStart,
    );

    expect(weeks[0].findIndex(Boolean)).toBe(expectedColumn);
    expect(weeks).toHaveLength(expectedRowCount);
  },
);
