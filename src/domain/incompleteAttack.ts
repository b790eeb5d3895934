import { type AttackFields, createBlankAttack } from './attack';
import { type CaptureContext, planCapture } from './capture/capturePlan';
import type { ZonedTime } from './time/zonedTime';

/** Returns the attack that one tap records: a start time and a planned temperature capture. */
export function createIncompleteAttack(
  id: string,
  startedAt: ZonedTime,
  context: CaptureContext,
): AttackFields {
  return {
    ...createBlankAttack(id, startedAt, context.nowMs),
    incomplete: true,
    temperature: planCapture(startedAt, context),
  };
}
