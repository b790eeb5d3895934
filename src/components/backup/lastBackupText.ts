import type { DateFormatter } from '../../domain/time/dateFormatter';
import { getLocalDay, type ZonedTime } from '../../domain/time/zonedTime';

export function formatLastBackup(time: ZonedTime, { formatDay }: DateFormatter): string {
  return `Last backup made ${formatDay(getLocalDay(time), 'dayMonthYear')}`;
}
