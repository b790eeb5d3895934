import type { AttackTemperature, TemperatureStatus } from '../temperature';

const STATUS_LABELS: Record<TemperatureStatus, string> = {
  captured: 'Captured',
  manual: 'Set by hand',
  pending: 'Pending',
  offline: 'Not captured (offline)',
  failed: 'Not captured (failed)',
  denied: 'Not captured (no location access)',
  off: 'Not captured',
};

/** Returns a short label without the reading, for a table cell. */
export function formatTemperatureStatus({ status, failure }: AttackTemperature): string {
  return failure === 'too_old' ? 'Not captured (too old to capture)' : STATUS_LABELS[status];
}
