import { createHash } from 'node:crypto';

/** A stand-in for expo-file-system that keeps the native module's refusals. Files are listed by URI. */
export const mockFiles = new Map<string, Buffer>();
export const mockDirectories = new Set<string>();

export function resetFileSystem() {
  mockFiles.clear();
  mockDirectories.clear();
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
  }

  get name() {
    return this.uri.slice(this.parentDirectory.uri.length + 1);
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri.replace(/\/[^/]*$/, ''));
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn<Promise<Directory>, []>();

  get exists() {
    return mockDirectories.has(this.uri);
  }

  create() {
    mockDirectories.add(this.uri);
  }

  createFile(name: string) {
    const file = new File(this, name);
    file.create();
    return file;
  }

  list() {
    return [...mockFiles.keys()].map((uri) => new File(uri)).filter((file) => file.parentDirectory.uri === this.uri);
  }
}

export class File extends Entry {
  private get content() {
    const content = mockFiles.get(this.uri);
    if (!content) throw new Error(`Expected a file at ${this.uri}, found none`);
    return content;
  }

  get exists() {
    return mockFiles.has(this.uri);
  }

  get size() {
    return this.content.length;
  }

  get md5() {
    return this.exists ? createHash('md5').update(this.content).digest('hex') : null;
  }

  async bytes() {
    return Uint8Array.from(this.content);
  }

  async base64() {
    return this.content.toString('base64');
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`Expected no file at ${this.uri}, found one`);
    this.write(new Uint8Array());
  }

  write(content: string | Uint8Array, options: { encoding?: 'base64' } = {}) {
    if (!this.parentDirectory.exists) throw new Error(`Expected the parent directory of ${this.uri}, found none`);
    mockFiles.set(
      this.uri,
      typeof content === 'string' ? Buffer.from(content, options.encoding) : Buffer.from(content),
    );
  }

  delete() {
    if (!mockFiles.delete(this.uri)) throw new Error(`Expected a file to delete at ${this.uri}, found none`);
  }

  async copy(destination: File | Directory, options?: { overwrite: boolean }) {
    const target = destination instanceof File ? destination : new File(destination, this.name);
    target.create(options);
    target.write(this.content);
  }

  async move(destination: File, options?: { overwrite: boolean }) {
    await this.copy(destination, options);
    this.delete();
  }

  open() {
    const { content } = this;
    let offset = 0;
    return {
      readBytes: (length: number) => Uint8Array.from(content.subarray(offset, (offset += length))),
      writeBytes: (bytes: Uint8Array) => this.write(Buffer.concat([this.content, bytes])),
      close: jest.fn(),
    };
  }
}

export const Paths = { cache: new Directory('file:///cache'), document: new Directory('file:///documents') };
