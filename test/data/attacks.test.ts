import { findAttack } from '../../src/data/attackQueries';
import { upsertAttacks } from '../../src/data/attackWrites';
import { createTemperature } from '../../src/domain/temperature';
import { BUILT_IN_TRIGGERS } from '../../src/domain/trigger';
import { ZONES } from '../../src/domain/zones';
import { visitAttackBatches } from '../../src/services/attackBatches';
import { buildAttack, buildMedication, buildPhoto, buildRange } from '../support/builders';
import { createTestServices } from '../support/device';

test('an attack round-trips with every field and the order of its lists', async () => {
  const medication = buildMedication();
  const attack = buildAttack({
    startedAt: '2026-01-05T00:10:00+09:00',
    zones: [...ZONES],
    colors: ['white', 'blue', 'red'],
    durationBand: 'over_2_h',
    rewarmBand: 'still_cold',
    severity: 0,
    numbness: 10,
    functionLoss: 3,
    notes: `'); DROP TABLE attacks; -- "手" 🧤`,
    temperature: createTemperature('captured', {
      tempC: -3.5,
      coordinates: { lat: 51.48, lon: -3.18 },
    }),
    reliefEntries: [
      { id: 'relief-1', measure: 'warm_water', outcome: 'helped' },
      { id: 'relief-2', measure: 'gloves', outcome: 'unsure' },
    ],
    triggerIds: [BUILT_IN_TRIGGERS[3].id, BUILT_IN_TRIGGERS[0].id],
    medicationIds: [medication.id],
    photos: [buildPhoto(), buildPhoto()],
  });
  const { device } = await createTestServices({ medications: [medication], attacks: [attack] });

  expect(await device.runSql((sql) => findAttack(sql, attack.id))).toEqual(attack);
});

test.each([
  ['a severity of 11', { severity: 11 }],
  ['"none_noticed" with a color', { colors: ['white', 'none_noticed'] }],
  ['a captured status without a reading', { temperature: createTemperature('captured') }],
  ['an unknown trigger', { triggerIds: ['unknown'] }],
  ['7 photos', { photos: Array.from({ length: 7 }, () => buildPhoto()) }],
])('the schema rejects %s, and nothing is saved', async (_, overrides) => {
  const { device, services } = await createTestServices();

  await expect(
    services.database.write((sql) => upsertAttacks(sql, [buildAttack(overrides)])),
  ).rejects.toThrow('constraint failed');

  expect(await device.listAttacks()).toEqual([]);
});

test('batches visit each attack once, also when all have the same start time', async () => {
  const attacks = Array.from({ length: 1001 }, () => buildAttack());
  const { services } = await createTestServices({ attacks });
  const visitedIds = [];

  await visitAttackBatches(services.database, buildRange('2026-01-18', '2026-01-18'), (batch) => {
    visitedIds.push(...batch.map((attack) => attack.id));
  });

  expect(visitedIds).toEqual(attacks.map((attack) => attack.id).sort());
});
