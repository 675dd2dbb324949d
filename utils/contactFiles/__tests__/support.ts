import { fileOf } from "@/test/support/contactFiles";

import { readContactFile } from "../contactFile";

export const card = (...lines: string[]) =>
  ["BEGIN:VCARD", "VERSION:3.0", ...lines, "END:VCARD", ""].join("\r\n");

export const born = (birthdayDay: number, birthdayMonth: number, birthdayYear?: number) => ({
  birthdayDay,
  birthdayMonth,
  birthdayYear,
});

export async function tableIn(content: string | Uint8Array) {
  const file = await readContactFile(fileOf(content));
  if (file.kind !== "table") throw new Error("The file was not read as a table.");
  return file.table;
}
