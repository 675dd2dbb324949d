import { z } from "zod";

import { list } from "./text";

/** How many days before a birthday a reminder can come. */
export const LEADS = [0, 1, 3, 7] as const;

/** Each of these is a record of its own. */
export const reminderSettingsSchema = z.object({
  enabled: z.boolean(),
  leadDays: list(z.literal(LEADS), LEADS.length, "days"),
  /** "HH:mm" on the phone's clock, wherever it is. */
  time: z.iso.time({ precision: -1 }),
});

export type Lead = (typeof LEADS)[number];
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
