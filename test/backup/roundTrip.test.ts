import fc from 'fast-check';

import { generateDemoDiary } from '../../dev/demo/generateDemoDiary';
import {
  ATTACK_SOURCES,
  DURATION_BANDS,
  RELIEF_MEASURES,
  RELIEF_OUTCOMES,
  REWARM_BANDS,
} from '../../src/domain/attack';
import { APPEARANCES, CONDITION_TYPES } from '../../src/domain/settings';
import { CAPTURE_FAILURES, createTemperature } from '../../src/domain/temperature';
import { WEEKDAYS } from '../../src/domain/time/calendar';
import { BUILT_IN_TRIGGERS, getTriggerKey } from '../../src/domain/trigger';
import { normalizeZones, ZONES } from '../../src/domain/zones';
import { deleteAllData } from '../../src/services/deleteAllData';
import { buildAttack, buildMedication, buildPhoto, buildTrigger } from '../support/builders';
import { createTestServices } from '../support/device';
import { createZip, listPhotoPaths, readDiary, restoreBytes, type TestDiary } from './support';

const epochMs = fc.integer({ min: 0, max: Date.parse('2100-01-01') });
const epochDay = fc.integer({ min: 0, max: 40_000 });
const rating = fc.integer({ min: 0, max: 10 });
const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('a "b"\r\n\\c\t]}'));
const name = text.map((value) => `x${value}`.trim());
const hundredths = (limit: number) =>
  fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
const coordinates = fc.record({ lat: hundredths(90), lon: hundredths(180) });

const temperature = fc
  .oneof(
    fc.tuple(fc.constant('captured'), fc.record({ tempC: hundredths(60), coordinates })),
    fc.tuple(fc.constant('manual'), fc.record({ tempC: hundredths(60) })),
    fc.tuple(fc.constant('pending'), fc.record({ coordinates, requestedAtMs: epochMs })),
    fc.tuple(fc.constant('failed'), fc.record({ failure: fc.constantFrom(...CAPTURE_FAILURES) })),
    fc.tuple(fc.constantFrom('offline', 'denied', 'off'), fc.constant({})),
  )
  .map(([status, fields]) => createTemperature(status, fields));

const reliefEntry = fc.record({
  id: fc.uuid(),
  measure: fc.constantFrom(...RELIEF_MEASURES),
  outcome: fc.constantFrom(...RELIEF_OUTCOMES),
});

function createAttackArbitrary(triggerIds: string[], medicationIds: string[]) {
  return fc
    .record({
      startedAt: fc.record({ epochMs, utcOffsetMinutes: fc.integer({ min: -720, max: 840 }) }),
      createdAtMs: epochMs,
      updatedAtMs: epochMs,
      source: fc.constantFrom(...ATTACK_SOURCES),
      incomplete: fc.boolean(),
      watchRevision: fc.option(fc.integer({ min: 1, max: 9 })),
      zones: fc.subarray([...ZONES]).map(normalizeZones),
      colors: fc.oneof(fc.subarray(['white', 'blue', 'red']), fc.constant(['none_noticed'])),
      durationBand: fc.constantFrom(null, ...DURATION_BANDS),
      rewarmBand: fc.constantFrom(null, ...REWARM_BANDS),
      severity: fc.option(rating),
      numbness: fc.option(rating),
      functionLoss: fc.option(rating),
      notes: text,
      temperature,
      reliefEntries: fc.uniqueArray(reliefEntry, { selector: (entry) => entry.measure }),
      triggerIds: fc.shuffledSubarray(triggerIds),
      medicationIds: fc.shuffledSubarray(medicationIds),
      photos: fc.array(fc.record({ createdAtMs: epochMs }).map(buildPhoto), { maxLength: 6 }),
    })
    .map((fields) => ({ ...buildAttack(), ...fields }));
}

const triggers = fc
  .tuple(
    fc.subarray(BUILT_IN_TRIGGERS.map((trigger) => ({ ...trigger, archived: true }))),
    fc.uniqueArray(fc.record({ label: name, archived: fc.boolean() }).map(buildTrigger), {
      selector: (trigger) => getTriggerKey(trigger.label),
    }),
  )
  .map((lists) => lists.flat());

const medication = fc
  .record({
    name,
    dose: name,
    active: fc.boolean(),
    startDay: fc.option(epochDay),
    stopDay: fc.constantFrom(null, 40_000),
    updatedAtMs: epochMs,
  })
  .map(buildMedication);

const checkIn = fc.record({
  day: epochDay,
  score: rating,
  hasSore: fc.boolean(),
  updatedAtMs: epochMs,
});

const settings = fc.record({
  unit: fc.constantFrom('C', 'F'),
  weekStart: fc.constantFrom(...WEEKDAYS),
  locationOn: fc.boolean(),
  conditionType: fc.constantFrom(null, ...CONDITION_TYPES),
  analyticsOn: fc.boolean(),
  appearance: fc.constantFrom(...APPEARANCES),
  dailyScoreOn: fc.boolean(),
  reminderMinuteOfDay: fc.integer({ min: 0, max: 1439 }),
});

const deviceOptions = fc.tuple(triggers, fc.array(medication)).chain(([triggerList, medications]) =>
  fc.record({
    settings,
    triggers: fc.constant(triggerList),
    medications: fc.constant(medications),
    checkIns: fc.uniqueArray(checkIn, { selector: ({ day }) => day }),
    attacks: fc.array(
      createAttackArbitrary(
        triggerList.map(({ id }) => id),
        medications.map(({ id }) => id),
      ),
    ),
  }),
);

async function expectRoundTrip(diary: TestDiary) {
  const expectedDiary = await readDiary(diary);
  const expectedFileCount = listPhotoPaths(diary).length;
  const zipBytes = await createZip(diary);
  await deleteAllData(diary.services);

  await restoreBytes(diary, zipBytes);

  expect(await readDiary(diary)).toEqual(expectedDiary);
  expect(listPhotoPaths(diary)).toHaveLength(expectedFileCount);
}

test('backup, delete all and restore returns any diary unchanged', async () => {
  const photoBytes = fc.uint8Array({ minLength: 1, maxLength: 200 });
  await fc.assert(
    fc.asyncProperty(deviceOptions, photoBytes, async (options, bytes) => {
      const diary = await createTestServices(options);
      for (const [index, filePath] of listPhotoPaths(diary).entries()) {
        diary.device.files.storedFiles.set(filePath, Uint8Array.of(index, ...bytes));
      }
      await expectRoundTrip(diary);
    }),
    { seed: 20260118, numRuns: 25 },
  );
}, 30_000);

test('returns 3 attacks and 2 photos unchanged', async () => {
  const attacks = [
    buildAttack({ photos: [buildPhoto(), buildPhoto()] }),
    buildAttack(),
    buildAttack(),
  ];

  await expectRoundTrip(await createTestServices({ attacks }));
});

test('returns a demo diary of several batches unchanged', async () => {
  const demoDiary = generateDemoDiary({ endDay: 20_000, attackCount: 1100, hasPhotos: true });

  await expectRoundTrip(await createTestServices(demoDiary));
}, 30_000);
