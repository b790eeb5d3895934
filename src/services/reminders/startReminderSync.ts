import type { Services } from '../dependencies';
import type { Unsubscribe } from '../ports/device';
import { createSerialRunner } from '../scheduling';
import { listFutureReminders, loadReminderPlan, type ReminderServices } from './reminderPlan';

/** Keeps the scheduled notifications equal to the reminder plan. */
export function startReminderSync(
  services: ReminderServices & Pick<Services, 'lifecycle' | 'logError'>,
): Unsubscribe {
  // Undefined while the device's schedule is unknown: at launch, and after a failed replacement.
  let scheduledPlanJson: string | undefined;

  async function syncReminders(): Promise<void> {
    const plan = await loadReminderPlan(services);
    const planJson = JSON.stringify(plan);
    if (planJson === scheduledPlanJson) return;

    scheduledPlanJson = undefined;
    await services.reminders.replaceReminders(
      plan === null ? [] : listFutureReminders(plan, services.clock.getNowMs()),
    );
    scheduledPlanJson = planJson;
  }

  const requestSync = createSerialRunner(syncReminders, services.logError);
  const unsubscribeFromDatabase = services.database.subscribe(requestSync);
  // The date, the time zone and the permission change without a database write.
  const unsubscribeFromLifecycle = services.lifecycle.subscribe(requestSync);
  requestSync();

  return () => {
    unsubscribeFromDatabase();
    unsubscribeFromLifecycle();
  };
}
