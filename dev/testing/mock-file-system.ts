/** An in-memory replacement for the part of expo-file-system that the device adapters call. */

const files = new Map<string, string>();
const directories = new Set<string>();

export const mockFileSystem = {
  /** File content by URI. */
  files,
  reset() {
    files.clear();
    directories.clear();
  },
};

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

export class File extends Entry {
  static pickFileAsync = jest.fn();

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri)?.length;
  }

  async bytes() {
    return Buffer.from(files.get(this.uri)!);
  }

  write(text: string) {
    files.set(this.uri, text);
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error(`File ${this.uri} does not exist`);
  }

  rename(newName: string) {
    const newUri = this.uri.slice(0, -this.name.length) + newName;
    if (files.has(newUri)) throw new Error(`File ${newUri} already exists`);
    files.set(newUri, files.get(this.uri)!);
    this.delete();
    this.uri = newUri;
  }
}

export class Directory extends Entry {
  get exists() {
    return directories.has(this.uri) || [...files.keys()].some((uri) => uri.startsWith(`${this.uri}/`));
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory ${this.uri} already exists`);
    directories.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`Directory ${this.uri} does not exist`);
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    directories.delete(this.uri);
  }
}
