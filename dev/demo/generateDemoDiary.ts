import type { Attack, Photo } from '../../src/domain/attack';
import type { CheckIn } from '../../src/domain/checkIn';
import type { Medication } from '../../src/domain/medication';
import {
  DAY_MS,
  type EpochDay,
  listDays,
  MINUTE_MS,
  MINUTES_PER_DAY,
} from '../../src/domain/time/calendar';
import type { Trigger } from '../../src/domain/trigger';
import { PHOTO_DIRECTORY } from '../../src/services/ports/files';
import { clampRating, convertToWatchEntry, DEMO_TRIGGER, generateAttack } from './demoAttack';
import { createRandom, type Random } from './random';

export const DEFAULT_DEMO_ATTACK_COUNT = 900;
export const DEMO_PHOTO_SIZE = { width: 600, height: 800 };

const DAYS_PER_YEAR = 365.25;
const COLDEST_DAY_OF_YEAR = 20;
const FIRST_WAKING_MINUTE = 7 * 60;
const LAST_WAKING_MINUTE = 22 * 60;
const CURRENT_MEDICATION_DAY_COUNT = 60;

// Positions counted back from the newest attack, so that the first diary page shows each kind.
const WATCH_ENTRY_INDEXES = [3, 17, 58];
const PHOTO_ATTACK_INDEXES = [0, 6, 23];

export interface DemoDiaryOptions {
  /** The diary's today. */
  endDay: EpochDay;
  /** The current time on `endDay`, after which no attack starts. Defaults to 19:00. */
  endMinuteOfDay?: number;
  utcOffsetMinutes?: number;
  attackCount?: number;
  /** Defaults to a span that suits `attackCount`, from 2 weeks to 10 years. */
  dayCount?: number;
  seed?: number;
  /** Adds photo rows. The caller writes a JPEG of DEMO_PHOTO_SIZE to each `filePath`. */
  hasPhotos?: boolean;
}

export interface DemoDiary {
  /** Oldest first. */
  attacks: Attack[];
  /** The custom triggers. Attacks also refer to the built-in ones. */
  triggers: Trigger[];
  medications: Medication[];
  checkIns: CheckIn[];
}

interface DemoDay {
  day: EpochDay;
  tempC: number;
  expectedSeverity: number;
  attackCount: number;
}

function getDefaultDayCount(attackCount: number): number {
  if (attackCount <= 30) return 14;
  return Math.min(Math.round(attackCount * 0.473), Math.floor(10 * DAYS_PER_YEAR));
}

/** Simulates the weather, and shares `attackCount` among the days in proportion to their risk. */
function generateDays(random: Random, days: EpochDay[], attackCount: number): DemoDay[] {
  let anomalyC = 0;
  let totalRisk = 0;
  const weather = days.map((day, index) => {
    anomalyC = 0.75 * anomalyC + random.getNoise(5);
    const seasonAngle = (2 * Math.PI * (day - COLDEST_DAY_OF_YEAR)) / DAYS_PER_YEAR;
    const tempC = 10 - 8 * Math.cos(seasonAngle) + anomalyC;
    const isMedicated = days.length - index <= CURRENT_MEDICATION_DAY_COUNT;
    const isLastDay = index === days.length - 1;
    const luck = isLastDay ? 1 : Math.max(0, 1 + random.getNoise(1.8));
    totalRisk += Math.exp(-tempC / 11) * (isMedicated ? 0.6 : 1) * luck;
    const expectedSeverity = 6.8 - 0.22 * tempC - (isMedicated ? 0.9 : 0);
    return { day, tempC, expectedSeverity, cumulativeRisk: totalRisk };
  });

  let assignedCount = 0;
  return weather.map(({ cumulativeRisk, ...conditions }) => {
    const dayAttackCount = Math.floor((cumulativeRisk / totalRisk) * attackCount) - assignedCount;
    assignedCount += dayAttackCount;
    return { ...conditions, attackCount: dayAttackCount };
  });
}

