import type { Check } from "./check";

const VALUE = /val\d+x|\+1415555\d{4}/g;

/** Each value that a user types is unlike any other, so that it can be found wherever it ends up. */
export const textValue = (serial: number) => `val${serial}x`;
export const phoneValue = (serial: number) => `+1415555${1000 + serial}`;

export function valuesIn(anything: unknown): string[] {
  return JSON.stringify(anything ?? null).match(VALUE) ?? [];
}

/**
 * What one user has saved, removed and deleted, on any of their phones. It knows nothing of
 * versions or merges, and shares no code with the app.
 */
export class Ledger {
  private readonly saved = new Map<string, { at: number; phone: number }>();
  /** Changed or removed by someone who had seen them. */
  private readonly released = new Set<string>();
  /** The entries that each value has been in, on any phone. */
  private readonly homes = new Map<string, Set<string>>();
  private readonly deletedAt = new Map<string, number>();
  private readonly reachedServer = new Set<string>();
  /** Entries that an older copy may rightly come back into: deleted, combined or split ones. */
  private readonly unsettled = new Set<string>();
  private readonly removedItems = new Map<string, number>();

  /** The last time that the user changed each entry, and the deletions known to be saved. */
  private readonly touchedAt = new Map<string, number>();
  private deletions: { id: string; at: number; phone: number }[] = [];

  touch(id: string, at: number) {
    this.touchedAt.set(id, Math.max(at, this.touchedAt.get(id) ?? 0));
  }

  confirmDeletion(id: string, phone: number, at: number) {
    this.deletions.push({ id, phone, at });
  }

  save(value: string, phone: number, at: number) {
    this.saved.set(value, { at, phone });
  }

  /** Call it before the save, which may commit although the app dies. It gives a way to take it back. */
  release(values: string[]) {
    const fresh = values.filter((value) => !this.released.has(value));
    for (const value of fresh) this.released.add(value);
    return () => fresh.forEach((value) => this.released.delete(value));
  }

  removeItem(value: string, phone: number) {
    this.removedItems.set(value, phone);
  }

  delete(id: string, at: number) {
    this.deletedAt.set(id, Math.max(at, this.deletedAt.get(id) ?? 0));
    this.unsettle(id);
  }

  unsettle(id: string) {
    this.unsettled.add(id);
  }

  /** The user chose to discard what this phone had not sent. */
  discard(phone: number) {
    this.deletions = this.deletions.filter((deletion) => deletion.phone !== phone);
    for (const [value, save] of this.saved) {
      if (save.phone === phone && !this.reachedServer.has(value)) this.saved.delete(value);
    }
    for (const [value, by] of this.removedItems) if (by === phone) this.removedItems.delete(value);
  }

  sawEntry(id: string, payload: any) {
    if (payload?.resemblesId) for (const each of [id, payload.resemblesId]) this.unsettle(each);
    for (const value of valuesIn(payload)) {
      this.homes.set(value, (this.homes.get(value) ?? new Set<string>()).add(id));
    }
  }

  sawOnServer(people: unknown) {
    for (const value of valuesIn(people)) this.reachedServer.add(value);
  }

  /** `failedScans` are still shown in Book, with their lines. */
  judge(people: Record<string, { notes: string }>, failedScans: unknown, check: Check) {
    for (const { id, at } of this.deletions) {
      check(
        !people[id] || (this.touchedAt.get(id) ?? 0) >= at,
        "A person who was deleted after their last edit is gone",
        id,
      );
    }
    const book = Object.values(people);
    const present = new Set(valuesIn([book, failedScans]));
    const homesOf = (value: string) => [...(this.homes.get(value) ?? [])];
    for (const [value, { at }] of this.saved) {
      const wasDeletedLater = homesOf(value).some((id) => (this.deletedAt.get(id) ?? -1) >= at);
      check(
        present.has(value) || this.released.has(value) || wasDeletedLater,
        "Each saved value is still in the book, unless someone who had seen it changed or removed it, or a later deletion took the person",
        { value, book },
      );
    }
    for (const value of this.removedItems.keys()) {
      const mayReturn = homesOf(value).some((id) => this.unsettled.has(id));
      check(mayReturn || !present.has(value), "What was removed stays removed", { value, book });
    }
    for (const { notes } of book) {
      const lines = notes.split("\n");
      check(new Set(lines).size === lines.length, "No line is added twice", notes);
    }
  }
}
