import { DURATION_BANDS, RELIEF_MEASURES, RELIEF_OUTCOMES } from '../../src/domain/attack';
import { MINUTE_MS, parseIsoDate } from '../../src/domain/time/calendar';
import { ZONES } from '../../src/domain/zones';
import { buildAttack, buildCheckIn, buildMedication, buildTrigger } from '../support/builders';

const FIRST_START_MS = Date.parse('2025-12-01T00:00:00Z');

/** Attacks from 1 December 2025 on, oldest first, whose notes are entry1000, entry1001 and so on. */
export function buildNumberedAttacks(attackCount: number, intervalMinutes = 30) {
  return Array.from({ length: attackCount }, (_, index) =>
    buildAttack({
      startedAt: new Date(FIRST_START_MS + index * intervalMinutes * MINUTE_MS).toISOString(),
      notes: `entry${1000 + index}`,
    }),
  );
}

/** 200 attacks up to mid-January 2026 that fill every part of page 1 with the longest names. */
export function buildWorstCaseDiary() {
  const createName = (index: number) => `${index} WIDE NAME 手袋 `.repeat(6).slice(0, 59) + 'W';
  const triggers = Array.from({ length: 12 }, (_, index) =>
    buildTrigger({ label: createName(index) }),
  );
  const medications = Array.from({ length: 7 }, (_, index) =>
    buildMedication({
      name: createName(index),
      dose: 'W'.repeat(60),
      startDay: parseIsoDate('2025-12-16') + index,
      stopDay: parseIsoDate('2026-01-08') + index,
    }),
  );
  const attacks = buildNumberedAttacks(200, 330).map((attack, index) => ({
    ...buildAttack({ tempC: (index % 30) - 15 }),
    startedAt: attack.startedAt,
    zones: ZONES.filter((_, zoneIndex) => (zoneIndex + index) % ((index % 5) + 2) === 0),
    colors: ['white', 'blue', 'red'],
    durationBand: DURATION_BANDS[index % DURATION_BANDS.length],
    rewarmBand: '30_to_60_min',
    severity: index % 11,
    numbness: 10,
    functionLoss: 10,
    reliefEntries: RELIEF_MEASURES.slice(index % 8).map((measure) => ({
      id: `${index}-${measure}`,
      measure,
      outcome: RELIEF_OUTCOMES[index % RELIEF_OUTCOMES.length],
    })),
    triggerIds: [triggers[index % triggers.length].id],
    medicationIds: index % 3 === 0 ? [medications[index % medications.length].id] : [],
    notes: `${attack.notes} ${'Cold morning at the bus stop 🧤. '.repeat(index % 9)}\nend${1000 + index}`,
  }));
  const checkIns = ['2025-12-02', '2026-01-10', '2026-01-17'].map((date) => buildCheckIn(date));
  return { attacks, triggers, medications, checkIns };
}
