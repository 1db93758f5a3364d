import * as fs from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { phone } from './device';

// Over a real temporary folder. On Android a picked folder gets content:// URIs that hide the names of
// its files, as a drive's provider does, and what the package's Kotlin refuses for those is refused here.
const CONTENT = 'content://drive.test/tree/';

export const toContentUri = (path: string) => CONTENT + Buffer.from(path).toString('hex');
const toPath = (uri: string) =>
  uri.startsWith(CONTENT) ? Buffer.from(uri.slice(CONTENT.length), 'hex').toString() : fileURLToPath(uri);

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w', Append: 'wa', Truncate: 'wt' };

type Part = string | Entry;
type CreateOptions = { intermediates?: boolean; overwrite?: boolean; idempotent?: boolean };

class Entry {
  uri: string;

  constructor(...parts: Part[]) {
    const [first, ...rest] = parts.map((part) => (typeof part === 'string' ? part : part.uri));
    this.uri = rest.length === 0 ? first : pathToFileURL(join(fileURLToPath(first), ...rest)).href;
  }

  protected get path() {
    return toPath(this.uri);
  }
  protected get stat() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  protected refuseContentUri(action: string) {
    if (this.uri.startsWith(CONTENT)) throw new Error(`${action} does not work with SAF content:// uris`);
  }
  get name() {
    return basename(decodeURIComponent(new URL(this.uri).pathname));
  }
  get parentDirectory() {
    return new Directory(pathToFileURL(dirname(this.path)).href);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  moveSync(destination: Entry, { overwrite = false } = {}) {
    const path = destination instanceof Directory ? join(destination.path, this.name) : destination.path;
    if (!overwrite && fs.existsSync(path)) throw new Error('Destination already exists');
    fs.renameSync(this.path, path);
    this.uri = pathToFileURL(path).href;
  }
  async copy(destination: Entry) {
    if (fs.existsSync(destination.path)) throw new Error('Destination already exists');
    await Promise.resolve();
    fs.copyFileSync(this.path, destination.path);
    if (phone.diskFull) throw new Error('No space left on device');
  }
  async move(destination: Entry, options = {}) {
    this.moveSync(destination, options);
  }
  rename(name: string) {
    this.refuseContentUri('rename');
    this.moveSync(new File(this.parentDirectory, name));
  }
}

function writeOrRunOutOfSpace(descriptor: number, bytes: Uint8Array, position: number | null) {
  fs.writeSync(descriptor, bytes, 0, phone.diskFull ? bytes.length >> 1 : bytes.length, position);
  if (phone.diskFull) throw new Error('No space left on device');
}

class FileHandle {
  offset = 0;
  descriptor: number;

  constructor(descriptor: number) {
    this.descriptor = descriptor;
  }
  get size() {
    return fs.fstatSync(this.descriptor).size;
  }
  readBytes(length: number) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - this.offset)));
    this.offset += fs.readSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    return bytes;
  }
  writeBytes(bytes: Uint8Array) {
    writeOrRunOutOfSpace(this.descriptor, bytes, this.offset);
    this.offset += bytes.length;
  }
  close() {
    fs.closeSync(this.descriptor);
  }
}

export class File extends Entry {
  get exists() {
    return this.stat?.isFile() ?? false;
  }
  get size() {
    return this.stat?.size ?? 0;
  }
  get extension() {
    return extname(this.name);
  }
  create({ intermediates, overwrite }: CreateOptions = {}) {
    this.refuseContentUri('File.create');
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content: string | Uint8Array, { append = false } = {}) {
    if (!this.exists) this.create();
    const keepsTail = this.uri.startsWith(CONTENT);
    const descriptor = fs.openSync(this.path, append ? 'a' : keepsTail ? 'r+' : 'w');
    try {
      writeOrRunOutOfSpace(descriptor, Buffer.from(content), null);
    } finally {
      fs.closeSync(descriptor);
    }
  }
  open(mode = this.uri.startsWith(CONTENT) ? FileMode.ReadOnly : FileMode.ReadWrite) {
    const handle = new FileHandle(fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+'));
    if (mode === FileMode.Truncate) fs.ftruncateSync(handle.descriptor);
    if (mode === FileMode.Append) handle.offset = handle.size;
    return handle;
  }
  textSync() {
    return fs.readFileSync(this.path, 'utf8');
  }
  bytesSync() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return this.textSync();
  }
  async bytes() {
    return this.bytesSync();
  }
  async arrayBuffer() {
    return this.bytesSync().buffer;
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    const path = phone.nextPickedFolder;
    const onAndroid = process.env.EXPO_OS === 'android';
    if (path) return new Directory(onAndroid ? toContentUri(path) : pathToFileURL(path).href);
    const code = onAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED';
    throw Object.assign(new Error('The file picker was cancelled by the user'), { code });
  }

  private childUri(name: string) {
    const path = join(this.path, name);
    return this.uri.startsWith(CONTENT) ? toContentUri(path) : pathToFileURL(path).href;
  }
  get exists() {
    return this.stat?.isDirectory() ?? false;
  }
  create({ intermediates, overwrite, idempotent }: CreateOptions = {}) {
    this.refuseContentUri('Directory.create');
    if (this.exists && idempotent) return;
    if (this.exists && !overwrite) throw new Error('Unable to create the directory: it already exists');
    if (this.exists) this.delete();
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  createFile(name: string, _mimeType: string | null) {
    fs.writeFileSync(join(this.path, name), '', { flag: 'wx' });
    return new File(this.childUri(name));
  }
  list() {
    // A provider that is gone lists nothing, and does not throw.
    if (this.uri.startsWith(CONTENT) && !this.exists) return [];
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this.childUri(entry.name)));
  }
  info() {
    return { exists: this.exists, uri: this.uri, ...(this.exists && { files: fs.readdirSync(this.path) }) };
  }
}

const appFolder = (name: string) => new Directory(`${pathToFileURL(join(phone.root(), name)).href}/`);

export const Paths = {
  get availableDiskSpace() {
    return phone.diskFull ? 0 : 1e10;
  },
  get cache() {
    return appFolder('cache');
  },
  get document() {
    return appFolder('documents');
  },
};

/** Not the package's: every file in the app's own folders. */
export const filesOnPhone = () =>
  fs
    .readdirSync(phone.root(), { recursive: true, encoding: 'utf8' })
    .filter((path) => fs.statSync(join(phone.root(), path)).isFile());
