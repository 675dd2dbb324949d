import { TEXT_LIMITS } from "@/protocol/limits";
import type { Person, PersonFields } from "@/protocol/person";
import { ContactImport } from "@/services/import/contactImport";
import type { Account } from "@/services/session/account";
import { combinePeople } from "@/utils/combine/combine";
import { blankPerson } from "@/utils/people/fields";

import { phoneValue, textValue, valuesIn } from "../model/ledger";
import { picked, type BookAction, type EditedPart } from "../steps";
import { noteSavedInBook, type Hands } from "./hands";

const CONTACTS = ["Kofi", "Lena", "Mia", "Noor"].map((givenName, index) => ({
  id: String(index),
  givenName,
  emails: [{ address: `contact${index}@example.com` }],
}));

/** Two of these don't fit in one entry's notes. */
const PADDING = " and so on".repeat(110);

/** The person as an open form got them. Syncs go on behind it. */
const openForms = new WeakMap<Account, Person>();

const linesOf = ({ notes }: PersonFields) => notes.split("\n").filter(Boolean);

const EDITS: Record<EditedPart, (person: Person, serial: number) => Partial<PersonFields>> = {
  city: (_person, serial) => ({ city: textValue(serial) }),
  noCity: () => ({ city: undefined }),
  name: (_person, serial) => ({ lastName: textValue(serial) }),
  howMet: (_person, serial) => ({ howMet: textValue(serial) }),
  addTag: ({ tags }, serial) => ({ tags: [...tags, textValue(serial)] }),
  removeTag: ({ tags }) => ({ tags: tags.slice(1) }),
  addPhone: ({ phones }, serial) => ({
    phones: [...phones, { label: "", number: phoneValue(serial) }],
  }),
  removePhone: ({ phones }) => ({ phones: phones.slice(1) }),
  addLine: (person, serial) => ({ notes: [...linesOf(person), textValue(serial)].join("\n") }),
  addLongLine: (person, serial) => ({
    notes: [...linesOf(person), textValue(serial) + PADDING].join("\n"),
  }),
  removeLine: (person) => ({ notes: linesOf(person).slice(1).join("\n") }),
};

/** Runs a save that takes away values which the user has seen. */
async function releasing({ model }: Hands, values: string[], save: () => Promise<unknown>) {
  const takeBack = model.user.ledger.release(values);
  await save().catch((error) => {
    takeBack();
    throw error;
  });
}

async function edit(hands: Hands, person: Person, part: EditedPart) {
  const { account, model, serial } = hands;
  const edited = { ...person, ...EDITS[part](person, serial) };
  if (edited.notes.length > TEXT_LIMITS.notes) return;
  const [before, after] = [valuesIn(person), valuesIn(edited)];
  const gone = before.filter((value) => !after.includes(value));
  await releasing(hands, gone, () => account.book.edit(person, edited));
  for (const value of after) if (!before.includes(value)) noteSavedInBook(hands, value);
  // A line such as "City: …" can be written again by another phone that meets the same conflict.
  if (!part.startsWith("remove") || linesOf(person)[0]?.includes(":")) return;
  for (const value of gone) model.user.ledger.removeItem(value, model.number);
}

async function importContacts(hands: Hands, picks: number[]) {
  const { phone, account, model, check, serial } = hands;
  phone.hardware.addressBook.contacts = CONTACTS;
  const visit = new ContactImport(phone.hardware, account);
  await visit.addressBook.open();
  await visit.addressBook.requestAccess();
  for (const pick of picks) visit.selection.toggle(CONTACTS[pick]!.id);
  await visit.run({ howMet: textValue(serial), tags: "" });
  const onDisk = JSON.stringify(model.disk);
  check(
    picks.every((pick) => onDisk.includes(CONTACTS[pick]!.emails[0]!.address)),
    "What is ticked is imported",
  );
  noteSavedInBook(hands, textValue(serial));
}

export async function actOnBook(action: BookAction, hands: Hands) {
  const { account, model, serial, trueTime } = hands;
  const { book } = account;
  const { ledger } = model.user;
  const { entries, duplicates } = book.store.getState();
  const person = "pick" in action ? picked(entries, action.pick)?.person : undefined;

  switch (action.kind) {
    case "add":
      await book.add({ ...blankPerson("manual"), firstName: "Abe", howMet: textValue(serial) });
      return noteSavedInBook(hands, textValue(serial));
    case "openForm":
      return void (person && openForms.set(account, person));
    case "edit": {
      const base = openForms.get(account) ?? person;
      openForms.delete(account);
      return base && edit(hands, base, action.part);
    }
    case "delete":
      if (!person) return;
      ledger.delete(person.id, model.unheardClockChange ? Infinity : trueTime);
      return releasing(hands, valuesIn(person), () => book.remove([person.id]));
    case "combine": {
      const { kept, other } = picked(duplicates, action.pick) ?? {
        kept: entries[0]?.person,
        other: person,
      };
      if (!kept || !other || kept === other) return;
      const combined = combinePeople(kept, other);
      if (combined.notes.length > TEXT_LIMITS.notes) return;
      for (const { id } of [kept, other]) ledger.unsettle(id);
      return book.combine(kept, other, combined);
    }
    case "import":
      return importContacts(hands, action.picks);
  }
}
