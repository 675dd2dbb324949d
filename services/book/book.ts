import { createStore } from "zustand/vanilla";

import { BOOK_FULL_MESSAGE, LIMITS } from "@/protocol/limits";
import type { Person, PersonFields } from "@/protocol/person";
import type { SqlValue } from "@/types/storage";
import { combinePeople } from "@/utils/combine/combine";
import { UserError } from "@/utils/errors";
import type { DuplicatePair } from "@/utils/identity/duplicates";
import { fromPayload, toPayload } from "@/utils/people/payload";
import { mergeWithinLimits } from "@/utils/people/threeWayMerge";
import { isSame } from "@/utils/same";
import { inSlices, mapPaced, yieldToScreen } from "@/utils/slices";

import type { Edit, LocalRecord, Records, WriteOptions } from "../storage/records";
import { BookIndex, type BookEntry } from "./bookIndex";
import { filterBook, type BookFilter } from "./filter";

const FIRST_SCREENFUL = 30;
const PAGE_SIZE = 500;
const PEOPLE = "SELECT rowid AS position, id, payload FROM records";
const FIRST_PEOPLE = `${PEOPLE} WHERE sort_key IS NOT NULL ORDER BY sort_key LIMIT ${FIRST_SCREENFUL}`;
const PEOPLE_AFTER = `${PEOPLE} NOT INDEXED
  WHERE rowid > ? AND sort_key IS NOT NULL ORDER BY rowid LIMIT ${PAGE_SIZE}`;

interface PersonRow {
  position: number;
  id: string;
  payload: string;
}

interface BookState {
  /** Alphabetical. Until `loaded`, only the first screenful. */
  entries: readonly BookEntry[];
  loaded: boolean;
  tags: readonly string[];
  duplicates: readonly DuplicatePair[];
}

export interface PersonWrite extends Pick<Edit, "isCombine"> {
  id: string;
  /** Null deletes the person. */
  fields: PersonFields | null;
}

