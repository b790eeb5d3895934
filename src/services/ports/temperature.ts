import type { Coordinates } from '../../domain/temperature';
import type { PermissionStatus, Unsubscribe } from './device';

export type TemperatureReply = { tempC: number } | { error: 'offline' | 'refused' };

export interface TemperatureSource {
  /** `lat` and `lon` have 2 decimal places. `isoHour` is UTC, as in 2026-01-10T09:00:00Z. */
  getHourlyTemp(lat: number, lon: number, isoHour: string): Promise<TemperatureReply>;
}

export interface LocationSource {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns unrounded coordinates, or null when there is no position. It has no timeout. */
  getCoordinates(): Promise<Coordinates | null>;
}

export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  /** The same value may be reported repeatedly. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
