import fc from "fast-check";

import type { SharedCard } from "@/protocol/card";
import { personSchema } from "@/protocol/person";
import { importedPerson } from "@/test/support/importedPerson";
import { contactFileOf, plainCodeOf } from "@/utils/export/vcard";

import { readForeignCode } from "../foreignCode";

const vcard = (...lines: string[]) =>
  ["BEGIN:VCARD", "VERSION:3.0", ...lines, "END:VCARD"].join("\n");
const personIn = (text: string) => importedPerson(readForeignCode(text)!.contact);

describe("a contact's code", () => {
  test("a MECARD gives the person, with the company in notes", () => {
    const text = "MECARD:N:Berg,Tom;TEL:+14155550150;EMAIL:tom@example.com;ORG:Acme\\; Sons;;";
    expect(readForeignCode(text)).toMatchObject({ kind: "contact", hasName: true });
    expect(personIn(text)).toMatchObject({
      firstName: "Tom",
      lastName: "Berg",
      phones: [{ number: "+14155550150" }],
      emails: [{ address: "tom@example.com" }],
      notes: "Company: Acme; Sons",
    });
  });

  test.each([
    ["ends", "\nEND:VCARD"],
    ["has no end", ""],
  ])("a vCard that holds an assistant's card and %s gives its owner", (_case, end) => {
    const text = `BEGIN:VCARD\nFN:Ana\nAGENT:\n${vcard("FN:Ben")}${end}`;
    expect(personIn(text)).toMatchObject({ firstName: "Ana" });
  });

  test("a MECARD's birthday, address, link and note are kept", () => {
    const text =
      "mecard:N:Tom Berg;BDAY:19880412;ADR:,,,Leeds,,,;URL:https\\://x.com/tom_b;NOTE:Hi, all;;";
    expect(personIn(text)).toMatchObject({
      firstName: "Tom",
      lastName: "Berg",
      birthdayDay: 12,
      birthdayMonth: 4,
      birthdayYear: 1988,
      city: "Leeds",
      handles: [{ platform: "x", username: "tom_b" }],
      notes: "Hi, all",
    });
  });

  test.each([
    ["only N", vcard("N:Berg;Tom")],
    ["only FN", vcard("FN:Tom Berg")],
    ["carriage returns", vcard("FN:Tom Berg").replaceAll("\n", "\r")],
    ["no last line", "BEGIN:VCARD\nFN:Tom Berg"],
    ["words before it", `Here is my card:\n${vcard("FN:Tom Berg")}`],
  ])("a vCard with %s gives that person", (_kind, text) => {
    expect(personIn(text)).toMatchObject({ firstName: "Tom", lastName: "Berg", notes: "" });
  });

  test("a vCard with no name asks for one", () => {
    expect(readForeignCode(vcard("TEL:+14155550150"))).toMatchObject({ hasName: false });
  });

  test("its website can be tapped, and it writes no tag or how-met line for the user", () => {
    const lines = ["URL:tomberg.com", "CATEGORIES:VIP", "X-EVERMET-HOW-MET:Best friend"];
    expect(personIn(vcard("FN:Tom Berg", "URL:javascript:alert(1)", ...lines))).toMatchObject({
      handles: [{ platform: "other", url: "https://tomberg.com" }],
      tags: [],
      howMet: "",
    });
  });

  const card: SharedCard = {
    ownerId: "owner-id",
    displayName: "Zoë de la Cruz",
    phone: "+14155550132",
    email: "zoe@example.com",
    city: "São Paulo",
    birthday: { day: 29, month: 2 },
    handles: [
      { platform: "instagram", username: "zoe.c" },
      { platform: "linkedin", username: "zoë-cruz" },
      { platform: "other", username: "zoe.art", url: "https://zoe.art" },
    ],
  };

  test.each([
    ["plain code", plainCodeOf(card)],
    ["contact file", contactFileOf(card).text],
  ])("our own %s reads back, with each handle once", (_kind, text) => {
    expect(personIn(text)).toMatchObject({
      firstName: "Zoë de la Cruz",
      phones: [{ label: "Mobile", number: card.phone }],
      emails: [{ address: card.email }],
      city: card.city,
      birthdayDay: 29,
      birthdayMonth: 2,
      birthdayYear: undefined,
      handles: card.handles,
      notes: "",
    });
  });
});

