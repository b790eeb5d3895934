import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileExchange } from '../../src/platform/fileExchange';
import { createFile, emptyFileSystem, listFileUris } from './builders';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

beforeEach(emptyFileSystem);

function stubPicker(result) {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result, canceled: result === null });
}

/** As on Android, the URI is opaque and only a copy has the display name. */
function buildContentFile() {
  return {
    uri: 'content://documents/msf%3A42',
    copy: jest.fn(async (directory) => createFile(directory, 'backup.zip', [4, 5, 6])),
    move: jest.fn(),
    delete: jest.fn(),
  };
}

describe('shareFile', () => {
  test.each([
    ['pdf', 'application/pdf', 'com.adobe.pdf'],
    ['csv', 'text/csv', 'public.comma-separated-values-text'],
    ['zip', 'application/zip', 'public.zip-archive'],
  ])('declares the type of a %s file', async (kind, mimeType, UTI) => {
    await fileExchange.shareFile(`reports/a.${kind}`, kind);
    expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.document.uri}reports/a.${kind}`, {
      mimeType,
      UTI,
    });
  });

  test('rejects when the share sheet fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('sharing in progress'));
    await expect(fileExchange.shareFile('reports/a.pdf', 'pdf')).rejects.toThrow('in progress');
  });
});

describe('pickFile', () => {
  test('returns null on cancellation', async () => {
    stubPicker(null);
    expect(await fileExchange.pickFile()).toBeNull();
  });

  test('reads a content URI through a copy with its display name', async () => {
    stubPicker(buildContentFile());
    const pickedFile = await fileExchange.pickFile();
    expect(pickedFile).toMatchObject({ name: 'backup.zip', byteCount: 3 });
    expect(Array.from(await pickedFile.read(1, 10))).toEqual([5, 6]);
  });

  test('deletes the copy and not the original of a content URI on close', async () => {
    const original = buildContentFile();
    stubPicker(original);
    await (await fileExchange.pickFile()).close();
    expect(listFileUris(Paths.cache)).toEqual([]);
    expect(original.move).not.toHaveBeenCalled();
    expect(original.delete).not.toHaveBeenCalled();
  });

  test("deletes the iOS picker's temporary copy on close", async () => {
    stubPicker(createFile(Paths.cache, 'Inbox/backup.zip'));
    await (await fileExchange.pickFile()).close();
    expect(listFileUris(Paths.cache)).toEqual([]);
  });

  test('rejects and deletes the partial copy when copying fails', async () => {
    const original = buildContentFile();
    original.copy.mockImplementation(async (directory) => {
      createFile(directory, 'backup.zip');
      throw new Error('No space left on device');
    });
    stubPicker(original);
    await expect(fileExchange.pickFile()).rejects.toThrow('No space left');
    expect(listFileUris(Paths.cache)).toEqual([]);
  });
});
