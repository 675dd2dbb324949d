import { randomUUID } from "node:crypto";

import type { PersonFields } from "@/protocol/person";
import { startMemoryServer } from "@/test/server/memoryServer";
import { TestPhone } from "@/test/support/phone";
import type { Contact } from "@/types/addressBook";
import { reasonFor } from "@/utils/identity/describe";

import { ContactImport } from "../contactImport";

export const NO_BATCH = { howMet: "", tags: "" };

/** Each way to reach them is a number or an email address. */
export function contact(id: number, name: string, ...ways: string[]): Contact {
  const [givenName, ...rest] = name.split(" ");
  return {
    id: String(id),
    givenName,
    familyName: rest.join(" "),
    phones: ways.filter((way) => !way.includes("@")).map((number) => ({ number })),
    emails: ways.filter((way) => way.includes("@")).map((address) => ({ address })),
  };
}

export function crowd(size: number) {
  return Array.from({ length: size }, (_, index) =>
    contact(1000 + index, `Guest ${1000 + index}`, `(212) 555-${1000 + index}`),
  );
}

/** Gives a test file a server, and a way to sign phones in to it. */
export function setUpPhones() {
  let server: Awaited<ReturnType<typeof startMemoryServer>>;
  beforeAll(async () => {
    server = await startMemoryServer();
  });
  afterAll(() => server.close());
  return async (contacts: Contact[], email = `${randomUUID()}@example.com`) => {
    const phone = await new TestPhone(server).signIn(email);
    phone.device.addressBook.contacts = contacts;
    return phone;
  };
}

export async function openImport(phone: TestPhone) {
  const visit = new ContactImport(phone.device, phone.account);
  visit.open();
  await Promise.all([visit.addressBook.requestAccess(), visit.last.load()]);
  return visit;
}

/** Imports the contacts with these ids, or else all that Select all takes. */
export async function runImport(phone: TestPhone, ids?: number[], batch = NO_BATCH) {
  const visit = await openImport(phone);
  if (ids) ids.forEach((id) => visit.selection.toggle(String(id)));
  else visit.selection.selectAll();
  await visit.run(batch);
  return visit.store.getState().summary!;
}

export function shownNames({ selection }: ContactImport) {
  return selection.store.getState().shown.map(({ name }) => name);
}

export function marks({ list }: ContactImport) {
  return list.store
    .getState()
    .rows.map(({ name, match }) => [name, match && (match.isSure ? "sure" : reasonFor(match))]);
}

/** Saves the user's edit of the person with this first name. */
export function edit(phone: TestPhone, firstName: string, change: Partial<PersonFields>) {
  const person = phone.people.find((other) => other.firstName === firstName)!;
  return phone.account.book.edit(person, { ...person, ...change });
}

/** The same contacts as another phone lists them. */
export function withOtherIds(contacts: Contact[]) {
  return contacts.map((each) => ({ ...each, id: `9${each.id}` }));
}