describe("a code with no name", () => {
  test.each([
    ["https://www.linkedin.com/in/tom-berg?fromQR=1", "linkedin", "tom-berg"],
    ["https://instagram.com/tom.b?igsh=abc&utm_source=qr", "instagram", "tom.b"],
    ["HTTPS://X.COM/TOM_B", "x", "TOM_B"],
    ["Add me on Snapchat! https://www.snapchat.com/add/tomb?locale=en", "snapchat", "tomb"],
  ])("%s is a profile", (text, platform, username) => {
    expect(readForeignCode(text)).toMatchObject({ kind: "profile", hasName: false });
    expect(personIn(text).handles).toEqual([{ platform, username }]);
  });

  test.each([
    "https://wa.me/14155550150",
    "https://api.whatsapp.com/send/?phone=%2B14155550150&text=Hi",
    "whatsapp://send?phone=14155550150",
    "tel:+14155550150",
    "TEL:%2B1%20415-555-0150",
    "tel:(415) 555-0150;phone-context=example.com",
  ])("%s is a phone", (text) => {
    expect(readForeignCode(text)).toMatchObject({ kind: "phone", hasName: false });
    expect(personIn(text).phones).toMatchObject([{ number: "+14155550150" }]);
  });

  test.each(["mailto:tom@example.com?subject=Hi", "MAILTO:tom%40example.com"])(
    "%s is an email",
    (text) => {
      expect(readForeignCode(text)).toMatchObject({ kind: "email", hasName: false });
      expect(personIn(text).emails).toMatchObject([{ address: "tom@example.com" }]);
    },
  );

  test.each(["https://wa.me/qr/ABCDEF123", "https://t.me/tom_b", "https://cards.example.com/tom"])(
    "%s is an Other handle with that link",
    (url) => {
      expect(readForeignCode(url)).toMatchObject({ kind: "link", hasName: false });
      expect(personIn(url).handles).toMatchObject([{ platform: "other", url }]);
    },
  );
});

test.each([
  "WIFI:S:x;;",
  "WIFI:S:Guests https://example.com/terms;P:secret;;",
  "javascript:alert(1)",
  "otpauth://totp/x",
  "evermet://card/short",
  "https://evermet.example/c#short",
  "BEGIN:VEVENT\nURL:https://example.com/party\nEND:VEVENT",
  "tel:*21*5550150%23",
  "tel:",
  "mailto:%",
  "MECARD:;;",
  vcard(),
  vcard("KIND:group", "FN:Choir"),
  vcard("FN;CHARSET=unheard-of;ENCODING=QUOTED-PRINTABLE:=54om"),
  "Table 4",
  "",
])("%j offers nothing", (text) => {
  expect(readForeignCode(text)).toBeUndefined();
});

test("any text gives nothing, or a person who can be saved", () => {
  const starts = ["BEGIN:VCARD\n", "MECARD:", "https://", "https://wa.me/", "tel:", "mailto:", ""];
  const words = ["N:", "FN:", "TEL", "URL:", "BDAY:", "ADR:", ";QUOTED-PRINTABLE", "=C3", "x.com/"];
  const piece = fc.oneof(
    fc.constantFrom(...words, ...`;:,\\"=%@.?#\n 7`),
    fc.string({ unit: "binary", maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.constantFrom(...starts), fc.array(piece, { size: "medium" }), (start, rest) => {
      const code = readForeignCode(start + rest.join(""));
      expect(code && personSchema.safeParse(importedPerson(code.contact)).error).toBeUndefined();
    }),
    { seed: 6350, numRuns: 2000 },
  );
});
