import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseIsoDate } from '../../src/domain/time/calendar';
import { parseEntryMessage } from '../../src/domain/watch/entryMessage';
import {
  encodeAckMessage,
  encodeStatusMessage,
  encodeWipeMessage,
} from '../../src/domain/watch/phoneMessages';
import { buildEntryMessage, ENTRY_ID, OTHER_ENTRY_ID } from './support';

const FIXTURE_DIRECTORY = path.join(__dirname, '..', 'fixtures', 'watch');

function readFixture(filePath: string) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, filePath), 'utf8');
}

function listFixtures(directory: string) {
  return readdirSync(path.join(FIXTURE_DIRECTORY, directory)).map((name) => `${directory}/${name}`);
}

test.each(listFixtures('to-phone/valid'))('accepts %s', (filePath) => {
  expect(parseEntryMessage(readFixture(filePath)).isValid).toBe(true);
});

test.each(listFixtures('to-phone/invalid'))('rejects %s', (filePath) => {
  expect(parseEntryMessage(readFixture(filePath)).isValid).toBe(false);
});

test('decodes the fields of an entry, and keeps its UTC offset', () => {
  expect(parseEntryMessage(readFixture('to-phone/valid/negative-offset.json')).entry).toMatchObject(
    {
      id: OTHER_ENTRY_ID,
      revision: 2,
      startedAt: { epochMs: Date.parse('2026-01-12T03:00:00Z'), utcOffsetMinutes: -210 },
      zones: ['feet'],
      severity: null,
    },
  );
});

test('rejects a UTC offset that the database would reject', () => {
  const body = buildEntryMessage({ startedAt: '2026-01-18T11:30:00+19:00' });

  expect(parseEntryMessage(body)).toEqual({ isValid: false, reason: 'invalid startedAt' });
});

test.each([
  ['unknown-zone', 'invalid zones.0'],
  ['truncated', 'body is not JSON'],
  ['not-an-object', 'invalid body'],
])('gives the reason for %s without quoting the body', (name, expectedReason) => {
  const result = parseEntryMessage(readFixture(`to-phone/invalid/${name}.json`));

  expect(result.reason).toBe(expectedReason);
});

test.each([
  ['ack', encodeAckMessage({ id: ENTRY_ID, revision: 3 })],
  ['wipe', encodeWipeMessage(Date.parse('2026-01-12T10:00:00.500Z'))],
  [
    'status',
    encodeStatusMessage(
      { day: parseIsoDate('2026-01-12'), attackCount: 3, entryIds: [ENTRY_ID, OTHER_ENTRY_ID] },
      Date.parse('2026-01-12T08:45:30.250Z'),
    ),
  ],
])('encodes %s as the fixture that the watch decodes', (name, body) => {
  expect(JSON.parse(body)).toEqual(JSON.parse(readFixture(`to-watch/valid/${name}.json`)));
});
