import { fold } from "../text/fold";
import type { SingleField } from "./fieldRules";
import { fullName, type NameFields } from "./fields";
import { hasAllWordsOf, isStandInName } from "./match";
import { mapVersions, mergeValue } from "./versions";

interface Name extends NameFields {
  /** It is only one of the person's numbers or addresses. */
  isStandIn?: boolean;
}

/** Each way to split a name into first and last, such that it is still shown as it was given. */
function possibleNameSplits(name: Name): NameFields[] {
  if (name.firstName && name.lastName) return [name];
  const whole = fullName(name);
  return Array.from(whole.matchAll(/ (?=\p{L})/gu), ({ index }) => ({
    firstName: whole.slice(0, index),
    lastName: whole.slice(index + 1),
  })).filter((parts) => fullName(parts) === whole);
}

/** Fills a blank first or last name from a name that has the other one in its place. */
function completeName({ firstName, lastName }: Name, other: Name): Name | undefined {
  if (firstName && lastName) return undefined;
  for (const parts of possibleNameSplits(other)) {
    if (firstName && fold(parts.firstName) === fold(firstName)) return { ...parts, firstName };
    if (lastName && fold(parts.lastName) === fold(lastName)) return { ...parts, lastName };
  }
  return undefined;
}

function reconcile(kept: Name, other: Name): Name | undefined {
  if (other.isStandIn) return kept;
  if (kept.isStandIn) return other;
  const saysNoMore = hasAllWordsOf(fullName(kept), fullName(other));
  return completeName(kept, other) ?? (saysNoMore ? kept : undefined);
}

function mergeParts(kept: Name, other: Name, base: Name): Name {
  const versions = { base, earlier: other, later: kept };
  const part = (key: keyof NameFields): string =>
    mergeValue(mapVersions(versions, (name) => name[key] || undefined)) ?? "";
  const name = { firstName: part("firstName"), lastName: part("lastName") };
  // Each side may have cleared the part that the other left.
  return fullName(name) ? name : kept;
}

export const NAME_FIELD: SingleField<Name> = {
  label: "Name",
  read(person) {
    const { firstName, lastName } = person;
    const name = fullName(person);
    if (!name) return undefined;
    return isStandInName(name, person)
      ? { firstName, lastName, isStandIn: true }
      : { firstName, lastName };
  },
  write: (name) => ({ firstName: name?.firstName ?? "", lastName: name?.lastName ?? "" }),
  show: fullName,
  reconcile,
  mergeParts,
  change: ({ from, to }) => ({ field: "name", from: from && fullName(from), to: fullName(to) }),
};
