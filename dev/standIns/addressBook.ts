import type { AddressBook } from "@/types/addressBook";

import { createAddressBookInMemory, type AddressBookSetup } from "./addressBookInMemory";
import { SAMPLE_CONTACTS } from "./addressBookSamples";
import { controls } from "./controls";

declare module "./controls" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- adds to the interface
  interface DevControls extends AddressBookSetup {}
}

controls.contacts ??= SAMPLE_CONTACTS;

export const addressBook: AddressBook = createAddressBookInMemory(() => controls);
