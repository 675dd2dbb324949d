import { userSchema, type SignedIn, type User } from "@/protocol/auth";
import type { ServiceDevice } from "@/types/device";
import type { KeyValueStore } from "@/types/storage";
import { logError } from "@/utils/logError";

import { countUnansweredCodeTasks } from "../card/knownCodes";
import { waitingIn } from "../exchange/exchangeState";
import { ExchangeTable } from "../exchange/exchangeTable";
import { migrateQueues } from "../exchange/migrateQueues";
import { BookFile } from "../storage/bookFile";

const OWNER = "owner";
const OWNER_KEY = /^account\/([^/]+)\/owner$/;
const FILE_NAME = /^book-(.+)\.db$/;

/** What a signed-out account left on this phone. */
export interface UnsentChanges {
  email: string;
  count: number;
}

interface LocalBook {
  id: string;
  /** Unknown for a restored file that won't open, or that 1.0.0 saved. */
  owner: User | undefined;
  /** False after a removal that was cut short. */
  hasFile: boolean;
}

function prefixOf(bookId: string): string {
  return `account/${bookId}/`;
}

function fileNameOf(bookId: string): string {
  return `book-${bookId}.db`;
}

function bookIdsIn(names: readonly string[], pattern: RegExp): string[] {
  return names.flatMap((name) => pattern.exec(name)?.[1] ?? []);
}

async function readOwner(store: Pick<KeyValueStore, "get">): Promise<User | undefined> {
  const saved = await store.get(OWNER);
  return saved ? userSchema.parse(JSON.parse(saved)) : undefined;
}

/**
 * Where each account's book lives on this phone. A book's id is the id of the account that it was
 * made for. Its owner is noted twice: in the file, which is all that an iOS backup brings back,
 * and under a key, which can be read even if the file won't open.
 */
export class LocalAccounts {
  constructor(private readonly device: Pick<ServiceDevice, "databases" | "log" | "storage">) {}

  async openFile(bookId: string): Promise<BookFile> {
    const file = await BookFile.open(this.device.databases, fileNameOf(bookId));
    await this.tryTo("note a book's owner", async () => {
      const owner = await this.storageOf(bookId).get(OWNER);
      if (owner && owner !== (await file.get(OWNER))) await file.set(OWNER, owner);
    });
    return file;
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
    const books = await this.books();
    const own = books.find(({ owner }) => owner?.id === user.id);
    if (own) return own.id;

    let bookId = user.id;
    for (const { id, owner } of books) {
      if (owner?.email !== user.email) continue;
      const { createdAt } = owner;
      if (restoreGaps.some(({ from, to }) => from < createdAt && createdAt <= to)) bookId = id;
      else await this.removeBook(id);
    }
    await this.storageOf(bookId).set(OWNER, JSON.stringify(user));
    return bookId;
  }

  async remove(userId: string): Promise<void> {
    for (const { id, owner } of await this.books()) {
      if (owner?.id === userId) await this.removeBook(id);
    }
  }

  /** For Sign-in, when no book is open. */
  async findUnsent(preferredEmail?: string): Promise<UnsentChanges | undefined> {
    const found: UnsentChanges[] = [];
    for (const { id, owner, hasFile } of await this.books()) {
      if (!owner || !hasFile) continue;
      const count = await this.readFile(id, (file) => this.countUnsent(id, file));
      if (count) found.push({ email: owner.email, count });
    }
    return found.find(({ email }) => email === preferredEmail) ?? found[0];
  }

  private async countUnsent(bookId: string, file: BookFile): Promise<number> {
    const exchange = await ExchangeTable.open(file);
    await migrateQueues(this.storageOf(bookId), exchange, this.device.log);
    const [outbox] = await file.use((sql) =>
      sql.query<{ count: number }>("SELECT count(*) AS count FROM outbox"),
    );
    const codeTasks = await file.use(countUnansweredCodeTasks);
    return (outbox?.count ?? 0) + codeTasks + waitingIn(exchange.state).length;
  }

  private async books(): Promise<LocalBook[]> {
    const { databases, storage } = this.device;
    const names = await this.tryTo("list the books", () => databases.list());
    const withFile = bookIdsIn(names ?? [], FILE_NAME);
    const books = [];
    for (const id of new Set([...bookIdsIn(await storage.keys(), OWNER_KEY), ...withFile])) {
      const owner = (await readOwner(this.storageOf(id))) ?? (await this.recoverOwner(id));
      books.push({ id, owner, hasFile: withFile.includes(id) });
    }
    return books;
  }

  /** Gives a restored file its key back. */
  private async recoverOwner(bookId: string): Promise<User | undefined> {
    const owner = await this.readFile(bookId, readOwner);
    if (owner) await this.storageOf(bookId).set(OWNER, JSON.stringify(owner));
    return owner;
  }

  /** A file that won't open gives undefined, so that it keeps nobody from another book. */
  private readFile<T>(
    bookId: string,
    read: (file: BookFile) => Promise<T>,
  ): Promise<T | undefined> {
    return this.tryTo("read a closed book", async () => {
      const file = await this.openFile(bookId);
      return read(file).finally(() => file.close());
    });
  }

  private async removeBook(bookId: string): Promise<void> {
    const { databases, storage } = this.device;
    await databases.remove(fileNameOf(bookId));
    for (const key of await storage.keys()) {
      if (key.startsWith(prefixOf(bookId)) && !OWNER_KEY.test(key)) await storage.remove(key);
    }
    // Last, so that a removal that is cut short can be found and finished.
    await this.storageOf(bookId).remove(OWNER);
  }

  /** A failure is logged, and gives undefined. */
  private async tryTo<T>(task: string, work: () => Promise<T>): Promise<T | undefined> {
    try {
      return await work();
    } catch (error) {
      logError(this.device.log, task, error);
      return undefined;
    }
  }
}
