import { get, type FieldErrors, type FieldPath } from "react-hook-form";
import type { z } from "zod";

import { personFieldSchemas, type PersonFields } from "@/protocol/person";
import type { PersonText } from "@/utils/forms/personText";

const LINE_LISTS = ["phones", "emails", "handles"] as const;

export type ListName = (typeof LINE_LISTS)[number];

/** Files a list that is too long under that list, so that its error shows there. */
export function checkLists(person: PersonFields, context: z.RefinementCtx): void {
  for (const name of [...LINE_LISTS, "tags"] as const) {
    const message = personFieldSchemas[name].safeParse(person[name]).error?.issues[0]?.message;
    if (message) context.addIssue({ code: "custom", message, path: [name] });
  }
}

export function listError(errors: FieldErrors<PersonText>, name: ListName): string | undefined {
  return (errors[name]?.root ?? errors[name])?.message;
}

/** From the top of the screen. The form itself would take a newly added line last. */
export function firstWrongField(
  text: PersonText,
  errors: FieldErrors<PersonText>,
): FieldPath<PersonText> | undefined {
  const linesOf = (name: ListName): FieldPath<PersonText>[] =>
    text[name].map((_, index) => `${name}.${index}.typed` as const);
  const overlong = LINE_LISTS.find((name) => listError(errors, name));
  if (overlong) return linesOf(overlong).at(-1);

  const above = ["firstName", "lastName", "howMet", "metPlace", "metDate"] as const;
  const below = ["city", "birthday", "tags", "notes"] as const;
  return [...above, ...LINE_LISTS.flatMap(linesOf), ...below].find((name) => get(errors, name));
}
