import { readFileSync } from "node:fs";
import path from "node:path";

import {
  readContactFile,
  type FileBytes,
  type FileContacts,
} from "@/utils/contactFiles/contactFile";
import { contactsOfTable } from "@/utils/contactFiles/table";

import { importedPerson, THIS_YEAR } from "./importedPerson";

export function sampleFile(name: string): Buffer {
  return readFileSync(path.join(__dirname, "../fixtures/contact-files", name));
}

/** A file that gives at most `chunk` bytes at a time. */
export function fileOf(content: string | Uint8Array, chunk = Infinity): FileBytes {
  const bytes = Buffer.from(content);
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + Math.min(length, chunk)),
  };
}

/** A file's contacts, with a table's columns as they were guessed. */
export async function contactsIn(file: FileBytes): Promise<FileContacts> {
  const read = await readContactFile(file);
  return read.kind === "cards" ? read : contactsOfTable(read.table, read.table.columns, THIS_YEAR);
}

export async function peopleIn(content: string | Uint8Array) {
  const { contacts, skipped, cutShort } = await contactsIn(fileOf(content));
  return { people: contacts.map(importedPerson), skipped, cutShort };
}
