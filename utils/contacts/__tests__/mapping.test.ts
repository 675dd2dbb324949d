import type { PersonFields } from "@/protocol/person";
import { TODAY } from "@/test/support/importedPerson";
import type { Contact } from "@/types/addressBook";
import { ageOf } from "@/utils/birthdays/birthdays";
import { birthdayOf } from "@/utils/people/fields";

import { applyContact } from "../apply";
import { readContact } from "../read";

function imported(contact: Partial<Contact>, region = "US", into?: PersonFields) {
  const read = readContact({ id: "1", ...contact }, { region, today: TODAY });
  const { fields, remarks } = applyContact(into, read, "phone:1");
  return { ...fields, remarks: [...read.remarks, ...remarks] };
}

const phones = (...numbers: string[]) => ({ phones: numbers.map((number) => ({ number })) });

describe("names", () => {
  test.each<[Partial<Contact>, string, string]>([
    [{ familyName: "Okafor" }, "", "Okafor"],
    [{ company: "Harbor Dental" }, "Harbor Dental", ""],
    [{ fullName: "Harbor Dental", company: "Harbor Dental" }, "Harbor Dental", ""],
    [phones("(415) 555-0132"), "(415) 555-0132", ""],
    [{ givenName: " \u200e", emails: [{ address: "a@example.com" }] }, "a@example.com", ""],
    [{ fullName: "", nickname: "Coach", ...phones("555-0132") }, "Coach", ""],
    [{ extraNames: [{ label: "default", name: "Coach" }] }, "Coach", ""],
    [{ prefix: "Mrs", familyName: "Okafor" }, "Mrs", "Okafor"],
    [{ givenName: "Robert", familyName: "Ellison", suffix: "Jr." }, "Robert", "Ellison Jr."],
    [{ givenName: "娜", familyName: "李" }, "娜", "李"],
    [{ givenName: "娜", familyName: "李", suffix: "PhD" }, "李娜", "PhD"],
    [{ givenName: " Ana\n\0María " }, "Ana María", ""],
    [{}, "No name", ""],
  ])("%j is named %j %j, with nothing left over", (contact, firstName, lastName) => {
    expect(imported(contact)).toMatchObject({ firstName, lastName, notes: "", remarks: [] });
  });

  test("a middle name joins the first, and the company and title go to notes", () => {
    const name = { givenName: "Mary", middleName: "Jane", familyName: "Watson" };
    expect(imported({ ...name, company: "Acme", jobTitle: "Editor" })).toMatchObject({
      firstName: "Mary Jane",
      lastName: "Watson",
      notes: "Company: Acme\nJob title: Editor",
      source: "import",
      remindersOn: true,
      remarks: ["work"],
    });
  });
});

describe("phones and emails", () => {
  test("one number written two ways is one phone", () => {
    const person = imported(phones("(415) 555-0132", "+1 415-555-0132"));
    expect(person.phones).toMatchObject([{ number: "+14155550132" }]);
  });

  test("a number that parses as German keeps its original text", () => {
    expect(imported(phones("(415) 555-0132"), "DE").phones).toEqual([
      { label: "", number: "+494155550132", original: "(415) 555-0132" },
    ]);
  });

  test("short codes, partial numbers and extensions are kept as written", () => {
    const written = ["*86", "555-0132", "+1 415 555 0132 x204"];
    expect(imported(phones(...written)).phones.map(({ number }) => number)).toEqual(written);
  });

  test.each([
    ["mobile", "Mobile"],
    ["faxWork", "Work fax"],
    ["companyMain", "Company main"],
    ["iPhone", "iPhone"],
    ["_$!<Car>!$_", "Car"],
    ["the McKay cabin", "the McKay cabin"],
    [null, ""],
  ])("the label %j reads %j", (label, readable) => {
    expect(imported({ phones: [{ label, number: "*86" }] }).phones[0]?.label).toBe(readable);
  });

  test("one address written several ways is one email", () => {
    const written = [" ana@example.com", "mailto:Ana@Example.com", "Ana <ana@example.com>"];
    expect(imported({ emails: written.map((address) => ({ address })) })).toMatchObject({
      emails: [{ address: "ana@example.com" }],
      notes: "",
    });
  });

  test("text that is no email or no number goes to notes", () => {
    const emails = [{ address: "n/a" }, { address: null }];
    expect(imported({ givenName: "Dana", emails, ...phones("ask Jo") })).toMatchObject({
      phones: [],
      emails: [],
      notes: "Phone: ask Jo\nEmail: n/a",
      remarks: ["badPhone", "badEmail"],
    });
  });
});

