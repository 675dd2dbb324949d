import type { ServiceDevice } from "@/types/device";
import { localIsoDate } from "@/utils/dates/dates";
import { CSV_HEADER, csvRows } from "@/utils/export/csv";
import { VCARD_MIME_TYPE, vcards } from "@/utils/export/vcard";
import { inSlices, yieldToScreen } from "@/utils/slices";

import type { Book } from "../book/book";

const FORMATS = {
  csv: { extension: "csv", mimeType: "text/csv", header: CSV_HEADER, write: csvRows },
  vcard: { extension: "vcf", mimeType: VCARD_MIME_TYPE, header: "", write: vcards },
};

export type ExportFormat = keyof typeof FORMATS;

/** Writes the whole book as it is on this phone, and offers the file in the share sheet. */
export async function exportBook(
  book: Book,
  { shareSheet, clock }: Pick<ServiceDevice, "shareSheet" | "clock">,
  format: ExportFormat,
): Promise<void> {
  const { extension, mimeType, header, write } = FORMATS[format];
  await book.whenLoaded();
  const parts = [header];
  await inSlices(book.store.getState().entries, (entries) => {
    parts.push(write(entries.map(({ person }) => person)));
  });
  await yieldToScreen();
  const name = `evermet-${localIsoDate(clock.now())}.${extension}`;
  await shareSheet.shareFile({ name, mimeType, text: parts.join("") });
}
