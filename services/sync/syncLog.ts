import type { KeyValueStore } from "@/types/storage";

import { StoredValue } from "../storage/storedValue";
import type { RecordVersion } from "./outbox";

// AsyncStorage takes only small values. Refusals past these are met again after a restart.
const MOST_FAILURES_SAVED = 200;

/** A change that the server refused. It stays on the phone, unsent. */
export interface FailedChange extends RecordVersion {
  message: string;
}

interface SavedLog {
  failed: FailedChange[];
  lastSyncedAt: number | null;
}

function keyOf({ type, id, stamp }: RecordVersion): string {
  return `${type} ${id} ${stamp}`;
}

/** What sync remembers between launches, beside the marks in the file. */
export class SyncLog {
  private readonly failures = new Map<string, FailedChange>();

  private constructor(private readonly saved: StoredValue<SavedLog>) {
    for (const failure of saved.value.failed) this.addFailure(failure, failure.message);
  }

  static async open(storage: KeyValueStore): Promise<SyncLog> {
    return new SyncLog(
      await StoredValue.load<SavedLog>(storage, "sync", { failed: [], lastSyncedAt: null }),
    );
  }

  get failed(): FailedChange[] {
    return [...this.failures.values()];
  }

  get lastSyncedAt(): number | null {
    return this.saved.value.lastSyncedAt;
  }

  hasFailed(version: RecordVersion): boolean {
    return this.failures.has(keyOf(version));
  }

  addFailure({ type, id, stamp }: RecordVersion, message: string): void {
    const failure = { type, id, stamp, message };
    this.failures.set(keyOf(failure), failure);
  }

  forgetFailures(versions: readonly RecordVersion[]): void {
    for (const version of versions) this.failures.delete(keyOf(version));
  }

  saveRound(startedAt: number): Promise<void> {
    return this.saved.update({
      failed: this.failed.slice(0, MOST_FAILURES_SAVED),
      lastSyncedAt: startedAt,
    });
  }
}
