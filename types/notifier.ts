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
  /** Spares a reminder that is due but has not appeared yet, as Android's can be late. */
  cancelAll(): Promise<void>;
  /** Removes what `cancelAll` leaves: the reminders that are due or have appeared. */
  dismissShown(): Promise<void>;
  /** Tells of each tapped reminder, the one that launched the app included. */
  onOpened(listener: (personId: string) => void): Unsubscribe;
}
