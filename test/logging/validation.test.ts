import { createEditDraft, createNewDraft, updateDraft } from '../../src/domain/logging/draft';
import { findFirstInvalidField, validateDraft } from '../../src/domain/logging/validation';
import { parseIsoTime } from '../../src/domain/time/zonedTime';
import { buildAttack } from '../support/builders';

const NOW = parseIsoTime('2026-01-18T12:00:00Z');
const CONTEXT = { nowMs: NOW.epochMs, isIncomplete: false };

function findInvalidField(changes, context = CONTEXT) {
  const draft = updateDraft(createNewDraft('id', NOW), { zones: ['nose'], ...changes });
  return findFirstInvalidField(validateDraft(draft, context));
}

test('accepts a zone without a color', () => {
  expect(findInvalidField({ colors: [] })).toBeUndefined();
});

test('accepts a color without a zone', () => {
  expect(findInvalidField({ zones: [], colors: ['blue'] })).toBeUndefined();
});

test('accepts an incomplete entry without a zone or color', () => {
  expect(findInvalidField({ zones: [] }, { ...CONTEXT, isIncomplete: true })).toBeUndefined();
});

test('accepts a start exactly 5 minutes ahead', () => {
  expect(findInvalidField({ startedAt: parseIsoTime('2026-01-18T12:05:00Z') })).toBeUndefined();
});

test('rejects a start more than 5 minutes ahead', () => {
  expect(findInvalidField({ startedAt: parseIsoTime('2026-01-18T12:05:01Z') })).toBe('startedAt');
});

test('accepts an unchanged stored start that is in the future', () => {
  const draft = createEditDraft(buildAttack({ startedAt: '2026-01-18T12:20:00Z' }));

  expect(findFirstInvalidField(validateDraft(draft, CONTEXT))).toBeUndefined();
});

test('accepts notes of 10,000 emoji', () => {
  expect(findInvalidField({ notes: '🥶'.repeat(10_000) })).toBeUndefined();
});

test('rejects notes of 10,001 characters', () => {
  expect(findInvalidField({ notes: 'x'.repeat(10_001) })).toBe('notes');
});
