import type { EpochDay } from '../../domain/time/calendar';

export function DayCheckInCard(_props: { day: EpochDay }): null {
  return null;
}
