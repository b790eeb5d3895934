export const PHOTO_DIRECTORY = 'photos';
export const REPORT_DIRECTORY = 'reports';
export const BACKUP_DIRECTORY = 'backups';

export interface ByteReader {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ByteWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** App storage. Every filePath is relative to its root, which moves when iOS updates the app. */
export interface FileStore {
  /** The URI is valid for this launch only, and is never stored. */
  getUri(filePath: string): string;
  hasFile(filePath: string): Promise<boolean>;
  openReader(filePath: string): Promise<ByteReader>;
  /** Creates or truncates the file, and creates its parent directories. */
  openWriter(filePath: string): Promise<ByteWriter>;
  /** Moves a temporary file of another port into the store, and creates parent directories. */
  importFile(temporaryUri: string, filePath: string): Promise<void>;
  /** Does nothing when the file is absent. Also deletes a subdirectory that becomes empty. */
  deleteFile(filePath: string): Promise<void>;
  /** Deletes the temporary copies that pickers, the image encoder and the printer leave. */
  clearCache(): Promise<void>;
}

export type FileKind = 'pdf' | 'csv' | 'zip';

/** Closing it deletes the picker's temporary copy, never the user's original. */
export interface PickedFile extends ByteReader {
  name: string;
}

export interface FileExchange {
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareFile(filePath: string, kind: FileKind): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** In points. The HTML repeats the size and margin in an @page rule, which Android reads. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface Printer {
  /** Returns the temporary URI of the PDF. It never settles if the web view crashes. */
  printToPdf(html: string, page: PageLayout): Promise<string>;
}
