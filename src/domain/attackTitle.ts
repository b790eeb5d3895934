import type { AttackFields } from './attack';
import { formatZoneSummary } from './zoneSummary';

/** The zone summary, or a substitute for an attack without zones. */
export function formatAttackTitle(attack: Pick<AttackFields, 'zones' | 'incomplete'>): string {
  if (attack.zones.length > 0) return formatZoneSummary(attack.zones);
  return attack.incomplete ? 'Attack' : 'Area not recorded';
}
