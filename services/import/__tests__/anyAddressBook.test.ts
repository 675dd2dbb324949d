import fc from "fast-check";

import { fullName } from "@/utils/people/fields";

import { NO_BATCH, openImport, setUpPhones, withOtherIds } from "./support";

const newPhone = setUpPhones();

// Drawn from small pools, so that namesakes, shared numbers and repeats are common.
const maybe = (...values) => fc.constantFrom(undefined, undefined, ...values);
const some = (...values) => fc.shuffledSubarray(values, { maxLength: 2 });
const anyContact = fc.record({
  fullName: maybe("John Smith", "John Smith", "john smith", "Smith John", "Dr. John Smith", "Rosa"),
  company: maybe("Acme", "Globex"),
  note: maybe("Sails", "Sails\n\nHas my tent"),
  dates: maybe(
    ...[1958, 1991, null].map((year) => [{ label: "birthday", date: { day: 9, month: 5, year } }]),
  ),
  addresses: maybe([{ city: "Leeds" }], [{ city: "Ghent" }]),
  phones: some(
    { label: "home", number: "(718) 555-0140" },
    { label: "mobile", number: "415 555 0181" },
    { label: "mobile", number: "+1 415 555 0181" },
    { label: "mobile", number: "213 555 0196" },
    { number: "555-0100" },
  ),
  emails: some({ address: "john@example.com" }, { address: "js@example.org" }, { address: "n/a" }),
});
const anyAddressBook = fc
  .array(anyContact, { minLength: 1, maxLength: 8 })
  .map((contacts) => contacts.map((fields, id) => ({ ...fields, id: String(id) })));
const anyEdit = fc.record(
  {
    firstName: fc.constantFrom("Jack", "Rosa"),
    lastName: fc.constant("Novak"),
    notes: fc.constantFrom("", "Rewritten"),
    city: maybe("York"),
    phones: some(
      { label: "Mobile", number: "+12135550196" },
      { label: "", number: "+13035550182" },
    ),
    emails: some(
      { label: "", address: "new@example.com" },
      { label: "", address: "js@example.org" },
    ),
    birthdayYear: fc.constant(undefined),
  },
  { requiredKeys: [] },
);

let phone;
beforeAll(async () => {
  phone = await newPhone([]);
  phone.setOnline(false);
});

const emptyBook = () => phone.account.book.remove(phone.people.map(({ id }) => id));

/** Ticks every contact, whatever its mark. */
async function importEveryone(contacts) {
  phone.device.addressBook.contacts = contacts;
  const visit = await openImport(phone);
  for (const { id } of contacts) visit.selection.toggle(id);
  await visit.run(NO_BATCH);
  await visit.list.show(undefined);
  return visit;
}

function check(title: string, property) {
  test(
    title,
    () =>
      fc.assert(property.beforeEach(emptyBook), {
        seed: 14,
        endOnFailure: true,
        numRuns: 60,
      }),
    60_000,
  );
}

check(
  "importing everything again changes nothing, after any edits and under any ids",
  fc.asyncProperty(
    anyAddressBook,
    fc.array(anyEdit, { minLength: 8, maxLength: 8 }),
    async (contacts, edits) => {
      await importEveryone(contacts);
      for (const [index, person] of phone.people.entries()) {
        await phone.account.book.edit(person, { ...person, ...edits[index] });
      }
      const { people } = phone;
      for (const again of [contacts, withOtherIds(contacts)]) {
        await importEveryone(again);
        expect(phone.people).toEqual(people);
      }
    },
  ),
);

check(
  "the order of the contacts doesn't change who ends up in the book",
  fc.asyncProperty(anyAddressBook, fc.gen(), async (contacts, generate) => {
    const shuffled = generate(fc.shuffledSubarray, contacts, { minLength: contacts.length });
    const books = [];
    for (const order of [contacts, shuffled]) {
      await emptyBook();
      await importEveryone(order.map((fields, id) => ({ ...fields, id: String(id) })));
      const described = phone.people.map((person) =>
        JSON.stringify([
          fullName(person),
          person.phones,
          person.emails,
          person.birthdayYear,
          person.notes,
        ]),
      );
      books.push(described.sort());
    }
    expect(books[1]).toEqual(books[0]);
  }),
);

check(
  "Undo gives back the book as it was",
  fc.asyncProperty(anyAddressBook, anyAddressBook, async (first, second) => {
    await importEveryone(first);
    const visible = () =>
      phone.people.map((person) => ({
        ...person,
        importedContactId: 0,
        lastContacts: 0,
        distinctFromIds: 0,
      }));
    const before = visible();
    const visit = await importEveryone(second);
    const { added, updated } = visit.store.getState().summary;
    if (added + updated > 0) await visit.undo();
    expect(visible()).toEqual(before);
  }),
);
