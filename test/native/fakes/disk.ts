import fs from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import type { Os } from "./permission";

const FOLDERS = {
  ios: { documents: "Documents", cache: "Library/Caches", temporary: "tmp" },
  android: { documents: "files", cache: "cache" },
};

const uriOf = (path: string) => `file://${encodeURI(path)}`;
const pathOf = (uri: string) => decodeURI(uri.replace("file://", ""));

class Entry {
  constructor(readonly uri: string) {}

  get exists() {
    return fs.existsSync(pathOf(this.uri));
  }

  validatePath() {
    if (!this.uri.startsWith("file:///")) throw new Error(`URI is not absolute: ${this.uri}`);
  }

  delete() {
    fs.rmSync(pathOf(this.uri), { recursive: true });
  }
}

class FileSystemDirectory extends Entry {
  create({ idempotent = false } = {}) {
    if (!idempotent || !this.exists) fs.mkdirSync(pathOf(this.uri));
  }

  listAsRecords() {
    return fs.readdirSync(pathOf(this.uri), { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(join(pathOf(this.uri), entry.name)),
    }));
  }
}

class FileSystemFile extends Entry {
  write(content: string, { encoding = "utf8" } = {}) {
    fs.writeFileSync(pathOf(this.uri), content, encoding as BufferEncoding);
  }

  open(mode: string) {
    const descriptor = fs.openSync(pathOf(this.uri), mode);
    return {
      offset: 0,
      size: fs.fstatSync(descriptor).size,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

/** The app's sandbox as a real folder, and the native half of expo-file-system 57 over it. */
export function createDisk(os: Os) {
  const home = fs.mkdtempSync(join(tmpdir(), "evermet-sandbox-"));
  for (const folder of Object.values(FOLDERS[os])) {
    fs.mkdirSync(join(home, folder), { recursive: true });
  }
  const documents = join(home, FOLDERS[os].documents);
  const cache = join(home, FOLDERS[os].cache);

  return {
    home,
    documents,
    cache,
    /** Every file in the sandbox. */
    files: () =>
      fs
        .readdirSync(home, { recursive: true, encoding: "utf8" })
        .filter((name) => fs.statSync(join(home, name)).isFile()),
    read: (uri: string) => fs.readFileSync(pathOf(uri)),
    /** Gives the file's URI. */
    write(path: string, content: string | Uint8Array) {
      fs.mkdirSync(dirname(path), { recursive: true });
      fs.writeFileSync(path, content);
      return uriOf(path);
    },
    erase: () => fs.rmSync(home, { recursive: true }),
    modules: {
      FileSystem: {
        documentDirectory: `${uriOf(documents)}/`,
        cacheDirectory: `${uriOf(cache)}/`,
        FileSystemDirectory,
        FileSystemFile,
      },
    },
  };
}

export type Disk = ReturnType<typeof createDisk>;
