import { padNumber } from "@/utils/dates/dates";

/** How many days before a birthday a reminder can come. */
export const LEADS = [0, 1, 3, 7] as const;

export type Lead = (typeof LEADS)[number];

export interface ReminderSettings {
  enabled: boolean;
  leadDays: Lead[];
  /** "HH:mm" on the phone's clock, wherever it is. */
  time: string;
}

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  enabled: false,
  leadDays: [0],
  time: "09:00",
};

interface TimeOfDay {
  hour: number;
  minute: number;
}

export function splitTime(time: string): TimeOfDay {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function joinTime({ hour, minute }: TimeOfDay): string {
  return `${padNumber(hour)}:${padNumber(minute)}`;
}
