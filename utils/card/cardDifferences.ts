import type { PersonFields } from "@/protocol/person";

import { formatBirthday } from "../birthdays/birthdays";
import { asPerson } from "../people/details";
import type { ListField, SingleField } from "../people/fieldRules";
import { BIRTHDAY_FIELD, CITY_FIELD } from "../people/fieldTable";
import { NAME_FIELD } from "../people/nameField";
import { detailsOf } from "../people/cardMemory";

export type CardDifferences = Partial<Record<"name" | "city" | "birthday", string>>;

/** What the person's card says, in words, wherever the entry holds a different value. */
export function cardDifferencesOf(person: PersonFields, languageTag: string): CardDifferences {
  if (!person.lastCard) return {};
  const card = asPerson(detailsOf(person.lastCard));
  const differing = <T>(field: SingleField<T>, show = field.show): string | undefined => {
    const [held, given] = [field.read(person), field.read(card)];
    return held && given && !field.reconcile(held, given) ? show(given) : undefined;
  };
  return {
    name: differing(NAME_FIELD),
    city: differing(CITY_FIELD),
    birthday: differing(BIRTHDAY_FIELD, (birthday) => formatBirthday(birthday, languageTag)),
  };
}

export interface MarkedItem<T> {
  item: T;
  isFromCard: boolean;
}

/** A list as it is shown. The card's item is marked and first, if there is another of its kind. */
export function withCardItemFirst<T>(
  person: PersonFields,
  { read, keyOf }: ListField<T>,
  kindOf: (item: T) => string = () => "",
): MarkedItem<T>[] {
  const items = read(person);
  const cardKeys = person.lastCard ? read(asPerson(detailsOf(person.lastCard))).map(keyOf) : [];
  const isMarked = (item: T): boolean =>
    cardKeys.includes(keyOf(item)) &&
    items.some((other) => other !== item && kindOf(other) === kindOf(item));
  return items
    .map((item) => ({ item, isFromCard: isMarked(item) }))
    .sort((left, right) => Number(right.isFromCard) - Number(left.isFromCard));
}
