import { strToU8, unzipSync, zipSync } from 'fflate';

import { createMemoryReader } from '../../dev/node/memoryFileStore';
import { encodeAttack } from '../../src/domain/backup/attackFormat';
import { BackupError } from '../../src/domain/backup/backupError';
import { inspectBackup } from '../../src/services/backup/inspectBackup';
import { listZipEntries } from '../../src/services/backup/zipDirectory';
import { createZipWriter } from '../../src/services/backup/zipWriter';
import { buildAttack, buildPhoto } from '../support/builders';
import { createTestServices } from '../support/device';
import { JPEG_BYTES } from '../support/fakes';
import {
  buildDiaryJson,
  buildZip,
  createZip,
  listPhotoPaths,
  readDiary,
  restoreBytes,
} from './support';

const PHOTO = buildPhoto();
const ATTACK = buildAttack({ notes: 'Bus stop', photos: [PHOTO] });

// Offsets within a central directory header.
const FLAGS_OFFSET = 8;
const METHOD_OFFSET = 10;
const BYTE_COUNT_OFFSET = 24;

function patchCentralHeader(zipBytes: Uint8Array, name: string, offset: number, bytes: number[]) {
  const patchedBytes = Buffer.from(zipBytes);
  patchedBytes.set(bytes, patchedBytes.lastIndexOf(name) - 46 + offset);
  return patchedBytes;
}

function renameEntries(entries: object, getName: (name: string) => string) {
  return Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [getName(name), bytes]));
}

test.each([
  ['reversed entries', (entries) => Object.fromEntries(Object.entries(entries).reverse())],
  ['an enclosing directory', (entries) => ({ 'Tagebuch März': entries })],
  ['backslashes', (entries) => renameEntries(entries, (name) => `a/${name}`.replaceAll('/', '\\'))],
  [
    '__MACOSX entries',
    (entries) => ({ __MACOSX: { backup: { '._diary.json': JPEG_BYTES } }, backup: entries }),
  ],
])('restores a backup that was zipped again with %s', async (_, arrangeEntries) => {
  const source = await createTestServices({ attacks: [ATTACK] });
  const target = await createTestServices();

  await restoreBytes(target, zipSync(arrangeEntries(unzipSync(await createZip(source)))));

  expect(await readDiary(target)).toEqual(await readDiary(source));
});

test('restores a photo whose bytes contain every zip signature', async () => {
  const source = await createTestServices({ attacks: [ATTACK] });
  source.device.files.storedFiles.set(PHOTO.filePath, await buildZip({}));
  const target = await createTestServices();

  await restoreBytes(target, await createZip(source));

  expect(await readDiary(target)).toEqual(await readDiary(source));
});

test('lists the entries of a ZIP64 archive', async () => {
  const chunks: Uint8Array[] = [];
  const write = async (bytes: Uint8Array) => {
    chunks.push(bytes);
  };
  const zip = createZipWriter({ write, close: async () => undefined });
  for (let index = 0; index < 65_536; index += 1) {
    await zip.addEntry(String(index), async () => undefined);
  }
  await zip.finishArchive();

  const entries = await listZipEntries(createMemoryReader(Buffer.concat(chunks)));

  expect(entries.length).toBe(65_536);
}, 30_000);

test('stores a photo under a generated name, whatever its archive path', async () => {
  const attack = encodeAttack(ATTACK);
  attack.photos[0].filePath = '../SQLite/mitten.db';
  const diaryJson = buildDiaryJson([], { attacks: [attack] });
  const diary = await createTestServices();

  await restoreBytes(
    diary,
    zipSync({ 'diary.json': diaryJson, '../SQLite/mitten.db': JPEG_BYTES }),
  );

  expect(diary.device.listFilePaths()).toEqual([
    expect.stringMatching(/^photos\/[\da-f-]{36}\.jpg$/),
  ]);
});

test('reports a photo with a wrong checksum and restores the attack without it', async () => {
  const zipBytes = Buffer.from(await buildZip({ attacks: [ATTACK] }));
  zipBytes[zipBytes.indexOf(JPEG_BYTES) + 4] ^= 1;
  const diary = await createTestServices();

  const summary = await restoreBytes(diary, zipBytes);

  expect(summary).toMatchObject({ addedAttackCount: 1, damagedPhotoCount: 1 });
  expect(listPhotoPaths(diary)).toEqual([]);
});

test.each([
  ['a password', 'diary.json', FLAGS_OFFSET, [1], 'has a password'],
  ['Deflate64', 'diary.json', METHOD_OFFSET, [9], 'a kind of compression'],
  ['JSON above 100 MB', 'diary.json', BYTE_COUNT_OFFSET, [0, 0, 0, 7], 'The limit is 100 MB'],
  ['a photo above 20 MB', PHOTO.filePath, BYTE_COUNT_OFFSET, [0, 0, 0, 2], 'The limit is 20 MB'],
])('rejects an archive with %s', async (_, name, offset, bytes, expectedMessage) => {
  const zipBytes = patchCentralHeader(await buildZip({ attacks: [ATTACK] }), name, offset, bytes);

  await expect(restoreBytes(await createTestServices(), zipBytes)).rejects.toThrow(expectedMessage);
});

test('stops reading an entry that exceeds its declared size', async () => {
  const zipBytes = zipSync({ 'diary.json': new Uint8Array(2_000_000) }, { level: 0 });
  const reader = createMemoryReader(
    patchCentralHeader(zipBytes, 'diary.json', BYTE_COUNT_OFFSET, [10, 0, 0, 0]),
  );
  const read = jest.spyOn(reader, 'read');
  const { services } = await createTestServices();

  await expect(inspectBackup(services, reader)).rejects.toThrow('diary.json in this backup is');

  expect(read.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(500_000);
});

test.each([
  ['no diary.json', { 'notes.txt': strToU8('x') }, 'it has no diary.json'],
  [
    'two diaries',
    { 'a/diary.json': buildDiaryJson([]), 'b/diary.json': buildDiaryJson([]) },
    'more than one backup (a/diary.json and b/diary.json)',
  ],
])('rejects an archive with %s', async (_, entries, expectedMessage) => {
  await expect(restoreBytes(await createTestServices(), zipSync(entries))).rejects.toThrow(
    expectedMessage,
  );
});

test('rejects an archive that is truncated at any length', async () => {
  const zipBytes = await buildZip({ attacks: [ATTACK] });
  const { services } = await createTestServices();

  for (let length = 4; length < zipBytes.length; length += 1) {
    const reader = createMemoryReader(zipBytes.subarray(0, length));
    await expect(inspectBackup(services, reader)).rejects.toThrow('damaged or cut short');
  }
});

test('either rejects a corrupted byte or reads the same diary', async () => {
  const zipBytes = await buildZip({ attacks: [ATTACK] });
  const { services } = await createTestServices();
  const { diary: expectedDiary } = await inspectBackup(services, createMemoryReader(zipBytes));

  const results = await Promise.allSettled(
    Array.from(zipBytes, (byte, index) =>
      inspectBackup(services, createMemoryReader(zipBytes.with(index, byte ^ 0x55))),
    ),
  );

  for (const result of results) {
    if (result.status === 'rejected') expect(result.reason).toBeInstanceOf(BackupError);
    else expect(result.value.diary).toEqual(expectedDiary);
  }
}, 30_000);
