// The phone's files as real ones under `phone.root`, which stands for both the app's folder and the user's.
import * as fs from 'node:fs';
import { join } from 'node:path';

export const pathOf = (phone, uri) =>
  join(phone.root, decodeURIComponent(uri.replace(/^\w+:\/\/(\/private)?/, '')));

function openDescriptor(phone, uri) {
  const descriptor = fs.openSync(pathOf(phone, uri), 'r');
  const { descriptors } = phone;
  phone.opened.push(uri);
  descriptors.add(descriptor);

  return {
    size: fs.fstatSync(descriptor).size,
    async read(offset, length) {
      await phone.delays.read;
      if (!descriptors.has(descriptor)) {
        throw new Error('The file is closed.');
      }
      const bytes = new Uint8Array(length);
      return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, offset));
    },
    close() {
      if (descriptors.delete(descriptor)) {
        fs.closeSync(descriptor);
      }
    },
  };
}

/** expo-file-system. A synchronous call on a provider's file fails, since it would freeze a phone. */
export function fileSystem(phone) {
  class Item {
    constructor(...parts) {
      this.uri = parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
    }
    get name() {
      return decodeURIComponent(this.uri.split('/').pop());
    }
    get path() {
      if (!this.uri.startsWith('file://')) {
        throw new Error(`The JavaScript thread would wait for ${this.uri}.`);
      }
      return pathOf(phone, this.uri);
    }
    get exists() {
      return fs.existsSync(this.path);
    }
    delete = () => fs.rmSync(this.path, { recursive: true });
  }

  class Directory extends Item {
    create = () => fs.mkdirSync(this.path, { recursive: true });
    list = () =>
      fs
        .readdirSync(this.path, { withFileTypes: true })
        .map((entry) => new (entry.isDirectory() ? Directory : File)(this, encodeURIComponent(entry.name)));
  }

  class File extends Item {
    create = () => fs.writeFileSync(this.path, '', { flag: 'wx' });
    write = async (content) => fs.writeFileSync(this.path, content);
    moveSync = (to) => fs.renameSync(this.path, to.path);
    async copy(to) {
      await phone.delays.copy;
      fs.copyFileSync(pathOf(phone, this.uri), to.path);
    }
    open() {
      fs.accessSync(this.path);
      const { size, read, close } = openDescriptor(phone, this.uri);
      return {
        size,
        offset: 0,
        async readBytes(length) {
          const bytes = await read(this.offset, length);
          this.offset += bytes.length;
          return bytes;
        },
        close,
      };
    }
  }

  const Paths = { cache: new Directory('file:///cache/'), document: new Directory('file:///Documents/') };
  return { Directory, File, FileMode: { ReadOnly: 'r' }, Paths };
}

/** modules/provided-files, with Android's content providers behind it. */
export function contentProviders(phone) {
  const files = new Map();

  /** Waits for the provider, unless the file is closed first. */
  const waitFor = (file, step) =>
    new Promise((resolve, reject) => {
      file.cancel = () => reject(new Error('Cancelled.'));
      Promise.resolve(phone.delays[step]).then(resolve);
    });

  return {
    async nameOf(uri) {
      await phone.delays.name;
      return phone.displayNames.get(uri) ?? null;
    },
    async open(id, uri) {
      const file = { uri };
      files.set(id, file);
      await waitFor(file, 'open');
      file.descriptor = openDescriptor(phone, uri);
      return phone.unseekable.has(uri) ? null : file.descriptor.size;
    },
    async read(id, offset, length) {
      const { uri, descriptor } = files.get(id);
      if (phone.unseekable.has(uri)) {
        throw new Error('Illegal seek');
      }
      return descriptor.read(offset, length);
    },
    async copy(id, targetUri) {
      const file = files.get(id);
      const bytes = fs.readFileSync(pathOf(phone, file.uri));
      fs.writeFileSync(pathOf(phone, targetUri), bytes.subarray(0, bytes.length / 2));
      await waitFor(file, 'copy');
      fs.writeFileSync(pathOf(phone, targetUri), bytes);
    },
    async close(id) {
      files.get(id)?.cancel();
      files.get(id)?.descriptor?.close();
      files.delete(id);
    },
  };
}
