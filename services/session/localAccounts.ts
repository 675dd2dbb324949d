import { signedInSchema, type SignedIn, type User } from "@/protocol/auth";
import type { ServiceDevice } from "@/types/device";
import type { KeyValueStore } from "@/types/storage";

import { BookFile } from "../storage/bookFile";

const OWNER_KEY = /^account\/([^/]+)\/owner$/;

/** What a signed-out account left on this phone. */
export interface UnsentChanges {
  email: string;
  count: number;
}

function prefixOf(bookId: string): string {
  return `account/${bookId}/`;
}

function fileNameOf(bookId: string): string {
  return `book-${bookId}.db`;
}

/**
 * Where each account's data lives on this phone: a file and a set of keys of its own. A book's id
 * is the id of the account that it was made for.
 */
export class LocalAccounts {
  constructor(private readonly device: Pick<ServiceDevice, "databases" | "storage">) {}

  openFile(bookId: string): Promise<BookFile> {
    return BookFile.open(this.device.databases, fileNameOf(bookId));
  }

  storageOf(bookId: string): KeyValueStore {
    const { storage } = this.device;
    const prefix = prefixOf(bookId);
    return {
      get: (key) => storage.get(prefix + key),
      set: (key, value) => storage.set(prefix + key, value),
      remove: (key) => storage.remove(prefix + key),
    };
  }

  /**
   * Gives the id of the user's book. The same address under another id is an account that was
   * deleted, so its book goes too; but if the server lost that account, the user takes the book over.
   */
  async admit({ user, restoreGaps = [] }: SignedIn): Promise<string> {
    const books = (await this.books()).filter(({ owner }) => owner.email === user.email);
    const own = books.find(({ owner }) => owner.id === user.id);
    if (own) return own.id;

    let bookId = user.id;
    for (const { id, owner } of books) {
      const { createdAt } = owner;
      if (restoreGaps.some(({ from, to }) => from < createdAt && createdAt <= to)) bookId = id;
      else await this.removeBook(id);
    }
    await this.storageOf(bookId).set("owner", JSON.stringify(user));
    return bookId;
  }

  async remove(userId: string): Promise<void> {
    for (const { id, owner } of await this.books()) {
      if (owner.id === userId) await this.removeBook(id);
    }
  }

  /** Keeps the count for Sign-in, which opens no book. */
  async noteUnsent(userId: string, count: number): Promise<void> {
    for (const { id, owner } of await this.books()) {
      if (owner.id === userId) await this.storageOf(id).set("unsent", String(count));
    }
  }

  async findUnsent(preferredEmail?: string): Promise<UnsentChanges | undefined> {
    const found: UnsentChanges[] = [];
    for (const { id, owner } of await this.books()) {
      const count = Number(await this.storageOf(id).get("unsent"));
      if (count > 0) found.push({ email: owner.email, count });
    }
    return found.find(({ email }) => email === preferredEmail) ?? found[0];
  }

  private async books(): Promise<{ id: string; owner: User }[]> {
    const { storage } = this.device;
    const books = [];
    for (const key of await storage.keys()) {
      const id = OWNER_KEY.exec(key)?.[1];
      const owner = id && (await storage.get(key));
      if (id && owner)
        books.push({ id, owner: signedInSchema.shape.user.parse(JSON.parse(owner)) });
    }
    return books;
  }

  private async removeBook(bookId: string): Promise<void> {
    const { databases, storage } = this.device;
    await databases.remove(fileNameOf(bookId));
    for (const key of await storage.keys()) {
      if (key.startsWith(prefixOf(bookId)) && !OWNER_KEY.test(key)) await storage.remove(key);
    }
    // Last, so that a removal that is cut short can be found and finished.
    await this.storageOf(bookId).remove("owner");
  }
}
