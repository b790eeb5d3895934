import { z } from 'zod';

import { generateDemoDiary } from '../../dev/demo/generateDemoDiary';
import { insertDemoDiary } from '../../dev/demo/insertDemoDiary';
import { createSqlJsConnection, createSqlJsDatabase } from '../../dev/node/sqlJsConnection';
import { selectValue } from '../../src/data/statements';
import { DAY_MS, MINUTE_MS, parseIsoDate } from '../../src/domain/time/calendar';
import { getLocalDay } from '../../src/domain/time/zonedTime';
import { openDiary } from '../../src/services/openDiary';

const endDay = parseIsoDate('2027-01-10');

test('returns an equal diary for an equal seed', () => {
  expect(generateDemoDiary({ endDay, seed: 7 })).toEqual(generateDemoDiary({ endDay, seed: 7 }));
});

test.each([
  [3, 14],
  [10, 14],
  [900, 426],
  [20_000, 3652],
])('generates %i attacks within %i days', (attackCount, dayCount) => {
  const { attacks } = generateDemoDiary({ endDay, attackCount });
  expect(attacks).toHaveLength(attackCount);
  expect(getLocalDay(attacks[0].startedAt)).toBeGreaterThan(endDay - dayCount);
});

test.each([0, 420, 1181])('starts no attack after endMinuteOfDay %i', (endMinuteOfDay) => {
  const { attacks } = generateDemoDiary({ endDay, endMinuteOfDay, utcOffsetMinutes: 60 });
  const nowMs = endDay * DAY_MS + (endMinuteOfDay - 60) * MINUTE_MS;
  expect(attacks.at(-1).startedAt.epochMs).toBeLessThanOrEqual(nowMs);
});

test('gives every attack a valid UUID', () => {
  const { attacks } = generateDemoDiary({ endDay });
  expect(attacks.filter(({ id }) => !z.uuid().safeParse(id).success)).toEqual([]);
});

test("satisfies the schema's constraints", async () => {
  const connection = createSqlJsConnection(await createSqlJsDatabase());
  const database = await openDiary(connection, { temperatureUnit: 'C', firstWeekday: 1 });
  await insertDemoDiary(database, generateDemoDiary({ endDay, hasPhotos: true }));
  expect(await selectValue(connection, 'SELECT count(*) FROM attacks')).toBe(900);
});
