import { MAYAS_PHONE, twoFriends } from "@/test/support/friends";
import { cardLink } from "@/utils/card/link";
import { withTypedName } from "@/utils/contacts/read";
import { plainCodeOf } from "@/utils/export/vcard";
import { cardTokensOf } from "@/utils/people/cardLink";
import { blankPerson, fullName } from "@/utils/people/fields";

import { candidatesForCard, candidatesForContact } from "../candidates";
import { readScannedContact } from "../scannedCode";
import { scan } from "./support";

let server, maya, ben;
beforeEach(async () => ({ server, maya, ben } = await twoFriends()));
afterEach(() => server.close());

/** Takes a code through Add from this code, and saves what Scan result offers. */
function addFrom(text, name = "") {
  const { book, exchange } = ben.account;
  const { contact } = exchange.readCodes([text]).foreign;
  const read = withTypedName(readScannedContact(contact, ben.device), name);
  const intoId = candidatesForContact(book, read).likely?.id;
  return exchange.keepContact(read, { howMet: "Hostel", intoId });
}

const mayasCard = async () => (await ben.account.exchange.lookUp(maya.token)).card;
const phones = [{ number: "+14155550150" }];
const emails = [{ address: "tom@example.com" }];
const link = (url) => [url, "Tom Berg", { handles: [{ platform: "other", url }] }];

test.each([
  [
    "MECARD:N:Berg,Tom;TEL:+14155550150;EMAIL:tom@example.com;ORG:Acme\\; Sons;;",
    "",
    { phones, emails, notes: "Company: Acme; Sons" },
  ],
  ["BEGIN:VCARD\nVERSION:3.0\nN:Berg;Tom\nEND:VCARD", "", {}],
  ["BEGIN:VCARD\nVERSION:4.0\nFN:Tom Berg\nTEL:(415) 555-0150\nEND:VCARD", "", { phones }],
  [
    "https://www.linkedin.com/in/tom-berg?fromQR=1",
    "Tom Berg",
    { handles: [{ platform: "linkedin", username: "tom-berg" }] },
  ],
  [
    "https://instagram.com/tom.b?igsh=abc&utm_source=qr",
    "Tom Berg",
    { handles: [{ platform: "instagram", username: "tom.b" }] },
  ],
  ["https://wa.me/14155550150", "Tom Berg", { phones }],
  ["tel:+14155550150", "Tom Berg", { phones }],
  ["mailto:tom@example.com?subject=Hi", "Tom Berg", { emails }],
  link("https://wa.me/qr/ABCDEF123"),
  link("https://t.me/tom_b"),
  link("https://cards.example.com/tom"),
])("%j, scanned twice with no request, makes one Tom Berg", async (text, name, details) => {
  ben.requests.length = 0;
  await addFrom(text, name);
  await addFrom(text);
  expect(ben.people).toMatchObject([
    { firstName: "Tom", lastName: "Berg", howMet: "Hostel", source: "scan", notes: "", ...details },
  ]);
  expect(cardTokensOf(ben.people[0])).toEqual([]);
  expect(ben.requests).toEqual([]);
});

test.each(["WIFI:S:x;;", "javascript:alert(1)", "otpauth://totp/x", "evermet://card/short"])(
  "%s is not a card, and there is no offer",
  (text) => {
    const { exchange } = ben.account;
    expect(() => exchange.readCodes([text])).toThrow("Not a card from this app.");
    expect(() => exchange.readPasted(text)).toThrow("Not a card from this app.");
  },
);

test("among several codes in a photo, an Evermet code comes first", () => {
  const codes = ["WIFI:S:x;;", "https://example.com", cardLink(maya.token)];
  expect(ben.account.exchange.readCodes(codes)).toMatchObject({ token: maya.token });
});

test("a photo of a printed card gives its contact, whatever else is in the picture", () => {
  const contact = "MECARD:N:Berg,Tom;TEL:+14155550150;;";
  const codes = [cardLink(ben.token), "https://acme.example.com", "tel:+14155550100", contact];
  expect(ben.account.exchange.readCodes(codes).text).toBe(contact);
});

test.each([
  ["Tom", 2],
  ["Tom Berg", 1],
])("two profiles that are each saved as %s make %i entries", async (name, count) => {
  await addFrom("https://instagram.com/tom.b", name);
  await addFrom("https://www.linkedin.com/in/tom-k", name);
  expect(ben.people).toHaveLength(count);
});

test("a code finds its entry again after the user has rewritten it", async () => {
  const code = "MECARD:N:Berg,Tom;TEL:+14155550150;;";
  await addFrom(code);
  const [tom] = ben.people;
  await ben.account.book.edit(tom, { ...tom, firstName: "Tommy", phones: [] });
  await addFrom(code);
  expect(ben.people.map(fullName)).toEqual(["Tommy Berg"]);
});

test("two colleagues who show their company's link stay two people", async () => {
  await addFrom("https://acme.example.com", "Tom Berg");
  await addFrom("https://acme.example.com", "Ana Ruiz");
  expect(ben.people.map(fullName)).toEqual(["Ana Ruiz", "Tom Berg"]);
});

test("a new name that is typed for a nameless code renames its entry, if the user chooses that entry", async () => {
  const intoId = await addFrom("tel:+14155550150", "Plumber");
  const { contact } = ben.account.exchange.readCodes(["tel:+14155550150"]).foreign;
  const named = withTypedName(readScannedContact(contact, ben.device), "Mike Ross");
  await ben.account.exchange.keepContact(named, { howMet: "Hostel", intoId });
  expect(ben.people.map(fullName)).toEqual(["Mike Ross"]);
});

test("a code in the name of someone in the book changes their entry only if the user says so", async () => {
  const tom = { ...blankPerson("import"), firstName: "Tom", lastName: "Berg" };
  const id = await ben.account.book.add({ ...tom, emails: [{ label: "", ...emails[0] }] });
  await addFrom("MECARD:N:Berg,Tom;TEL:+14155550150;EMAIL:tom@example.com;;");
  expect(ben.account.book.get(id).phones).toEqual([]);
});

describe("a plain code", () => {
  test("and then the live code make one entry, which can be refreshed", async () => {
    const card = await mayasCard();
    await addFrom(plainCodeOf(card));
    await scan(ben, maya.token, { intoId: candidatesForCard(ben.account.book, card).likely?.id });
    expect(ben.people).toMatchObject([{ phones: [{ number: MAYAS_PHONE }], city: "Leeds" }]);
    expect(cardTokensOf(ben.people[0])).toEqual([maya.token]);
  });

  test("after the live code makes no second entry, and leaves its Refresh", async () => {
    await scan(ben, maya.token);
    await addFrom(plainCodeOf(await mayasCard()));
    expect(ben.people.map(cardTokensOf)).toEqual([[maya.token]]);
  });

  test("is known by its owner, whichever fields it holds, but a namesake's is not", async () => {
    const card = await mayasCard();
    const read = (shown) => maya.account.exchange.readCodes([plainCodeOf(shown)]);
    expect(() => read(card)).toThrow("This is your own code.");
    expect(() => read({ ...card, phone: undefined })).toThrow("This is your own code.");
    expect(read({ ...card, phone: "+12125550199" })).toHaveProperty("foreign");
  });
});
