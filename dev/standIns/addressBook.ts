import type { AddressBook } from "@/types/addressBook";

import { createAddressBookInMemory, type AddressBookSetup } from "./addressBookInMemory";
import { SAMPLE_CONTACTS } from "./addressBookSamples";

/** Serves the samples, unless `window.evermetDev` sets it up otherwise. */
export const addressBook: AddressBook = createAddressBookInMemory(() => ({
  contacts: SAMPLE_CONTACTS,
  ...(window as { evermetDev?: Partial<AddressBookSetup> }).evermetDev,
}));
