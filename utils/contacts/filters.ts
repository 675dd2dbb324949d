import { writtenBirthday } from "./dates";
import { nameOf } from "./names";
import type { ContactRow } from "./rows";
import { oneLine } from "./text";

const LETTER = /\p{L}/u;
const EMAIL = /^\S+@\S+$/;

function isPerson({ contact, name }: ContactRow): boolean {
  const isBusiness = contact.isCompany || name === oneLine(contact.company);
  return !isBusiness && LETTER.test(name) && !EMAIL.test(name) && !nameOf(contact).isMakeshift;
}

/** The ways to narrow the list. A row is shown if it passes all that are on. */
export const ROW_FILTERS = {
  people: isPerson,
  birthday: ({ contact }) => writtenBirthday(contact) !== undefined,
  notInBook: ({ match }) => !match?.isSure,
  possibleMatch: ({ match }) => match?.isSure === false,
} satisfies Record<string, (row: ContactRow) => boolean>;

export type RowFilter = keyof typeof ROW_FILTERS;
