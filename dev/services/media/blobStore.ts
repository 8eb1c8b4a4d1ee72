const STORE_NAME = 'files';

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Files in IndexedDB, the browser's equivalent of a directory that survives a reload. */
export class BlobStore {
  private readonly database: Promise<IDBDatabase>;
  private readonly objectUrls = new Map<string, string>();

  constructor(databaseName: string) {
    const request = indexedDB.open(databaseName);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    this.database = awaitRequest(request);
  }

  private async openStore(mode: IDBTransactionMode): Promise<IDBObjectStore> {
    return (await this.database).transaction(STORE_NAME, mode).objectStore(STORE_NAME);
  }

  async listKeys(): Promise<string[]> {
    return (await awaitRequest((await this.openStore('readonly')).getAllKeys())).map(String);
  }

  async getBlob(key: string): Promise<Blob | undefined> {
    return awaitRequest<Blob | undefined>((await this.openStore('readonly')).get(key));
  }

  async getUrl(key: string): Promise<string> {
    const blob = (await this.getBlob(key)) ?? new Blob();
    const url = this.objectUrls.get(key) ?? URL.createObjectURL(blob);
    this.objectUrls.set(key, url);
    return url;
  }

  async putBlob(key: string, blob: Blob): Promise<void> {
    await awaitRequest((await this.openStore('readwrite')).put(blob, key));
  }

  async deleteBlob(key: string): Promise<void> {
    await awaitRequest((await this.openStore('readwrite')).delete(key));
    URL.revokeObjectURL(this.objectUrls.get(key) ?? '');
    this.objectUrls.delete(key);
  }

  async deleteAllBlobs(): Promise<void> {
    await Promise.all((await this.listKeys()).map((key) => this.deleteBlob(key)));
  }
}
