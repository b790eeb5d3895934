import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';

import type { FileExchange, FileKind, PickedFile } from '../services/ports/files';
import {
  deleteIfPresent,
  getStoredFile,
  openFileReader,
  PICKED_FILE_CACHE_DIRECTORY,
} from './files';

const SHARING_OPTIONS: Record<FileKind, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

/**
 * Android returns the user's own document, which a cloud provider may serve without seeking, so it
 * is copied. iOS returns a temporary copy, which is moved to where clearCache finds it. Neither
 * loads the file into memory.
 */
async function openCachedCopy(source: File, directory: Directory): Promise<PickedFile> {
  directory.create({ intermediates: true });
  await (source.uri.startsWith('content:') ? source.copy(directory) : source.move(directory));
  // The copy has the document's display name, which a content URI lacks.
  const [copy] = directory.list();
  if (!(copy instanceof File)) throw new Error(`picked file was not copied to ${directory.uri}`);
  const reader = openFileReader(copy);
  return {
    ...reader,
    name: copy.name,
    close: () => reader.close().finally(() => deleteIfPresent(directory)),
  };
}

export const fileExchange: FileExchange = {
  shareFile: (filePath, kind) => shareAsync(getStoredFile(filePath).uri, SHARING_OPTIONS[kind]),
  async pickFile() {
    // Every type is offered, because providers label a zip or JSON file inconsistently.
    const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (result === null) return null;
    const directory = new Directory(Paths.cache, PICKED_FILE_CACHE_DIRECTORY, randomUUID());
    try {
      return await openCachedCopy(result, directory);
    } catch (error) {
      deleteIfPresent(directory);
      throw error;
    }
  },
};
