import type { Notifier, Reminder } from "@/types/notifier";
import type { Permission } from "@/types/system";

import { announce } from "./announce";
import { controls } from "./controls";

declare module "./controls" {
  interface DevControls {
    /** The user's answer to the system's prompt, or their later choice in its settings. */
    notificationAccess?: Exclude<Permission, "undetermined">;
    /** The reminders that are waiting. */
    reminders: Reminder[];
    /** Acts as a tap on a reminder about that person. */
    tapReminder(personId: string): void;
  }
}

// A phone remembers that it has asked, so this outlasts a reload.
const ASKED_KEY = "evermetDev.notificationsAsked";
const CHECK_EVERY_MS = 1000;

const listeners = new Set<(personId: string) => void>();

controls.reminders = [];
controls.tapReminder = (personId) => listeners.forEach((listener) => listener(personId));

function showDueReminders(): void {
  const due = controls.reminders.filter(({ at }) => at.getTime() <= Date.now());
  if (due.length === 0) return;
  controls.reminders = controls.reminders.filter((reminder) => !due.includes(reminder));
  announce(`A phone would now notify you: ${due.map(({ title }) => title).join(". ")}.`);
}

setInterval(showDueReminders, CHECK_EVERY_MS);

async function permission(): Promise<Permission> {
  if (!localStorage.getItem(ASKED_KEY)) return "undetermined";
  return controls.notificationAccess ?? "granted";
}

/** Keeps reminders in the page, and announces each as it falls due. */
export const notifier: Notifier = {
  permission,
  requestPermission() {
    localStorage.setItem(ASKED_KEY, "yes");
    return permission();
  },
  async schedule(reminder) {
    controls.reminders.push(reminder);
  },
  async cancelAll() {
    controls.reminders = [];
  },
  // An announcement goes away by itself.
  async dismissShown() {},
  onOpened(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
