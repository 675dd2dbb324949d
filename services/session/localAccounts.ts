import type { User } from "@/protocol/auth";
import type { ServiceDevice } from "@/types/device";
import type { KeyValueStore } from "@/types/storage";

import { BookFile } from "../storage/bookFile";

const EMAIL_KEY = /^account\/([^/]+)\/email$/;

function prefixOf(userId: string): string {
  return `account/${userId}/`;
}

function fileNameOf(userId: string): string {
  return `book-${userId}.db`;
}

/** Where each account's data lives on this phone: a file and a set of keys of its own. */
export class LocalAccounts {
  constructor(private readonly device: Pick<ServiceDevice, "databases" | "storage">) {}

  openFile(userId: string): Promise<BookFile> {
    return BookFile.open(this.device.databases, fileNameOf(userId));
  }

  storageOf(userId: string): KeyValueStore {
    const { storage } = this.device;
    const prefix = prefixOf(userId);
    return {
      get: (key) => storage.get(prefix + key),
      set: (key, value) => storage.set(prefix + key, value),
      remove: (key) => storage.remove(prefix + key),
    };
  }

  /** The same address under another id is an account that was deleted, so its book goes too. */
  async admit(user: User): Promise<void> {
    const { storage } = this.device;
    const own = this.storageOf(user.id);
    if (await own.get("email")) return;
    for (const key of await storage.keys()) {
      const id = EMAIL_KEY.exec(key)?.[1];
      if (id && id !== user.id && (await storage.get(key)) === user.email) await this.remove(id);
    }
    await own.set("email", user.email);
  }

  async remove(userId: string): Promise<void> {
    const { databases, storage } = this.device;
    await databases.remove(fileNameOf(userId));
    for (const key of await storage.keys()) {
      if (key.startsWith(prefixOf(userId)) && !EMAIL_KEY.test(key)) await storage.remove(key);
    }
    // Last, so that a removal that is cut short is found and finished by `admit`.
    await this.storageOf(userId).remove("email");
  }
}
