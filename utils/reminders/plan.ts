import type { Birthday } from "@/protocol/birthday";
import type { Person } from "@/protocol/person";
import { LEADS, type Lead, type ReminderSettings } from "@/protocol/reminders";
import type { Reminder } from "@/types/notifier";
import { birthdayIn } from "@/utils/birthdays/birthdays";
import { formatWithWeekday, localDate, type CalendarDate } from "@/utils/dates/dates";
import { birthdayOf, fullName } from "@/utils/people/fields";

import { splitTime } from "./timeOfDay";

/** iOS keeps no more than this for one app. */
const MAX_REMINDERS = 64;

const OPEN_APP_MESSAGE = "Open Evermet to keep your reminders coming.";

const HOW_SOON: Record<Lead, string> = {
  0: "today",
  1: "tomorrow",
  3: "in 3 days",
  7: "in a week",
};

/** People born on one day of the year. Only the groups whose turn comes are looked through. */
type Group = Iterable<Person>;

/** A group's next reminder for one lead. */
interface Slot {
  people: Group;
  lead: Lead;
  celebrated: CalendarDate;
  at: Date;
}

function nextSlots(groups: Group[], settings: ReminderSettings, nowMs: number): Slot[] {
  const { hour, minute } = splitTime(settings.time);
  const thisYear = localDate(nowMs).year;
  const leads = LEADS.filter((lead) => settings.leadDays.includes(lead));
  const nextSlot = (people: Group, birthday: Birthday, lead: Lead, year: number): Slot => {
    const celebrated = birthdayIn(year, birthday);
    const at = new Date(year, celebrated.month - 1, celebrated.day - lead, hour, minute);
    return at.getTime() > nowMs
      ? { people, lead, celebrated, at }
      : nextSlot(people, birthday, lead, year + 1);
  };
  return groups
    .flatMap((people) => {
      const [anyone] = people;
      const birthday = anyone && birthdayOf(anyone);
      return birthday ? leads.map((lead) => nextSlot(people, birthday, lead, thisYear)) : [];
    })
    .sort((left, right) => left.at.getTime() - right.at.getTime() || left.lead - right.lead);
}

function toReminder(person: Person, { lead, celebrated, at }: Slot, languageTag: string): Reminder {
  const age = celebrated.year - (person.birthdayYear ?? celebrated.year);
  const day = formatWithWeekday(celebrated, languageTag);
  return {
    personId: person.id,
    at,
    title: `${fullName(person)}'s birthday is ${HOW_SOON[lead]}`,
    body: age > 0 ? `Turns ${age} on ${day}.` : `It's on ${day}.`,
  };
}

/** Each person's next reminder for each lead, soonest first, as many as a phone will hold. */
export function planReminders(
  groups: Group[],
  settings: ReminderSettings,
  nowMs: number,
  languageTag: string,
): Reminder[] {
  if (!settings.enabled) return [];
  const plan: Reminder[] = [];
  for (const slot of nextSlots(groups, settings, nowMs)) {
    for (const person of slot.people) {
      if (!person.remindersOn) continue;
      const lastThatFits = plan[MAX_REMINDERS - 1];
      if (lastThatFits) {
        lastThatFits.body += ` ${OPEN_APP_MESSAGE}`;
        return plan;
      }
      plan.push(toReminder(person, slot, languageTag));
    }
  }
  return plan;
}
