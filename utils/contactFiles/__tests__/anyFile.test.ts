import fc from "fast-check";

import { personSchema } from "@/protocol/person";
import { contactsIn, fileOf, peopleIn, sampleFile } from "@/test/support/contactFiles";
import { MAX_LINE_LENGTH } from "@/utils/lines";

import { readContactFile } from "../contactFile";
import { FileRefusal, MAX_FILE_BYTES } from "../refusal";
import { card } from "./support";

const Papa = jest.requireActual<typeof import("papaparse")>("papaparse");

const SAMPLES = ["android.vcf", "iphone.vcf", "version4.vcf", "evermet-1.0.0.vcf"]
  .concat("google.csv", "outlook.csv", "thunderbird.csv", "typed.csv", "evermet-1.0.0.csv")
  .map(sampleFile);
const latin1 = (text: string) => Buffer.from(text, "latin1");

afterEach(() => jest.restoreAllMocks());

describe("a file that can't be imported is refused with its cause", () => {
  test.each([
    ["a workbook", latin1("PK\x03\x04\x14\0\x06\0"), /Excel.*Save the sheet as CSV/],
    ["a PNG", latin1("\x89PNG\r\n\x1a\n"), /is a picture. Choose/],
    ["a JPEG", latin1("\xff\xd8\xff\xe0"), /is a picture/],
    ["an iPhone's photo", latin1("\0\0\0\x18ftypheic"), /is a picture/],
    ["a PDF", "%PDF-1.7\n", /this kind of file. Choose/],
    ["a calendar", "BEGIN:VCALENDAR\nEND:VCALENDAR", /this kind of file/],
    ["no bytes", "", /is empty. Export/],
    ["blank lines", "\ufeff\r\n \r\n", /is empty/],
    ["only a header", "Name,Phone\n", /no contacts in this file/],
    ["half a card", "BEGIN:VCARD\nFN:An", /cut short. Export/],
    ["Excel's plain CSV", latin1("Name,City\nJürgen,Köln\n"), /again as CSV UTF-8/],
    ["the same, ending in its one accent", latin1("Name\nJosé"), /again as CSV UTF-8/],
    ["unmarked UTF-16", Buffer.from("Name\nАртём", "utf16le"), /again as CSV UTF-8/],
    ["100,001 rows", `Name\n${"Al\n".repeat(100_001)}`, /more than 100,000 contacts. Split/],
    ["100,001 cards", card("FN:Al").repeat(100_001), /more than 100,000 contacts/],
    ["1,002 columns", `${"Name,City,".repeat(501)}\nAl`, /more than 1,000 columns/],
  ])("%s", async (_kind, content, message) => {
    await expect(readContactFile(fileOf(content))).rejects.toThrow(message);
  });

  test("a file over 100 MB is not read at all", async () => {
    const file = { size: MAX_FILE_BYTES + 1, read: jest.fn() };
    await expect(readContactFile(file)).rejects.toThrow(/over 100 MB. Export/);
    expect(file.read).not.toHaveBeenCalled();
  });

  test("a file that ends before its size says", async () => {
    await expect(readContactFile({ ...fileOf("Name\nAl"), size: 99 })).rejects.toThrow(/its end/);
  });
});

describe("a long read", () => {
  const file = fileOf(card("FN:Ana", `PHOTO:${"QUJD\r\n ".repeat(200)}`).repeat(200));

  beforeEach(() => {
    let now = 0;
    jest.spyOn(performance, "now").mockImplementation(() => (now += 1));
  });

  test("reports rising progress, and lets other work through", async () => {
    const shares: number[] = [];
    const otherWork = jest.fn();
    setTimeout(otherWork, 0);
    await readContactFile(file, { onProgress: (share) => shares.push(share) });
    expect(new Set(shares).size).toBeGreaterThan(3);
    expect(shares).toEqual(shares.toSorted((left, right) => left - right));
    expect(otherWork).toHaveBeenCalled();
  });

  test("stops reading when it is cancelled", async () => {
    const cancel = new AbortController();
    const read = jest.fn(file.read);
    const pace = { signal: cancel.signal, onProgress: () => cancel.abort() };
    await expect(readContactFile({ ...file, read }, pace)).rejects.toThrow("cancelled");
    expect(read).toHaveBeenCalledTimes(1);
  });
});

test("where the chunks end makes no difference", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...SAMPLES),
      fc.integer({ min: 3, max: 90 }),
      async (bytes, chunk) => {
        expect(await contactsIn(fileOf(bytes, chunk))).toEqual(await contactsIn(fileOf(bytes)));
      },
    ),
    { seed: 2045, numRuns: 150 },
  ));

const anyPiece = fc.oneof(
  fc.constantFrom(...`";,:=\\\r\n\t \0`, '","', "BEGIN:VCARD\n", "END:VCARD\n", " ::: ", "=C3"),
  fc.string({ unit: "binary", maxLength: 3 }),
);

function noneIfRefused(error: unknown) {
  if (!(error instanceof FileRefusal)) throw error;
  return { people: [] };
}

test("a damaged file is refused, or gives people who can be saved", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...SAMPLES),
      fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(8), anyPiece)),
      async (bytes, edits) => {
        const damaged = edits.reduce((text, [place, removed, piece]) => {
          const start = place % text.length;
          return text.slice(0, start) + piece + text.slice(start + removed);
        }, String(bytes));
        const { people } = await peopleIn(damaged).catch(noneIfRefused);
        for (const person of people) expect(personSchema.safeParse(person).error).toBeUndefined();
      },
    ),
    { seed: 2425, numRuns: 500 },
  ));

test("however its quotation marks fall, a table's text is parsed only a few times over", () => {
  const parse = jest.spyOn(Papa, "parse");
  const head = `Name,City\n${"Ana,York\n".repeat(60)}`;
  return fc.assert(
    fc.asyncProperty(fc.array(anyPiece, { minLength: 1 }), async (pieces) => {
      const text = head + `${pieces.join("")}\n`.repeat(500);
      parse.mockClear();
      await readContactFile(fileOf(text));
      const parsed = parse.mock.calls.reduce((sum, [input]) => sum + String(input).length, 0);
      expect(parsed).toBeGreaterThan(head.length);
      expect(parsed).toBeLessThan(5 * text.length);
    }),
    { seed: 4180, numRuns: 40, examples: [[['a","b']], [['"a"b']], [['"a']]] },
  );
});

test.each([
  ["one endless line", `NOTE:${"a".repeat(5_000_000)}`],
  ["one endlessly folded line", `NOTE:${"abcdefgh\r\n ".repeat(200_000)}`],
  ["endless lines", "TEL:+14155550132\r\n".repeat(100_000)],
])("a card with %s is kept only up to a bound", async (_kind, lines) => {
  const { contacts } = await contactsIn(fileOf(card("FN:Ana", lines) + card("FN:Ben")));
  expect(contacts.map(({ fullName }) => fullName)).toEqual(["Ana", "Ben"]);
  expect(JSON.stringify(contacts).length).toBeLessThan(2 * MAX_LINE_LENGTH);
});
