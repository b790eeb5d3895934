import { listTriggers, upsertTriggers } from '../data/triggers';
import { findTriggerByLabel, type Trigger, triggerLabelSchema } from '../domain/trigger';
import type { Services } from './dependencies';

/** Adds a trigger, or unarchives and returns the one that already has `label`. */
export function addTrigger(
  services: Pick<Services, 'database' | 'createId'>,
  label: string,
): Promise<Trigger> {
  return services.database.write(async (sql) => {
    const validLabel = triggerLabelSchema.parse(label);
    const storedTrigger = findTriggerByLabel(await listTriggers(sql), validLabel);
    const trigger = {
      ...(storedTrigger ?? { id: services.createId(), label: validLabel, builtIn: false }),
      archived: false,
    };
    await upsertTriggers(sql, [trigger]);
    return trigger;
  });
}

export async function saveTrigger(
  services: Pick<Services, 'database'>,
  trigger: Trigger,
): Promise<Trigger> {
  const validTrigger = { ...trigger, label: triggerLabelSchema.parse(trigger.label) };
  await services.database.write((sql) => upsertTriggers(sql, [validTrigger]));
  return validTrigger;
}
