const DATABASE_NAME = 'mitten-preview';
const STORE_NAME = 'files';

export interface StoredBlob {
  filePath: string;
  blob: Blob;
}

export interface BlobDatabase {
  listBlobs(): Promise<StoredBlob[]>;
  putBlob(storedBlob: StoredBlob): Promise<void>;
  deleteBlob(filePath: string): Promise<void>;
}

/** Opens the IndexedDB database in which the preview's files survive a reload. */
export async function openBlobDatabase(): Promise<BlobDatabase> {
  const database = await new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, { keyPath: 'filePath' });
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error(`indexedDB.open failed: ${request.error?.message}`));
  });

  function runRequest<Result>(
    createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const transaction = database.transaction(STORE_NAME, 'readwrite');
      const request = createRequest(transaction.objectStore(STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () =>
        reject(new Error(`IndexedDB transaction aborted: ${transaction.error?.message}`));
    });
  }

  return {
    listBlobs: () => runRequest((store) => store.getAll() as IDBRequest<StoredBlob[]>),
    async putBlob(storedBlob) {
      await runRequest((store) => store.put(storedBlob));
    },
    deleteBlob: (filePath) => runRequest((store) => store.delete(filePath)),
  };
}
