import type { FileExchange, FileStore } from '../../src/services/ports/files';
import { createSimulatedError } from '../standIns/standInStates';
import { standInStore } from '../standIns/standInStore';
import { chooseFiles, createBlobReader } from './blobs';

/** Sharing downloads the file. */
export function createPreviewFileExchange(files: FileStore): FileExchange {
  return {
    async shareFile(filePath) {
      if (standInStore.getState().shareSheet === 'error') {
        throw createSimulatedError('share sheet failed to open');
      }
      if (!(await files.hasFile(filePath))) throw new Error(`file does not exist: ${filePath}`);
      const link = document.createElement('a');
      link.href = files.getUri(filePath);
      link.download = filePath.slice(filePath.lastIndexOf('/') + 1);
      link.click();
    },
    async pickFile() {
      const [file] = await chooseFiles({});
      return file ? { ...createBlobReader(file), name: file.name } : null;
    },
  };
}
