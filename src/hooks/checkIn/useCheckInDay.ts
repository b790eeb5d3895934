import { dismissedCheckInDayState } from '../../data/checkInState';
import { getCheckInDay } from '../../domain/checkInDay';
import type { EpochDay } from '../../domain/time/calendar';
import { useNow } from '../useEnvironment';
import { useQuery } from '../useQuery';
import { useSetting } from '../useSettings';

/** Returns the day that the Diary's card asks about, or null when the card is hidden. */
export function useCheckInDay(): EpochDay | null {
  const dismissedDay = useQuery(dismissedCheckInDayState.getValue).data;
  const day = getCheckInDay(useNow(), {
    dailyScoreOn: useSetting('dailyScoreOn'),
    reminderOn: useSetting('reminderOn'),
    reminderMinuteOfDay: useSetting('reminderMinuteOfDay'),
  });
  return dismissedDay === undefined || dismissedDay === day ? null : day;
}
