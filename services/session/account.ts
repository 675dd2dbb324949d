import type { User } from "@/protocol/auth";
import type { ServiceDevice } from "@/types/device";

import type { Api } from "../api/api";
import { Book } from "../book/book";
import { Codes } from "../card/codes";
import { OwnCard } from "../card/ownCard";
import { Exchange } from "../exchange/exchange";
import { SwapInbox } from "../exchange/swapInbox";
import { Reminders } from "../reminders/reminders";
import { Records } from "../storage/records";
import { forgetExpiredImport } from "../storage/undoableImport";
import { Cursor } from "../sync/cursor";
import { HeldChanges } from "../sync/heldChanges";
import { openLastSynced } from "../sync/lastSynced";
import { Outbox } from "../sync/outbox";
import { takeUpFile } from "../sync/startOver";
import { Sync } from "../sync/sync";
import { LocalAccounts } from "./localAccounts";
import { installationIdOf, type SavedSession } from "./savedSession";

/** One signed-in user's services. Nothing in it is shared with another account. */
export interface Account {
  user: User;
  installationId: string;
  api: Api;
  records: Records;
  book: Book;
  card: OwnCard;
  codes: Codes;
  exchange: Exchange;
  inbox: SwapInbox;
  reminders: Reminders;
  sync: Sync;
  held: HeldChanges;
  /** How many changes, scans and waiting cards exist only on this phone. */
  countUnsent(): Promise<number>;
  /** Whether removing the book from this phone would lose nothing. */
  isAllOnServer(): Promise<boolean>;
  close(): Promise<void>;
}

/** Needs no connection. */
export async function openAccount(
  device: ServiceDevice,
  session: SavedSession,
  api: Api,
): Promise<Account> {
  const { user } = session;
  const accounts = new LocalAccounts(device);
  const bookId = await accounts.admit(session);
  const storage = accounts.storageOf(bookId);
  const installationId = await installationIdOf(device);
  const file = await accounts.openFile(bookId);
  try {
    const records = await Records.open(file, device);
    await forgetExpiredImport(records);
    const cursor = await Cursor.open(records);
    const outbox = new Outbox(records);
    await takeUpFile(records, cursor, session);
    const lastSynced = await openLastSynced(file, storage);
    const card = await OwnCard.open(records);
    const codes = await Codes.open({ api, records, card });
    const book = await Book.open(records, device.newId);
    const parts = { device, userId: user.id, api, records, book, card, codes, newId: device.newId };
    const inbox = await SwapInbox.open(parts);
    const exchangeParts = { ...parts, inbox };
    const exchange = await Exchange.open(exchangeParts, storage);
    const reminders = await Reminders.open({ book, records, storage, device });
    const held = await HeldChanges.open(records, exchange);
    const sync = await Sync.start({ ...exchangeParts, cursor, outbox, exchange, held, lastSynced });
    const countUnsent = async (): Promise<number> =>
      exchange.countUnsent() + codes.pendingCount + (await outbox.counts()).unsent;
    return {
      user,
      installationId,
      api,
      records,
      book,
      card,
      codes,
      exchange,
      inbox,
      reminders,
      sync,
      held,
      countUnsent,
      async isAllOnServer() {
        const { unconfirmed } = await outbox.counts();
        return (await countUnsent()) + exchange.countFailedScansWithText() + unconfirmed === 0;
      },
      async close() {
        await sync.stop();
        await reminders.close();
        await file.close();
      },
    };
  } catch (error) {
    await file.close();
    throw error;
  }
}