describe("dates", () => {
  test.each([1604, null, undefined, 0, 1, 2028, 2 ** 63])("the year %s is no year", (year) => {
    const birthday = birthdayOf(imported({ birthday: { day: 9, month: 5, year } }))!;
    expect(birthday).toEqual({ day: 9, month: 5 });
    expect(ageOf(birthday, Date.UTC(2027, 0, 7))).toBeUndefined();
  });

  test("linked accounts' birthdays agree on one, and other dates go to notes", () => {
    const person = imported({
      dates: [
        { label: "birthday", date: null },
        { label: "birthday", date: { day: 2, month: 1 } },
        { label: "Birthday", date: { day: 2, month: 1, year: 1986 } },
        { label: "birthday", date: { day: 1, month: 2, year: 1986 } },
        { label: "anniversary", date: { day: 18, month: 6, year: 2030 } },
      ],
    });
    expect(birthdayOf(person)).toEqual({ day: 2, month: 1, year: 1986 });
    expect(person.notes).toBe("Other birthday: 1 February 1986\nAnniversary: 18 June 2030");
  });

  test("a birthday that never was goes to notes", () => {
    const person = imported({ birthday: { day: 29, month: 2, year: 1991 } });
    expect(birthdayOf(person)).toBeUndefined();
    expect(person.notes).toBe("Birthday: day 29 of month 2, 1991");
    expect(person.remarks).toEqual(["badBirthday"]);
  });
});

test("profiles and profile links become handles, and other links go to notes", () => {
  const person = imported({
    socialProfiles: [
      { service: "Twitter", username: "@ana_r" },
      { service: "Facebook", username: "Ana Ruiz", url: "http://facebook.com/profile.php?id=42" },
      { service: "Flickr", username: "anar", url: "x-apple:anar" },
    ],
    imAddresses: [{ service: "Skype", username: "ana.r" }],
    urlAddresses: [
      { url: "https://www.instagram.com/ana.ruiz/?hl=en" },
      { url: "x.com/Ana_R" },
      { url: "javascript:alert(1)" },
    ],
  });
  expect(person.handles).toEqual([
    { platform: "x", username: "ana_r" },
    { platform: "facebook", username: "42" },
    { platform: "instagram", username: "ana.ruiz" },
  ]);
  expect(person.notes).toBe("Flickr: anar\nSkype: ana.r\nWebsite: javascript:alert(1)");
});

test("the city is the home one, and fuller addresses and relatives go to notes", () => {
  const person = imported({
    addresses: [
      { label: "work", street: "Unit 4\n1 Dock Road", city: "Leeds", postcode: "LS1" },
      { label: "home", city: "York" },
    ],
    relations: [{ label: "sisterInLaw", name: "Bea" }],
  });
  expect(person.city).toBe("York");
  expect(person.notes).toBe("Sister in law: Bea\nWork address: Unit 4, 1 Dock Road, Leeds, LS1");
});

describe("limits", () => {
  test("a name that is too long is shortened, and kept whole in notes", () => {
    expect(imported({ givenName: "😀".repeat(201) })).toMatchObject({
      firstName: `${"😀".repeat(199)}…`,
      notes: `First name: ${"😀".repeat(201)}`,
      remarks: ["tooLong"],
    });
  });

  test("a long note is cut, but never what the user wrote", () => {
    const note = "n".repeat(2001);
    expect(imported({ note })).toMatchObject({
      notes: `${"n".repeat(1999)}…`,
      remarks: ["notesCut"],
    });
    const own = { ...imported({}), notes: "o".repeat(2000) };
    expect(imported({ note }, "US", own)).toMatchObject({
      notes: own.notes,
      remarks: ["notesCut"],
    });
  });

  test.each([
    [200, []],
    [201, ["noRoom"]],
  ])("of %i numbers, 200 come in", (count, remarks) => {
    const person = imported(phones(...Array.from({ length: count }, (_, index) => `*${index}`)));
    expect([person.phones.length, person.remarks]).toEqual([200, remarks]);
  });
});

test("a note that has grown on the phone adds only its new line", () => {
  const before = imported({ note: "Bass\r\n\r\nTent" });
  expect(imported({ note: "Bass\n\nTent\nMoved" }, "US", before).notes).toBe("Bass\n\nTent\nMoved");
});

test.each<[string, Partial<Contact>, string[]]>([
  ["Mike", { givenName: "Mike (do not answer)" }, ["Mike", ""]],
  ["Ana", { givenName: "Ana", familyName: "de la Cruz" }, ["Ana", "de la Cruz"]],
  ["555-0132", { givenName: "Mary Jane", familyName: "Watson" }, ["Mary Jane", "Watson"]],
  ["555-0132", { givenName: "太郎", familyName: "山田" }, ["太郎", "山田"]],
])("the entry %s, updated from %j, is named %j", (firstName, contact, name) => {
  const updated = imported(contact, "US", { ...imported(phones("555-0132")), firstName });
  expect([updated.firstName, updated.lastName]).toEqual(name);
});
