import type { AttackFields } from './attack';
import { formatBriefZoneSummary, formatZoneSummary } from './zoneSummary';

/** The zone summary, or a substitute for an attack without zones. */
export function formatAttackTitle(attack: Pick<AttackFields, 'zones' | 'incomplete'>): string {
  if (attack.zones.length > 0) return formatZoneSummary(attack.zones);
  return attack.incomplete ? 'Attack' : 'Area not recorded';
}

const MAX_ROW_TITLE_LENGTH = 26;

/** Like `formatAttackTitle`, but counts the digits when their names would overflow a list row. */
export function formatAttackRowTitle(attack: Pick<AttackFields, 'zones' | 'incomplete'>): string {
  const title = formatAttackTitle(attack);
  return title.length <= MAX_ROW_TITLE_LENGTH ? title : formatBriefZoneSummary(attack.zones);
}
