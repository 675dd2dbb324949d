import type { Permission, Unsubscribe } from "./system";

export interface Reminder {
  personId: string;
  /** Its local date and time are what count. */
  at: Date;
  title: string;
  body: string;
}

export interface Notifier {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  schedule(reminder: Reminder): Promise<void>;
  cancelAll(): Promise<void>;
  /** Takes the reminders that have already appeared off the phone's list. */
  dismissShown(): Promise<void>;
  /** Tells of each tapped reminder, the one that launched the app included. */
  onOpened(listener: (personId: string) => void): Unsubscribe;
}
