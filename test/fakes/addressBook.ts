import {
  createAddressBookInMemory,
  type AddressBookSetup,
} from "@/dev/standIns/addressBookInMemory";
import type { AddressBook, Contact } from "@/types/addressBook";

/** A test changes what it holds, or how it answers, by assigning to its fields. */
type FakeAddressBook = AddressBook & AddressBookSetup;

export function createFakeAddressBook(contacts: Contact[] = []): FakeAddressBook {
  const fake: FakeAddressBook = { contacts, ...createAddressBookInMemory(() => fake) };
  return fake;
}
