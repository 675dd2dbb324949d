import { beginsVcard } from "@/utils/vcard/reader";

import { CardFile, type FileContacts } from "./cardFile";
import { forEachLine, type FileBytes } from "./fileLines";
import type { Pace } from "./pace";
import { FileRefusal } from "./refusal";
import type { ContactTable } from "./table";
import { TableFile } from "./tableFile";

export type { FileBytes, FileContacts, Pace };

/** A table gives its contacts through `contactsOfTable`, once its columns are settled. */
export type ContactFile =
  ({ kind: "cards" } & FileContacts) | { kind: "table"; table: ContactTable };

/** So much of a file's start shows its kind and, in a table, its separator and header. */
const HEAD = { lines: 50, length: 64_000 };

function readerFor(head: string[]): CardFile | TableFile {
  // After a quotation mark, a card's first line may be only the text of a table's cell.
  const telling = head.find((line) => beginsVcard(line) || line.includes('"'));
  const reader = beginsVcard(telling ?? "") ? new CardFile() : new TableFile(head);
  for (const line of head) reader.addLine(line);
  return reader;
}

/** Reads a vCard or CSV file, whatever its name, or rejects with a `FileRefusal`. */
export async function readContactFile(file: FileBytes, pace: Pace = {}): Promise<ContactFile> {
  const head: string[] = [];
  let headLength = 0;
  let reader: CardFile | TableFile | undefined;
  const { endsMidCharacter } = await forEachLine(file, pace, (line) => {
    if (reader) return reader.addLine(line);
    if (head.length === 0 && !line.trim()) return;
    headLength += line.length;
    if (head.push(line) >= HEAD.lines || headLength >= HEAD.length) reader = readerFor(head);
  });
  if (head.length === 0) throw new FileRefusal("empty");
  reader ??= readerFor(head);

  if (reader instanceof TableFile) {
    if (endsMidCharacter) throw new FileRefusal("encoding");
    const table = reader.finish();
    if (table.rows.length === 0) throw new FileRefusal("noContacts");
    return { kind: "table", table };
  }
  const cards = await reader.finish(pace);
  if (cards.contacts.length > 0) return { kind: "cards", ...cards };
  throw new FileRefusal(cards.cutShort || cards.skipped > 0 ? "damaged" : "noContacts");
}
