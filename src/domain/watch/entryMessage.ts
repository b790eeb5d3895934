import { z } from 'zod';

import { hasValidUtcOffset, parseIsoTime } from '../time/zonedTime';
import { LIMB_GROUPS } from '../zones';

export const PROTOCOL_VERSION = 1;

const entryMessageSchema = z.object({
  version: z.literal(PROTOCOL_VERSION),
  type: z.literal('entry'),
  id: z.uuid().lowercase(),
  revision: z.int().min(1),
  startedAt: z.iso.datetime({ offset: true }).transform(parseIsoTime).refine(hasValidUtcOffset),
  zones: z.array(z.enum(LIMB_GROUPS)),
  severity: z.literal([2, 4, 6, 8, 10]).nullable(),
});

/** The JSON that the watch sends. */
export type EntryMessage = z.input<typeof entryMessageSchema>;

export type WatchEntry = z.output<typeof entryMessageSchema>;

/** `reason` names fields and never quotes the message, so it is safe to log. */
export type EntryParseResult =
  { isValid: true; entry: WatchEntry } | { isValid: false; reason: string };

export function parseEntryMessage(body: string): EntryParseResult {
  let json: unknown;
  try {
    json = JSON.parse(body);
  } catch {
    // The SyntaxError quotes the body, which holds health data.
    return { isValid: false, reason: 'body is not JSON' };
  }
  const result = entryMessageSchema.safeParse(json);
  if (result.success) return { isValid: true, entry: result.data };
  const fieldNames = result.error.issues.map((issue) => issue.path.join('.') || 'body');
  return { isValid: false, reason: `invalid ${fieldNames.join(', ')}` };
}
