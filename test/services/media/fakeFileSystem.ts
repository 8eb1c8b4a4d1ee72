/** The documented behavior of expo-file-system, over a map of file sizes by URI. */

export const fileSizes = new Map<string, number>();

export const FileMode = { ReadOnly: 'r' };
export const UploadType = { MULTIPART: 1 };

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  static readBytes = jest.fn((_length: number) => Uint8Array.of(0xff, 0xd8));

  static upload = jest.fn();

  upload = File.upload;

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    fileSizes.set(this.uri, 0);
  }

  write(content: string) {
    fileSizes.set(this.uri, Buffer.byteLength(content));
  }

  open() {
    return { readBytes: File.readBytes, close() {} };
  }

  get exists() {
    return fileSizes.has(this.uri);
  }

  get size() {
    return fileSizes.get(this.uri) ?? 0;
  }

  get extension() {
    return this.name.slice(this.name.lastIndexOf('.'));
  }

  delete() {
    if (!fileSizes.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async move(destination: File) {
    const { size } = this;
    this.delete();
    this.uri = destination.uri;
    fileSizes.set(this.uri, size);
  }
}

export class Directory extends Entry {
  create() {}

  delete() {
    this.list().forEach((file) => file.delete());
  }

  list() {
    return [...fileSizes.keys()]
      .filter((uri) => uri.startsWith(this.uri))
      .map((uri) => new File(uri));
  }
}

export const Paths = {
  document: new Directory('file:///document'),
  cache: new Directory('file:///cache'),
  availableDiskSpace: 0,
};
