import { LIMITS } from "@/protocol/limits";
import { UserError } from "@/utils/errors";

export const MAX_FILE_BYTES = 100 * 1024 * 1024;

const CHOOSE = "Choose a contacts file (.vcf) or a spreadsheet saved as CSV.";

const MESSAGES = {
  empty: "This file is empty. Export your contacts again, and choose the new file.",
  noContacts: `There are no contacts in this file. ${CHOOSE}`,
  damaged:
    "The cards in this file are damaged or cut short. Export your contacts again, and choose the new file.",
  picture: `This is a picture. ${CHOOSE}`,
  otherFormat: `Evermet can't read this kind of file. ${CHOOSE}`,
  workbook:
    "This is an Excel or Numbers workbook, or a zip file. Save the sheet as CSV UTF-8, or unzip the file, and choose that.",
  encoding:
    "This file isn't saved as UTF-8, so its names would come out wrong. Save it again as CSV UTF-8 in a spreadsheet app, or as UTF-8 in a text editor.",
  incomplete: "This file couldn't be read to its end. Save it to this phone, and choose it again.",
  tooLarge: "This file is over 100 MB. Export your contacts without photos, or in smaller groups.",
  tooManyContacts: "This file has more than 100,000 contacts. Split it into smaller files.",
  tooManyColumns: "This table has more than 1,000 columns. It needs one row for each person.",
};

export type FileProblem = keyof typeof MESSAGES;

/** Why a whole file can't be imported, and what to do about it. */
export class FileRefusal extends UserError {
  constructor(readonly problem: FileProblem) {
    super(MESSAGES[problem]);
  }
}

export function checkContactCount(count: number): void {
  if (count > LIMITS.people) throw new FileRefusal("tooManyContacts");
}
