import type { AddressBook, Contact, ContactEvent, ContactsAccess } from "@/types/addressBook";

/** What an address book in memory holds and how it behaves. Each call reads these afresh. */
export interface AddressBookSetup {
  contacts: Contact[];
  /** The user's answer to the system's prompt, or their later choice in its settings. */
  contactsAccess?: Exclude<ContactsAccess, "undetermined">;
  /** Reading fails from this position on. */
  contactsFailFrom?: number;
  /** Ids of the contacts whose dates can't be read, as happens on Android. */
  contactsWithBadDates?: string[];
}

/** Limited access shows this many contacts at first, and as many again with each choice. */
const LIMITED_STEP = 3;

export function createAddressBookInMemory(setup: () => AddressBookSetup): AddressBook {
  let wasAsked = false;
  let limitedCount = LIMITED_STEP;
  const datesById = new Map<string, ContactEvent[]>();
  const access = (): ContactsAccess =>
    wasAsked ? (setup().contactsAccess ?? "granted") : "undetermined";

  return {
    access: async () => access(),
    requestAccess: async () => {
      wasAsked = true;
      return access();
    },
    chooseMore: async () => {
      limitedCount += LIMITED_STEP;
    },
    readPage: async (offset, limit) => {
      const { contacts, contactsFailFrom = Infinity } = setup();
      if (access() === "denied" || !wasAsked || offset >= contactsFailFrom) {
        throw new Error("The address book can't be read.");
      }
      const shown = access() === "limited" ? limitedCount : contacts.length;
      // As on Android, where a contact's dates have to be asked for by themselves.
      const page = contacts.slice(offset, Math.min(offset + limit, shown));
      return page.map(({ dates, ...contact }) => {
        datesById.set(contact.id, dates ?? []);
        return contact;
      });
    },
    readDates: async ({ id }) => {
      if (setup().contactsWithBadDates?.includes(id)) throw new Error("Invalid date format.");
      return datesById.get(id) ?? [];
    },
  };
}
