import type { Birthday } from "@/protocol/birthday";

import { daysUntilBirthday } from "./birthdays";

const SOON_DAYS = 7;

/** "Today", "Tomorrow" or "In 3 days" for a birthday a week away or less, and otherwise nothing. */
export function birthdayCountdown(birthday: Birthday, nowMs: number): string | undefined {
  const days = daysUntilBirthday(birthday, nowMs);
  return days > SOON_DAYS ? undefined : (["Today", "Tomorrow"][days] ?? `In ${days} days`);
}
