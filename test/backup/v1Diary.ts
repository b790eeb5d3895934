import { createTemperature } from '../../src/domain/temperature';
import { parseIsoDate } from '../../src/domain/time/calendar';
import { BUILT_IN_TRIGGERS } from '../../src/domain/trigger';
import {
  buildAttack,
  buildCheckIn,
  buildMedication,
  buildRange,
  buildTrigger,
} from '../support/builders';

// The content of test/fixtures/v1/. Its values are fixed; only its types follow the app's.

const createId = (index: number) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

function createPhoto(index: number) {
  const id = createId(index);
  return { id, filePath: `photos/${id}.jpg`, width: 1600, height: 1200, createdAtMs: index };
}

const coordinates = { lat: 51.48, lon: -3.18 };

const triggers = [
  ...BUILT_IN_TRIGGERS.slice(0, 9).map((trigger) => ({
    ...trigger,
    archived: trigger.label === 'Smoking',
  })),
  buildTrigger({ id: createId(20), label: 'Kälte; <b>aisle</b>', archived: true }),
];

const medications = [
  buildMedication({ id: createId(30), name: 'Losartan', dose: '', updatedAtMs: 1000 }),
  buildMedication({
    id: createId(31),
    active: false,
    startDay: parseIsoDate('2025-11-01'),
    stopDay: parseIsoDate('2026-01-08'),
    updatedAtMs: 2000,
  }),
];

const attacks = [
  buildAttack({
    id: createId(1),
    startedAt: '2026-01-05T00:10:00+09:00',
    updatedAtMs: Date.parse('2026-01-06T10:00:00.250Z'),
    zones: [
      'left_thumb',
      'right_little_finger',
      'left_big_toe',
      'right_little_toe',
      'nose',
      'lips',
    ],
    colors: ['white', 'blue', 'red'],
    durationBand: '1_to_2_h',
    rewarmBand: 'still_cold',
    severity: 10,
    numbness: 4,
    functionLoss: 0,
    notes: 'Bus stop, "very" windy\n手 🧤',
    temperature: createTemperature('captured', { tempC: -3.5, coordinates }),
    reliefEntries: [
      { id: createId(40), measure: 'warm_water', outcome: 'helped' },
      { id: createId(41), measure: 'gloves', outcome: 'no_help' },
      { id: createId(42), measure: 'massage', outcome: 'unsure' },
    ],
    triggerIds: [createId(20), BUILT_IN_TRIGGERS[0].id],
    medicationIds: [createId(31), createId(30)],
    photos: [createPhoto(50), createPhoto(51)],
  }),
  buildAttack({
    id: createId(2),
    startedAt: '2026-01-11T23:30:00-06:00',
    source: 'watch',
    incomplete: true,
    watchRevision: 2,
    zones: ['hands', 'feet'],
    colors: [],
    severity: 4,
  }),
  ...[
    createTemperature('manual', { tempC: 0 }),
    createTemperature('pending', {
      coordinates,
      requestedAtMs: Date.parse('2026-01-13T09:00:00Z'),
    }),
    createTemperature('offline', { coordinates }),
    createTemperature('failed', { failure: 'too_old' }),
    createTemperature('denied'),
  ].map((temperature, index) =>
    buildAttack({
      id: createId(3 + index),
      startedAt: `2026-01-${12 + index}T08:30:00+00:00`,
      colors: ['none_noticed'],
      temperature,
    }),
  ),
];

export const V1_DIARY = {
  settings: {
    unit: 'F',
    weekStart: 6,
    locationOn: false,
    conditionType: 'secondary',
    analyticsOn: false,
    appearance: 'dark',
    dailyScoreOn: false,
    reminderMinuteOfDay: 1290,
  } as const,
  triggers,
  medications,
  checkIns: [
    buildCheckIn('2026-01-05', { score: 7, hasSore: true, updatedAtMs: 3000 }),
    buildCheckIn('2026-01-06', { score: 0, updatedAtMs: 4000 }),
  ],
  attacks,
};

export const V1_REPORT = {
  id: createId(60),
  kind: 'pdf',
  range: buildRange('2026-01-01', '2026-01-18'),
  filePath: 'reports/report.pdf',
  createdAtMs: 5000,
} as const;

export const V1_DELETED_WATCH_ATTACK = buildAttack({ id: createId(70), source: 'watch' });

export const V1_BACKUP_TIME = { epochMs: Date.parse('2026-01-18T12:00:00Z'), utcOffsetMinutes: 0 };