function generateMedications(random: Random, endDay: EpochDay): Medication[] {
  const currentStartDay = endDay - CURRENT_MEDICATION_DAY_COUNT + 1;
  return [
    { name: 'Nifedipine', dose: '30 mg', startDay: currentStartDay, stopDay: null },
    { name: 'Amlodipine', dose: '5 mg', startDay: endDay - 365, stopDay: endDay - 280 },
    { name: 'Vitamin D', dose: '', startDay: null, stopDay: null },
  ].map((fields) => ({
    ...fields,
    id: random.createUuid(),
    active: fields.stopDay === null,
    updatedAtMs: (endDay - 1) * DAY_MS,
  }));
}

function listMedicationIdsOnDay(medications: Medication[], day: EpochDay): string[] {
  return medications
    .filter(
      ({ startDay, stopDay }) => startDay !== null && startDay <= day && day <= (stopDay ?? day),
    )
    .map(({ id }) => id);
}

function generatePhoto(random: Random, createdAtMs: number): Photo {
  const id = random.createUuid();
  return { id, filePath: `${PHOTO_DIRECTORY}/${id}.jpg`, ...DEMO_PHOTO_SIZE, createdAtMs };
}

function generateCheckIn(random: Random, demoDay: DemoDay, utcOffsetMinutes: number): CheckIn {
  const { day, attackCount, expectedSeverity } = demoDay;
  const expectedScore = (expectedSeverity * Math.min(attackCount + 1, 5)) / 5;
  const score = clampRating(expectedScore + random.getNoise(2));
  return {
    day,
    score,
    hasSore: score >= 6 && random.getBoolean(0.3),
    updatedAtMs: day * DAY_MS + (LAST_WAKING_MINUTE - utcOffsetMinutes) * MINUTE_MS,
  };
}

/** Returns one person's invented diary. Equal options give an equal diary. */
export function generateDemoDiary({
  endDay,
  endMinuteOfDay = 19 * 60,
  utcOffsetMinutes = 0,
  attackCount = DEFAULT_DEMO_ATTACK_COUNT,
  dayCount = getDefaultDayCount(attackCount),
  seed = 1,
  hasPhotos = false,
}: DemoDiaryOptions): DemoDiary {
  const random = createRandom(seed);
  const medications = generateMedications(random, endDay);
  const days = listDays({ startDay: endDay - dayCount + 1, endDay });
  const demoDays = generateDays(random, days, attackCount);

  function generateDayAttack({ day, tempC, expectedSeverity }: DemoDay): Attack {
    const lastMinute = Math.min(
      LAST_WAKING_MINUTE,
      day === endDay ? endMinuteOfDay : MINUTES_PER_DAY,
    );
    const minuteOfDay = random.getInteger(
      lastMinute > FIRST_WAKING_MINUTE ? FIRST_WAKING_MINUTE : 0,
      lastMinute,
    );
    const epochMs = day * DAY_MS + (minuteOfDay - utcOffsetMinutes) * MINUTE_MS;
    return generateAttack(random, {
      startedAt: { epochMs, utcOffsetMinutes },
      tempC: Math.round((tempC + random.getNoise(3)) * 10) / 10,
      expectedSeverity,
      medicationIds: listMedicationIdsOnDay(medications, day),
    });
  }

  const checkIns = demoDays
    .filter(({ day }) => day < endDay && random.getBoolean(0.85))
    .map((demoDay) => generateCheckIn(random, demoDay, utcOffsetMinutes));

  const attacks = demoDays
    .flatMap((demoDay) =>
      Array.from({ length: demoDay.attackCount }, () => generateDayAttack(demoDay)),
    )
    .sort((first, second) => first.startedAt.epochMs - second.startedAt.epochMs)
    .map((attack, index) => {
      const indexFromNewest = attackCount - 1 - index;
      if (WATCH_ENTRY_INDEXES.includes(indexFromNewest)) return convertToWatchEntry(attack);
      if (!hasPhotos || !PHOTO_ATTACK_INDEXES.includes(indexFromNewest)) return attack;
      const photos = Array.from({ length: 2 }, () => generatePhoto(random, attack.createdAtMs));
      return { ...attack, photos };
    });

  return { attacks, triggers: [DEMO_TRIGGER], medications, checkIns };
}
