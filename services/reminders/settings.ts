import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { reminderSettingsSchema, type ReminderSettings } from "@/protocol/reminders";
import type { Database, KeyValueStore } from "@/types/storage";
import { isSame } from "@/utils/same";

import { readRecords } from "../storage/readRecords";
import type { Records } from "../storage/records";

const DEFAULTS: ReminderSettings = { enabled: false, leadDays: [0], time: "09:00" };
/** Where 1.0.0 kept them, outside the book's file. */
const STORAGE_KEY = "reminders";

const payloadSchema = z.object({ value: z.unknown() });
const someSettingsSchema = reminderSettingsSchema.partial();

/** A setting that only a later release can read has its default here. */
async function readSettings(sql: Database): Promise<ReminderSettings> {
  const settings = { ...DEFAULTS };
  for (const { id, payload } of await readRecords(sql, ["reminders"])) {
    const saved = payloadSchema.safeParse(payload).data;
    if (saved) Object.assign(settings, someSettingsSchema.safeParse({ [id]: saved.value }).data);
  }
  return settings;
}

/** The account's reminder settings, which follow it to each phone. */
export class SyncedReminderSettings {
  private constructor(
    private readonly records: Records,
    readonly store: StoreApi<ReminderSettings>,
  ) {}

  static async open(records: Records, storage: KeyValueStore): Promise<SyncedReminderSettings> {
    const initial = await records.file.use(readSettings);
    const settings = new SyncedReminderSettings(
      records,
      createStore(() => initial),
    );
    records.observe(async (event, sql) => {
      if (event.records.some(({ type }) => type === "reminders"))
        settings.store.setState(await readSettings(sql));
    });
    const earlier = await storage.get(STORAGE_KEY);
    if (earlier) {
      // When they were chosen is unknown, so any choice made since on another phone wins.
      await settings.update(() => someSettingsSchema.parse(JSON.parse(earlier)), 0);
      await storage.remove(STORAGE_KEY);
    }
    return settings;
  }

  update(
    change: (current: ReminderSettings) => Partial<ReminderSettings>,
    madeAt?: number,
  ): Promise<void> {
    return this.records.write(
      () => {
        const current = this.store.getState();
        return Object.entries(change(current))
          .filter(([id, value]) => !isSame(value, current[id as keyof ReminderSettings]))
          .map(([id, value]) => ({ type: "reminders", id, payload: { value } }));
      },
      { madeAt },
    );
  }
}
