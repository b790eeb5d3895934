import {
  ATTACK_COLORS,
  type AttackFields,
  type AttackSource,
  type DurationBand,
  type RewarmBand,
} from '../domain/attack';
import type { AttackTemperature, CaptureFailure, TemperatureStatus } from '../domain/temperature';
import { getLocalDay } from '../domain/time/zonedTime';
import { ZONES } from '../domain/zones';

export interface TemperatureColumns {
  temp_c: number | null;
  temp_status: TemperatureStatus;
  temp_failure: CaptureFailure | null;
  temp_requested_at_ms: number | null;
  lat: number | null;
  lon: number | null;
}

export interface AttackRow extends TemperatureColumns {
  id: string;
  started_at_ms: number;
  utc_offset_minutes: number;
  local_day: number;
  created_at_ms: number;
  updated_at_ms: number;
  source: AttackSource;
  incomplete: number;
  watch_revision: number | null;
  zone_mask: number;
  color_mask: number;
  duration_band: DurationBand | null;
  rewarm_band: RewarmBand | null;
  severity: number | null;
  numbness: number | null;
  function_loss: number | null;
  notes: string;
}

// Zones and colors are bit masks, so that SQL can aggregate them without a join.
export function encodeMask<Value>(values: readonly Value[], allValues: readonly Value[]): number {
  return values.reduce((mask, value) => mask | (1 << allValues.indexOf(value)), 0);
}

function decodeMask<Value>(mask: number, allValues: readonly Value[]): Value[] {
  return allValues.filter((_, index) => (mask & (1 << index)) !== 0);
}

export function encodeTemperature(temperature: AttackTemperature): TemperatureColumns {
  return {
    temp_c: temperature.tempC,
    temp_status: temperature.status,
    temp_failure: temperature.failure,
    temp_requested_at_ms: temperature.requestedAtMs,
    lat: temperature.coordinates?.lat ?? null,
    lon: temperature.coordinates?.lon ?? null,
  };
}

export function encodeAttackRow(attack: AttackFields): AttackRow {
  return {
    id: attack.id,
    started_at_ms: attack.startedAt.epochMs,
    utc_offset_minutes: attack.startedAt.utcOffsetMinutes,
    local_day: getLocalDay(attack.startedAt),
    created_at_ms: attack.createdAtMs,
    updated_at_ms: attack.updatedAtMs,
    source: attack.source,
    incomplete: Number(attack.incomplete),
    watch_revision: attack.watchRevision,
    zone_mask: encodeMask(attack.zones, ZONES),
    color_mask: encodeMask(attack.colors, ATTACK_COLORS),
    duration_band: attack.durationBand,
    rewarm_band: attack.rewarmBand,
    severity: attack.severity,
    numbness: attack.numbness,
    function_loss: attack.functionLoss,
    notes: attack.notes,
    ...encodeTemperature(attack.temperature),
  };
}

export function decodeAttackRow(row: AttackRow): AttackFields {
  return {
    id: row.id,
    startedAt: { epochMs: row.started_at_ms, utcOffsetMinutes: row.utc_offset_minutes },
    createdAtMs: row.created_at_ms,
    updatedAtMs: row.updated_at_ms,
    source: row.source,
    incomplete: row.incomplete === 1,
    watchRevision: row.watch_revision,
    zones: decodeMask(row.zone_mask, ZONES),
    colors: decodeMask(row.color_mask, ATTACK_COLORS),
    durationBand: row.duration_band,
    rewarmBand: row.rewarm_band,
    severity: row.severity,
    numbness: row.numbness,
    functionLoss: row.function_loss,
    notes: row.notes,
    temperature: {
      status: row.temp_status,
      tempC: row.temp_c,
      failure: row.temp_failure,
      coordinates: row.lat === null || row.lon === null ? null : { lat: row.lat, lon: row.lon },
      requestedAtMs: row.temp_requested_at_ms,
    },
  };
}
