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
  const { ledger, phones } = model.user;
  ledger.touch(person.id, model.unheardClockChange ? Infinity : hands.trueTime);
  // A value that lost a conflict goes to notes, so only one that met none must be gone for good.
  const isUndisplaced = (value: string, { notes }: PersonFields) =>
    notes.includes(value) === linesOf(person).some((line) => line.startsWith(value));
  const isAgreed = (value: string) =>
    phones.every(({ disk }) => {
      // One import gives its line to several people.
      const holders = disk.filter(({ payload }) => valuesIn(payload).includes(value));
      return holders.length === 1 && isUndisplaced(value, holders[0]!.payload);
    });
  const isItem = part.startsWith("remove");
  const removed = gone.filter((value) => (isItem ? isUndisplaced(value, person) : isAgreed(value)));
  // A form that was opened before a sync can start a conflict of its own.
  if (account.book.get(person.id) !== person && !isItem && !part.startsWith("add"))
    ledger.unsettle(person.id);

  await releasing(hands, gone, () => account.book.edit(person, edited));
  for (const value of after) if (!before.includes(value)) noteSavedInBook(hands, value);
  for (const value of removed) ledger.removeItem(value, model.number);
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
      await releasing(hands, valuesIn(person), () => book.remove([person.id]));
      // Scans and imports change entries too, which the ledger doesn't follow.
      if (person.source !== "manual" || model.unheardClockChange) return;
      return ledger.confirmDeletion(person.id, model.number, trueTime);
    case "combine": {
      const { kept, other } = picked(duplicates, action.pick) ?? {
        kept: entries[0]?.person,
        other: person,
      };
      if (!kept || !other || kept === other) return;
      const combined = combinePeople(kept, other);
      if (combined.notes.length > TEXT_LIMITS.notes) return;
      for (const { id } of [kept, other]) {
        ledger.unsettle(id);
        ledger.touch(id, Infinity);
      }
      return book.combine(kept, other, combined);
    }
    case "import":
      return importContacts(hands, action.picks);
  }
}
