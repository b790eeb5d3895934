import {
  type Attack,
  type AttackColor,
  createBlankAttack,
  DURATION_BANDS,
  MAX_RATING,
  type ReliefEntry,
  type ReliefMeasure,
  REWARM_BANDS,
} from '../../src/domain/attack';
import { createTemperature } from '../../src/domain/temperature';
import type { ZonedTime } from '../../src/domain/time/zonedTime';
import { BUILT_IN_TRIGGERS, type Trigger } from '../../src/domain/trigger';
import { listDigitZones, listGroupZones, normalizeZones, type Zone } from '../../src/domain/zones';
import type { Random } from './random';

export const DEMO_TRIGGER: Trigger = {
  id: 'b3a6f0d4-52c1-4e87-9a30-7c1d5e2f8a01',
  label: 'Cycling',
  builtIn: false,
  archived: false,
};

/** From mild to severe. */
const HABITUAL_ZONES: readonly (readonly Zone[])[] = [
  ['left_index_finger'],
  ['right_index_finger', 'right_middle_finger'],
  ['left_index_finger', 'left_middle_finger'],
  ['left_index_finger', 'left_middle_finger', 'left_ring_finger'],
  ['left_index_finger', 'left_middle_finger', 'right_index_finger', 'right_middle_finger'],
  listDigitZones('hands', 'left'),
  listGroupZones('hands'),
];

/** From mild to severe. */
const COLOR_SEQUENCES: readonly (readonly AttackColor[])[] = [
  ['none_noticed'],
  ['white'],
  ['white', 'red'],
  ['white', 'blue'],
  ['white', 'blue', 'red'],
];

const RELIEF_HABITS: readonly { measure: ReliefMeasure; useRate: number; successRate: number }[] = [
  { measure: 'warm_water', useRate: 0.4, successRate: 0.88 },
  { measure: 'gloves', useRate: 0.42, successRate: 0.55 },
  { measure: 'moving_indoors', useRate: 0.3, successRate: 0.76 },
  { measure: 'arm_swinging', useRate: 0.14, successRate: 0.38 },
  { measure: 'massage', useRate: 0.12, successRate: 0.47 },
];

const NOTES = [
  'Waiting for the bus. Could not get my card out of my wallet.',
  'Freezer aisle again.',
  'Started while washing vegetables in cold water.',
  'Throbbed for a good while as the color came back.',
  'Forgot my gloves on the school run.',
  'Came on during a long meeting, sitting under the vent.',
  'Had to ask for help with the front door key.',
];

export interface AttackConditions {
  startedAt: ZonedTime;
  tempC: number;
  /** The mean severity under these conditions. */
  expectedSeverity: number;
  medicationIds: string[];
}

export function clampRating(value: number): number {
  return Math.min(MAX_RATING, Math.max(0, Math.round(value)));
}

/** Picks from `items`, which are ordered from mild to severe, near the position of `severity`. */
function pickBySeverity<Item>(random: Random, items: readonly Item[], severity: number): Item {
  const fraction = clampRating(severity + random.getNoise(4)) / MAX_RATING;
  return items[Math.round(fraction * (items.length - 1))] as Item;
}

function generateZones(random: Random, severity: number, tempC: number): Zone[] {
  const zones = [...pickBySeverity(random, HABITUAL_ZONES, severity)];
  if (random.getBoolean(tempC < 5 ? 0.2 : 0.05)) zones.push('left_big_toe', 'left_second_toe');
  if (random.getBoolean(tempC < 2 ? 0.15 : 0.01)) zones.push('nose');
  if (random.getBoolean(tempC < 0 ? 0.08 : 0)) zones.push('ears');
  return normalizeZones(zones);
}

function generateReliefEntries(random: Random): ReliefEntry[] {
  return RELIEF_HABITS.filter(({ useRate }) => random.getBoolean(useRate)).map(
    ({ measure, successRate }) => {
      const outcome = random.getBoolean(successRate) ? 'helped' : 'no_help';
      return {
        id: random.createUuid(),
        measure,
        outcome: random.getBoolean(0.12) ? 'unsure' : outcome,
      };
    },
  );
}

function generateTriggerIds(random: Random, tempC: number): string[] {
  const rates: Record<string, number> = {
    Cold: tempC < 10 ? 0.75 : 0.2,
    Stress: 0.22,
    Caffeine: 0.08,
    Damp: 0.14,
    'Air conditioning': tempC > 14 ? 0.4 : 0.02,
    'Handling cold objects': 0.27,
    [DEMO_TRIGGER.label]: 0.06,
  };
  return [...BUILT_IN_TRIGGERS, DEMO_TRIGGER]
    .filter(({ label }) => random.getBoolean(rates[label] ?? 0))
    .map(({ id }) => id);
}

export function generateAttack(random: Random, conditions: AttackConditions): Attack {
  const { startedAt, tempC, expectedSeverity, medicationIds } = conditions;
  const severity = Math.max(1, clampRating(expectedSeverity + random.getNoise(4)));
  const answerOptionally = <Value>(answerRate: number, value: Value): Value | null =>
    random.getBoolean(answerRate) ? value : null;

  return {
    ...createBlankAttack(random.createUuid(), startedAt, startedAt.epochMs),
    zones: generateZones(random, severity, tempC),
    colors: [...pickBySeverity(random, COLOR_SEQUENCES, severity)],
    durationBand: answerOptionally(0.9, pickBySeverity(random, DURATION_BANDS, severity - 1.5)),
    rewarmBand: answerOptionally(0.75, pickBySeverity(random, REWARM_BANDS, severity - 2)),
    severity: answerOptionally(0.96, severity),
    numbness: answerOptionally(0.8, clampRating(severity + random.getNoise(3))),
    functionLoss: answerOptionally(0.7, clampRating(severity - 2 + random.getNoise(3))),
    notes: random.getBoolean(0.15) ? random.pickItem(NOTES) : '',
    temperature: random.getBoolean(0.95)
      ? createTemperature('captured', { tempC, coordinates: { lat: 53.8, lon: -1.55 } })
      : createTemperature('offline'),
    reliefEntries: generateReliefEntries(random),
    triggerIds: generateTriggerIds(random, tempC),
    medicationIds: random.getBoolean(0.8) ? medicationIds : [],
  };
}

/** Reduces `attack` to what the watch records. */
export function convertToWatchEntry(attack: Attack): Attack {
  return {
    ...createBlankAttack(attack.id, attack.startedAt, attack.createdAtMs),
    source: 'watch',
    incomplete: true,
    watchRevision: 3,
    zones: ['hands'],
    severity: attack.severity === null ? null : Math.ceil(attack.severity / 2) * 2,
    temperature: attack.temperature,
  };
}
