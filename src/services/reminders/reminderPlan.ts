import { listCheckIns } from '../../data/checkIns';
import { getSettings } from '../../data/settings';
import { type EpochDay, listDays } from '../../domain/time/calendar';
import { resolveWallClock } from '../../domain/time/timeZone';
import { getToday } from '../currentTime';
import type { Services } from '../dependencies';
import type { Reminder } from '../ports/device';

/** iOS keeps at most 64 pending notifications per app. */
const PLANNED_DAY_COUNT = 30;

/** The phone's lock screen shows this text, so it must not mention health. */
const REMINDER_TEXT = { title: 'How was your day?', body: 'One tap is all it takes.' };

export type ReminderServices = Pick<Services, 'database' | 'clock' | 'reminders'>;

/** Holds days and not instants, because resolving those takes 4 Intl calls per day. */
export interface ReminderPlan {
  unansweredDays: EpochDay[];
  minuteOfDay: number;
  timeZone: string;
}

/** Returns null when no reminder is to be scheduled. */
export async function loadReminderPlan({
  database,
  clock,
  reminders,
}: ReminderServices): Promise<ReminderPlan | null> {
  const settings = await database.read(getSettings);
  if (!settings.dailyScoreOn || !settings.reminderOn) return null;
  if ((await reminders.getPermission()) !== 'granted') return null;

  const today = getToday(clock);
  const range = { startDay: today, endDay: today + PLANNED_DAY_COUNT - 1 };
  const checkIns = await database.read((sql) => listCheckIns(sql, range));
  const answeredDays = checkIns.map(({ day }) => day);
  return {
    unansweredDays: listDays(range).filter((day) => !answeredDays.includes(day)),
    minuteOfDay: settings.reminderMinuteOfDay,
    timeZone: clock.getTimeZone(),
  };
}

/** One reminder per day, because a repeating notification cannot skip an answered day. */
export function listFutureReminders(plan: ReminderPlan, nowMs: number): Reminder[] {
  return plan.unansweredDays
    .map((day) => resolveWallClock(day, plan.minuteOfDay, plan.timeZone).epochMs)
    .filter((fireAtMs) => fireAtMs > nowMs)
    .map((fireAtMs) => ({ fireAtMs, ...REMINDER_TEXT }));
}
