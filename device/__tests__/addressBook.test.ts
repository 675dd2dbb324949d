import { Contact, ContactField, ContactsSortOrder } from "expo-contacts";
import { Platform } from "react-native";

import type { createNativeContacts } from "@/test/fakes/nativeContacts";
import { importedPerson } from "@/test/support/importedPerson";

import { addressBook } from "../addressBook";

jest.mock("expo-contacts", () => {
  const core = jest.requireMock("expo-modules-core");
  const { createNativeContacts } = jest.requireActual("@/test/fakes/nativeContacts");
  const native = createNativeContacts(core.Platform.OS);
  jest.spyOn(core, "requireNativeModule").mockReturnValueOnce(native);
  return { ...jest.requireActual("expo-contacts"), phone: native.phone };
});

const { phone } = jest.requireMock<ReturnType<typeof createNativeContacts>>("expo-contacts");

const ANA = {
  id: "2",
  givenName: "Ana",
  familyName: "Ruiz",
  nickname: "Anita",
  extraNames: [{ label: "default", name: "Anita" }],
  note: "Climbs on Tuesdays",
  phones: [{ label: Platform.select({ ios: "other", default: null }), number: "(415) 555-0132" }],
  socialProfiles: [{ label: "other", service: "Twitter", username: "ana_r", url: "" }],
  urlAddresses: [{ label: "homepage", url: "https://twitter.com/ana_r" }],
  events: [
    { label: "birthday", text: "--02-29" },
    { label: "anniversary", text: "--06-18" },
  ],
};

async function readAs(id: string) {
  const contact = (await addressBook.readPage(0, 500)).find((listed) => listed.id === id)!;
  const dates = await addressBook.readDates(contact);
  return importedPerson({ ...contact, dates });
}

beforeEach(() => {
  Object.assign(phone, { contacts: [ANA], status: "granted", answer: "granted" });
});

test.each(["granted", "denied"])("asks only when told to, and reports %s", async (answer) => {
  Object.assign(phone, { status: "undetermined", answer });
  expect(await addressBook.access()).toBe("undetermined");
  expect(await addressBook.requestAccess()).toBe(answer);
  expect(await addressBook.access()).toBe(answer);
});

test("a read without permission rejects", async () => {
  phone.status = "denied";
  await expect(addressBook.readPage(0, 500)).rejects.toThrow("permission");
});

test("pages follow one another in the order of given names", async () => {
  const names = Array.from({ length: 1200 }, (_, index) => `Person ${1000 + index}`);
  phone.contacts = names.map((givenName) => ({ id: givenName, givenName })).reverse();
  const pages = await Promise.all([0, 500, 1000].map((at) => addressBook.readPage(at, 500)));
  expect(pages.map((page) => page.length)).toEqual([500, 500, 200]);
  expect(pages.flat().map(({ givenName }) => givenName)).toEqual(names);
});

test("a contact reads the same on both systems, but for the note that iOS withholds", async () => {
  const ana = await readAs("2");
  expect(ana).toMatchObject({
    firstName: "Ana",
    lastName: "Ruiz",
    phones: [{ number: "+14155550132" }],
    birthdayDay: 29,
    birthdayMonth: 2,
    handles: [{ platform: "x", username: "ana_r" }],
  });
  expect(ana.birthdayYear).toBeUndefined();
  expect(ana.notes.split(/\n+/)).toEqual([
    "Nickname: Anita",
    "Anniversary: 18 June",
    ...Platform.select({ ios: [], default: ["Climbs on Tuesdays"] }),
  ]);
});

test("the nulls and empty texts of a contact with only a company name it", async () => {
  phone.contacts = [
    { id: "7", company: "Harbor Dental", events: [{ label: "birthday", text: null }] },
  ];
  const dentist = await readAs("7");
  expect(dentist).toMatchObject({
    firstName: "Harbor Dental",
    lastName: "",
    phones: [],
    notes: "",
  });
  expect(dentist.birthdayDay).toBeUndefined();
});

if (Platform.OS === "android") {
  test("one unreadable date costs only that contact's dates", async () => {
    const events = [{ label: "birthday", text: "19780310" }];
    phone.contacts = [ANA, { id: "3", givenName: "Kofi", events }];
    await expect(Contact.getAllDetails([ContactField.DATES])).rejects.toThrow("Invalid date");
    await expect(Contact.getAllDetails([ContactField.BIRTHDAY])).rejects.toThrow("ContactField");

    expect(await readAs("2")).toMatchObject({ birthdayDay: 29, birthdayMonth: 2 });
    await expect(readAs("3")).rejects.toThrow("Invalid date");
  });
} else {
  test("it avoids the sort order that iOS rejects", async () => {
    const options = { sortOrder: ContactsSortOrder.UserDefault };
    await expect(Contact.getAllDetails([], options)).rejects.toThrow("SortOrder");
    expect(await addressBook.readPage(0, 500)).toHaveLength(1);
  });

  test("limited access shows 3 of 50 contacts, and more once they are chosen", async () => {
    Object.assign(phone, {
      contacts: Array.from({ length: 50 }, (_, index) => ({ id: String(index) })),
      status: "limited",
      sharedIds: ["1", "2", "3"],
      pickerIds: ["40"],
    });
    expect(await addressBook.access()).toBe("limited");
    expect(await addressBook.readPage(0, 500)).toHaveLength(3);
    await addressBook.chooseMore();
    expect(await addressBook.readPage(0, 500)).toHaveLength(4);
  });
}
