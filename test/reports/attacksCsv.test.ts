import fc from 'fast-check';
import Papa from 'papaparse';

import { formatCsvRows } from '../../src/domain/reports/attacksCsv';
import { createTemperature } from '../../src/domain/temperature';
import { BUILT_IN_TRIGGERS } from '../../src/domain/trigger';
import { writeAttacksCsv } from '../../src/services/export/writeAttacksCsv';
import {
  buildAttack,
  buildMedication,
  buildPhoto,
  buildRange,
  buildTrigger,
} from '../support/builders';
import { createTestServices, type DeviceOptions } from '../support/device';

const HEADER =
  'id,started_at,source,incomplete,zones,colors,duration,rewarming,severity,numbness,function_loss,temperature_c,temperature_f,temperature_status,relief,triggers,medications,photo_count,notes';
const JANUARY = buildRange('2026-01-01', '2026-01-31');

async function exportCsv(options: DeviceOptions, range = JANUARY, onProgress?) {
  const { services } = await createTestServices(options);
  let csv = '';
  await writeAttacksCsv(
    services,
    range,
    async (text) => {
      csv += text;
    },
    onProgress,
  );
  return csv;
}

async function exportRows(options: DeviceOptions, range = JANUARY) {
  const csv = await exportCsv(options, range);
  return Papa.parse(csv, { header: true, newline: '\r\n', skipEmptyLines: true }).data;
}

test('writes the byte order mark and the header for a range without attacks', async () => {
  expect(await exportCsv({})).toBe(`\uFEFF${HEADER}\r\n`);
});

test('writes every field of an attack', async () => {
  const medication = buildMedication();
  const attack = buildAttack({
    id: 'a1',
    startedAt: '2026-01-18T08:30:00+01:00',
    zones: ['left_index_finger', 'nose'],
    colors: ['white', 'red'],
    durationBand: '5_to_15_min',
    rewarmBand: 'still_cold',
    severity: 6,
    numbness: 0,
    functionLoss: 3,
    temperature: createTemperature('captured', {
      tempC: -3.5,
      coordinates: { lat: 51.48, lon: -3.18 },
    }),
    reliefEntries: [
      { id: 'r1', measure: 'warm_water', outcome: 'helped' },
      { id: 'r2', measure: 'gloves', outcome: 'no_help' },
    ],
    triggerIds: [BUILT_IN_TRIGGERS[0].id],
    medicationIds: [medication.id],
    photos: [buildPhoto()],
    notes: 'Bus stop',
  });

  const csv = await exportCsv({ attacks: [attack], medications: [medication] });

  expect(csv.split('\r\n').slice(1)).toEqual([
    `a1,2026-01-18T08:30:00+01:00,phone,false,"Left index finger;Nose","White;Red",5–15 min,Still cold,6,0,3,-3.5,25.7,captured,"Warm water (helped);Gloves (didn't help)",Cold,Nifedipine 30 mg,1,Bus stop`,
    '',
  ]);
});

test('leaves the unanswered fields of a watch entry empty', async () => {
  const attack = buildAttack({
    id: 'w1',
    source: 'watch',
    incomplete: true,
    zones: ['hands'],
    colors: [],
  });

  expect(await exportCsv({ attacks: [attack] })).toContain(
    'w1,2026-01-18T08:30:00+00:00,watch,true,Hands,,,,,,,,,off,,,,0,\r\n',
  );
});

test.each(['Bus stop, "very" windy\nsecond line', 'Kälte 50 µg <i>test</i> & 手 🧤'])(
  'keeps the note %j in one cell',
  async (notes) => {
    expect(await exportRows({ attacks: [buildAttack({ notes })] })).toMatchObject([{ notes }]);
  },
);

test.each([
  '=1+1',
  '+1',
  '-numb since lunch',
  '@home',
  '\tindented',
  '\rreturn',
  '=A1\nsecond line',
])('prefixes the note %j with an apostrophe', async (notes) => {
  expect(await exportRows({ attacks: [buildAttack({ notes })] })).toMatchObject([
    { notes: `'${notes}` },
  ]);
});

test('writes a semicolon inside a list item as a comma', async () => {
  const trigger = buildTrigger({ label: 'Freezer; aisle' });
  const attack = buildAttack({ triggerIds: [trigger.id, BUILT_IN_TRIGGERS[0].id] });

  expect(await exportRows({ attacks: [attack], triggers: [trigger] })).toMatchObject([
    { triggers: 'Freezer, aisle;Cold' },
  ]);
});

test('names archived triggers and medications', async () => {
  const trigger = buildTrigger({ archived: true });
  const medication = buildMedication({ active: false });
  const attack = buildAttack({ triggerIds: [trigger.id], medicationIds: [medication.id] });

  expect(
    await exportRows({ attacks: [attack], triggers: [trigger], medications: [medication] }),
  ).toMatchObject([{ triggers: 'Freezer aisle', medications: 'Nifedipine 30 mg' }]);
});

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  "selects attacks by their own offset when the device's time zone is %s",
  async (timeZone) => {
    const attacks = [
      '2026-01-04T23:50:00-08:00',
      '2026-01-05T00:10:00+13:00',
      '2026-01-11T23:59:00-08:00',
      '2026-01-12T00:05:00+13:00',
    ].map((startedAt) => buildAttack({ startedAt }));

    const rows = await exportRows({ attacks, timeZone }, buildRange('2026-01-05', '2026-01-11'));

    expect(rows.map((row) => row.started_at)).toEqual([
      '2026-01-05T00:10:00+13:00',
      '2026-01-11T23:59:00-08:00',
    ]);
  },
);

describe('with more attacks than one batch holds', () => {
  const attacks = Array.from({ length: 1000 }, (_, index) =>
    buildAttack({ startedAt: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString() }),
  );

  test('writes each attack once, oldest first', async () => {
    const rows = await exportRows({ attacks: attacks.toReversed() });

    expect(rows.map((row) => row.id)).toEqual(attacks.map((attack) => attack.id));
  });

  test('reports progress after each batch', async () => {
    const onProgress = jest.fn();

    await exportCsv({ attacks }, JANUARY, onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });
});

test('round-trips any note that does not start like a formula', () => {
  const character = fc.constantFrom('a', 'é', '🧤', ' ', ',', ';', '"', "'", '\r', '\n', '=');
  fc.assert(
    fc.property(fc.string({ unit: character }), (text) => {
      const notes = `a${text}`;
      const attack = { ...buildAttack({ notes }), triggerLabels: [], medicationLabels: [] };

      const { data } = Papa.parse(formatCsvRows([attack]), { delimiter: ',', newline: '\r\n' });

      expect(data[0].at(-1)).toBe(notes);
    }),
    { seed: 1 },
  );
});
