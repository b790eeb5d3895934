import { Directory, Paths } from 'expo-file-system';

import { fileStore } from '../../src/platform/fileStore';
import { createFile, emptyFileSystem, listFileUris } from './builders';

beforeEach(emptyFileSystem);

async function writeFile(filePath, ...chunks) {
  const writer = await fileStore.openWriter(filePath);
  for (const chunk of chunks) await writer.write(Uint8Array.from(chunk));
  await writer.close();
}

async function readFile(filePath, offset = 0, length = 100) {
  const reader = await fileStore.openReader(filePath);
  const bytes = await reader.read(offset, length);
  await reader.close();
  return Array.from(bytes);
}

describe('reading and writing', () => {
  test('appends chunks to a file in a new directory', async () => {
    await writeFile('backups/1/diary.zip', [1, 2], [3]);
    expect(await readFile('backups/1/diary.zip')).toEqual([1, 2, 3]);
  });

  test('truncates an existing file', async () => {
    await writeFile('reports/a.csv', [1, 2, 3]);
    await writeFile('reports/a.csv', [9]);
    expect(await readFile('reports/a.csv')).toEqual([9]);
  });

  test('reads length bytes from offset', async () => {
    await writeFile('reports/a.csv', [1, 2, 3, 4]);
    expect(await readFile('reports/a.csv', 1, 2)).toEqual([2, 3]);
  });

  test('rejects when the file to read is missing', async () => {
    await expect(fileStore.openReader('photos/missing.jpg')).rejects.toThrow();
  });

  test('moves an imported file out of the cache', async () => {
    await fileStore.importFile(createFile(Paths.cache, 'Print/1.pdf', [7]).uri, 'reports/1/a.pdf');
    expect(await readFile('reports/1/a.pdf')).toEqual([7]);
    expect(listFileUris(Paths.cache)).toEqual([]);
  });
});

describe('deleteFile', () => {
  test('resolves when the file and its directory are absent', async () => {
    await expect(fileStore.deleteFile('reports/1/a.pdf')).resolves.toBeUndefined();
  });

  test('deletes a subdirectory that becomes empty', async () => {
    await writeFile('reports/1/a.pdf', [1]);
    await fileStore.deleteFile('reports/1/a.pdf');
    expect(new Directory(Paths.document, 'reports/1').exists).toBe(false);
  });

  test('keeps the other files of the directory', async () => {
    await writeFile('reports/1/a.pdf', [1]);
    await writeFile('reports/1/b.pdf', [1]);
    await fileStore.deleteFile('reports/1/a.pdf');
    expect(listFileUris(Paths.document)).toEqual([fileStore.getUri('reports/1/b.pdf')]);
  });
});

describe('clearCache', () => {
  test.each(['ImagePicker/a.jpg', 'ImageManipulator/a.jpg', 'Print/a.pdf', 'PickedFiles/1/a.zip'])(
    'deletes %s',
    async (filePath) => {
      createFile(Paths.cache, filePath);
      await fileStore.clearCache();
      expect(listFileUris(Paths.cache)).toEqual([]);
    },
  );

  test("keeps other libraries' caches", async () => {
    const font = createFile(Paths.cache, 'Ionicons.ttf');
    await fileStore.clearCache();
    expect(font.exists).toBe(true);
  });
});
