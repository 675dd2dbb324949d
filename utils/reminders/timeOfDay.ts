import { padNumber } from "@/utils/dates/dates";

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