/** Null for a row that can't be read, which stays on the disk and must not stop the rest. */
function personIn(payload: string): PersonFields | null {
  try {
    return fromPayload(JSON.parse(payload)) ?? null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

export class Book {
  readonly store = createStore<BookState>(() => ({
    entries: [],
    loaded: false,
    tags: [],
    duplicates: [],
  }));
  private readonly index = new BookIndex();
  /** Payloads that were checked on their way to the disk, and hold nothing unknown. */
  private readonly checked = new WeakSet<object>();
  private loading: Promise<void> | undefined;

  private constructor(
    private readonly records: Records,
    private readonly newId: () => string,
  ) {}

  /** Returns with the first screenful, however large the book. */
  static async open(records: Records, newId: () => string): Promise<Book> {
    const book = new Book(records, newId);
    records.observe((event) =>
      event.cause === "written" || event.cause === "pulled" ? book.take(event.records) : undefined,
    );
    const loaded = (await book.read(FIRST_PEOPLE)).length < FIRST_SCREENFUL;
    book.publish(loaded);
    if (loaded) book.loading = Promise.resolve();
    return book;
  }

  /**
   * Look-ups see the whole book only after this. Writes wait for it by themselves. The first call
   * starts the reading, whose pages would hold up each query of a launch.
   */
  whenLoaded(): Promise<void> {
    return (this.loading ??= this.readAll());
  }

  get(id: string): Person | undefined {
    return this.index.get(id);
  }

  withCardOwner(ownerId: string): Person | undefined {
    return this.index.withCardOwner(ownerId)[0];
  }

  withCardToken(token: string): Person | undefined {
    const [person] = this.index.byCardToken.get(token);
    return person;
  }

  /** Everyone who has a key from `identityKeysOf`. */
  withContactKey(key: string): ReadonlySet<Person> {
    return this.index.withContactKey(key);
  }

  /** A set of people for each day of the year on which anyone was born. */
  birthdayGroups(): ReadonlySet<Person>[] {
    return this.index.birthdayGroups();
  }

  search(filter: BookFilter): readonly BookEntry[] {
    return filterBook(this.store.getState().entries, this.index, filter);
  }

  async add(fields: PersonFields): Promise<string> {
    const id = this.newId();
    await this.write(() => [{ id, fields }]);
    return id;
  }

  /**
   * Saves what changed from `base` to `edited`, together with whatever a sync brought meanwhile.
   * It brings back a person who was deleted meanwhile.
   */
  edit(base: Person, edited: PersonFields): Promise<void> {
    return this.write(() => this.planEdit(base, edited));
  }

  /** Makes two entries into one. `edited` is their `combinePeople`, with the user's changes. */
  combine(kept: Person, other: Person, edited: PersonFields): Promise<void> {
    return this.write(() => {
      // The second entry goes with this write, so what a sync has since brought it comes along.
      const { merged, overflow } = mergeWithinLimits(kept.id, {
        base: combinePeople(kept, other),
        earlier: combinePeople(kept, this.get(other.id) ?? other),
        later: edited,
      });
      const writes = this.planEdit(kept, merged);
      // Without room for what the sync brought, the second entry stays.
      if (!overflow) writes.push({ id: other.id, fields: null });
      return writes.map((write) => ({ ...write, isCombine: true }));
    });
  }

  remove(ids: readonly string[]): Promise<void> {
    return this.write(() => ids.map((id) => ({ id, fields: null })));
  }

  /**
   * Saves all of the planned people or none. Nothing else changes the book between `plan` and the
   * write. People who would not change are left alone, so that there is nothing to sync.
   */
  async write(
    plan: () => PersonWrite[] | Promise<PersonWrite[]>,
    options?: WriteOptions,
  ): Promise<void> {
    await this.whenLoaded();
    await this.records.write(async () => this.checkWrites(await plan()), options);
  }

  private planEdit(base: Person, edited: PersonFields): PersonWrite[] {
    const { id } = base;
    const versions = { base, earlier: this.get(id) ?? base, later: edited };
    const { merged, overflow } = mergeWithinLimits(id, versions);
    return [{ id, fields: merged }, ...(overflow ? [{ id: this.newId(), fields: overflow }] : [])];
  }

  private async checkWrites(writes: PersonWrite[]): Promise<Edit[]> {
    const changed: Edit[] = [];
    let growth = 0;
    await inSlices(writes, (slice) => {
      for (const { id, fields, isCombine } of slice) {
        const held = this.get(id);
        // A plan that builds its person afresh doesn't know of the parts that were set aside.
        const unknownParts = fields?.unknownParts ?? held?.unknownParts;
        const payload = fields && toPayload(unknownParts ? { ...fields, unknownParts } : fields);
        if (payload && !unknownParts) this.checked.add(payload);
        const isUnchanged = held ? isSame(held, { ...this.fieldsOf(payload), id }) : !payload;
        // Another phone may be combining the other way round, and its tombstone must meet an edit.
        if (isUnchanged && !isCombine) continue;
        growth += (payload ? 1 : 0) - (held ? 1 : 0);
        changed.push({ type: "person", id, payload, isCombine });
      }
    });
    if (growth > 0 && this.index.size + growth > LIMITS.people) {
      throw new UserError(BOOK_FULL_MESSAGE);
    }
    return changed;
  }

  private fieldsOf(payload: unknown): PersonFields | null {
    if (payload && this.checked.has(payload)) return payload as PersonFields;
    return fromPayload(payload) ?? null;
  }

  private async take(records: LocalRecord[]): Promise<void> {
    const people = records.filter(({ type }) => type === "person");
    await mapPaced(people, ({ id, payload }) => this.index.put(id, this.fieldsOf(payload)));
    if (people.length > 0 && this.store.getState().loaded) this.publish(true);
  }

  private read(statement: string, parameters?: SqlValue[]): Promise<PersonRow[]> {
    return this.records.file.use(async (sql) => {
      const rows = await sql.query<PersonRow>(statement, parameters);
      for (const { id, payload } of rows) {
        if (!this.get(id)) this.index.put(id, personIn(payload));
      }
      return rows;
    });
  }

  private async readAll(): Promise<void> {
    let rows: PersonRow[] = [];
    do {
      await yieldToScreen();
      rows = await this.read(PEOPLE_AFTER, [rows.at(-1)?.position ?? 0]);
    } while (rows.length === PAGE_SIZE);
    this.publish(true);
  }

  private publish(loaded: boolean): void {
    const { index, store } = this;
    const { tags, duplicates } = store.getState();
    // Keeping an unchanged list's identity spares its readers a redraw.
    const settled = <T>(held: T, fresh: T): T => (isSame(held, fresh) ? held : fresh);
    store.setState({
      loaded,
      entries: index.inOrder(),
      tags: settled(tags, index.tags()),
      duplicates: settled(duplicates, index.duplicates()),
    });
  }
}
