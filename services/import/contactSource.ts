import type { AddressBook, Contact } from "@/types/addressBook";
import { inSlices } from "@/utils/slices";

export interface FileFacts {
  name: string;
  /** Such as "LinkedIn", where the file is known to be an app's export. */
  layout?: string;
  unit: "row" | "card";
  /** How many of its rows or cards held nobody, or couldn't be read. */
  skipped: number;
  /** It ends in the middle of a row or a card, which is left out. */
  cutShort: boolean;
}

/** Where contacts come from: the phone's address book, or a file that has been read. */
export interface ContactSource extends Pick<AddressBook, "readPage" | "readDates"> {
  file?: FileFacts;
}

/** Each contact with its dates, by its id. One whose dates can't be read is missing. */
export async function withDates(
  source: ContactSource,
  contacts: readonly Contact[],
  onProgress?: (share: number) => void,
): Promise<Map<string, Contact>> {
  const dated = new Map<string, Contact>();
  async function readOne(contact: Contact): Promise<void> {
    const dates = await source.readDates(contact);
    dated.set(contact.id, dates.length > 0 ? { ...contact, dates } : contact);
  }
  await inSlices(contacts, async (slice, done) => {
    await Promise.allSettled(slice.map(readOne));
    onProgress?.(done / contacts.length);
  });
  return dated;
}
