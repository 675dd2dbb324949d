import { peopleIn } from "@/test/support/contactFiles";

import { born, card } from "./support";

const QP = "ENCODING=QUOTED-PRINTABLE";

test.each([
  ["Outlook's character set", [`NOTE;CHARSET=Windows-1252;${QP}:Caf=E9`], { notes: "Café" }],
  [
    "a soft break before an empty line",
    [`NOTE;${QP}:a=3Bb=`, "", "TEL:+14155550132"],
    { notes: "a;b", phones: [{ number: "+14155550132" }] },
  ],
  ["a soft break before the card's end", [`NOTE;${QP}:ab=`], { notes: "ab" }],
  [
    "Samsung's encoded label",
    [`TEL;X-CUSTOM(CHARSET=UTF-8,${QP},=C5=81=C3=B3=64=C5=BA):+14155550132`],
    { phones: [{ label: "Łódź" }] },
  ],
  [
    "Apple's and Google's label keys",
    ["a.TEL:111", "a.X-ABLabel:_$!<AssistantPhone>!$_", "b.TEL:222", "b.X-ABLabel:GRAND_CENTRAL"],
    { phones: [{ label: "Assistant phone" }, { label: "Google Voice" }] },
  ],
  [
    "a colon inside a quoted parameter",
    ['ADR;GEO="geo:53.8,-1.5";TYPE=home:;;;Leeds;;;'],
    { city: "Leeds", notes: "" },
  ],
  ["Google's own groups", ["CATEGORIES:myContacts,Choir,starred"], { tags: ["Choir"] }],
  ["Android's own group", ["CATEGORIES:My Contacts"], { tags: [] }],
  ["Thunderbird's list of groups", ["CATEGORIES:Choir\\, Work"], { tags: ["Choir", "Work"] }],
  [
    "Android's birthday event",
    ["X-ANDROID-CUSTOM:vnd.android.cursor.item/contact_event;1990-05-09;3;;;"],
    born(9, 5, 1990),
  ],
  ["a birthday in words", ["BDAY;VALUE=text:circa 1980"], { notes: "Birthday: circa 1980" }],
  ["a birthday in either order", ["BDAY:03/04/1990"], { notes: "Birthday: 03/04/1990" }],
  ["a line that is no property", ["stray words", "NOTE:Kept"], { notes: "Kept" }],
])("a card with %s", async (_kind, lines, expected) => {
  expect((await peopleIn(card("FN:Ana", ...lines))).people).toMatchObject([expected]);
});

test("a card that holds an assistant's card gives both people, each with their own number", async () => {
  const assistant = card("FN:Ben", "TEL:+14155550133").trim();
  const ana = card("FN:Ana", "AGENT:", assistant, "TEL:+14155550132");
  expect(await peopleIn(ana + card("FN:Cy"))).toMatchObject({
    people: [
      { firstName: "Ana", phones: [{ number: "+14155550132" }] },
      { firstName: "Ben", phones: [{ number: "+14155550133" }] },
      { firstName: "Cy" },
    ],
    skipped: 0,
  });
});

describe("a card that has no end after its assistant's card", () => {
  const unended = `BEGIN:VCARD\r\nFN:Ana\r\nAGENT:\r\n${card("FN:Ben")}`;

  test("is counted, and every whole card is read", async () => {
    expect(await peopleIn(card("FN:Al") + unended + card("FN:Cy") + card("FN:Di"))).toMatchObject({
      people: ["Al", "Ben", "Cy", "Di"].map((firstName) => ({ firstName })),
      skipped: 1,
      cutShort: false,
    });
  });

  test("still gives the assistant where the file stops there", async () => {
    expect(await peopleIn(card("FN:Al") + unended)).toMatchObject({
      people: [{ firstName: "Al" }, { firstName: "Ben" }],
      cutShort: true,
    });
  });
});

test("cards that open inside each other and never end are counted, and the rest are read", async () => {
  const unended = "BEGIN:VCARD\r\nFN:Ben\r\nAGENT:\r\n".repeat(4);
  expect(await peopleIn(unended + card("FN:Cy"))).toMatchObject({
    people: [{ firstName: "Cy" }],
    skipped: 4,
  });
});

test.each([
  ["has no end", "BEGIN:VCARD\r\nFN:Ben\r\n"],
  ["has no start", "FN:Ben\r\nEND:VCARD\r\n"],
  ["names nobody", card("NOTE:Call back")],
  ["is in an unknown character set", card(`FN;CHARSET=unheard-of;${QP}:=42en`)],
  ["has a name that doesn't decode", card(`FN;${QP}:J=FCrgen`)],
])("a card that %s is counted, and the rest are read", async (_kind, bad) => {
  expect(await peopleIn(card("FN:Ana") + bad + card("FN:Cy"))).toMatchObject({
    people: [{ firstName: "Ana" }, { firstName: "Cy" }],
    skipped: 1,
    cutShort: false,
  });
});

test("files that were joined end to end are all read", async () => {
  const { people } = await peopleIn(`${card("FN:Ana").trim()}\ufeff${card("FN:Ben")}`);
  expect(people).toMatchObject([{ firstName: "Ana" }, { firstName: "Ben" }]);
});

test("a file that is cut inside a letter is only cut short", async () => {
  const bytes = Buffer.from(`${card("FN:Ana")}BEGIN:VCARD\r\nFN:Zoë`).subarray(0, -1);
  expect(await peopleIn(bytes)).toMatchObject({ people: [{ firstName: "Ana" }], cutShort: true });
});

test("an iCloud group tags its members, also those that come after it", async () => {
  const group = ["X-ADDRESSBOOKSERVER-KIND:group", "X-ADDRESSBOOKSERVER-MEMBER:urn:uuid:AB-1"];
  const text = card("FN:Choir", ...group) + card("FN:Ana", "UID:ab-1") + card("FN:Ben");
  expect((await peopleIn(text)).people).toMatchObject([{ tags: ["Choir"] }, { tags: [] }]);
});
