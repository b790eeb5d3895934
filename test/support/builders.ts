import { randomUUID } from 'node:crypto';

import { type Attack, createBlankAttack, type Photo } from '../../src/domain/attack';
import type { CheckIn } from '../../src/domain/checkIn';
import type { Medication } from '../../src/domain/medication';
import { createTemperature } from '../../src/domain/temperature';
import { parseIsoDate } from '../../src/domain/time/calendar';
import { parseIsoTime } from '../../src/domain/time/zonedTime';
import type { Trigger } from '../../src/domain/trigger';

type AttackOverrides = Partial<Omit<Attack, 'startedAt'>> & {
  /** ISO 8601 with an offset. */
  startedAt?: string;
  /** Shorthand for a captured temperature. */
  tempC?: number;
};

export function buildAttack({
  startedAt = '2026-01-18T08:30:00+00:00',
  tempC,
  ...overrides
}: AttackOverrides = {}): Attack {
  const startTime = parseIsoTime(startedAt);
  return {
    ...createBlankAttack(randomUUID(), startTime, startTime.epochMs),
    zones: ['left_index_finger'],
    colors: ['white'],
    ...(tempC !== undefined && { temperature: createTemperature('captured', { tempC }) }),
    ...overrides,
  };
}

export function buildAttackOn(isoDate: string, overrides: AttackOverrides = {}) {
  return buildAttack({ startedAt: `${isoDate}T08:30:00+00:00`, ...overrides });
}

export function buildAttacksOn(...isoDates: string[]) {
  return isoDates.map((isoDate) => buildAttackOn(isoDate));
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = randomUUID();
  return {
    id,
    filePath: `photos/${id}.jpg`,
    width: 1600,
    height: 1200,
    createdAtMs: 0,
    ...overrides,
  };
}

export function buildTrigger(overrides: Partial<Trigger> = {}): Trigger {
  return {
    id: randomUUID(),
    label: 'Freezer aisle',
    builtIn: false,
    archived: false,
    ...overrides,
  };
}

export function buildMedication(overrides: Partial<Medication> = {}): Medication {
  return {
    id: randomUUID(),
    name: 'Nifedipine',
    dose: '30 mg',
    active: true,
    startDay: null,
    stopDay: null,
    updatedAtMs: 0,
    ...overrides,
  };
}

export function buildCheckIn(isoDate: string, overrides: Partial<CheckIn> = {}): CheckIn {
  return { day: parseIsoDate(isoDate), score: 3, hasSore: false, updatedAtMs: 0, ...overrides };
}

export function buildRange(startDate: string, endDate: string) {
  return { startDay: parseIsoDate(startDate), endDay: parseIsoDate(endDate) };
}
