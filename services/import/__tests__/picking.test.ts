import type { TestPhone } from "@/test/support/phone";
import { blankPerson } from "@/utils/people/fields";

import { ContactImport } from "../contactImport";
import { bulkActionOf, countPassedOver } from "../selection";
import { contact, crowd, openImport, runImport, setUpPhones, shownNames } from "./support";

const newPhone = setUpPhones();
const ANA = contact(2, "Ana Ruiz", "(415) 555-0132", "ana@example.com");
const KOFI = contact(3, "Kofi Mensah", "+44 20 7946 0958");

const ticked = ({ selection }: ContactImport) => [...selection.store.getState().ticks.keys()];

/** Leaves the app, comes back, and waits for the list to follow. */
async function leaveAndReturn({ device }: TestPhone, { addressBook, list }: ContactImport) {
  const checked = new Promise((resolve) => addressBook.store.subscribe(resolve));
  device.foreground.set(false);
  device.foreground.set(true);
  await checked;
  await list.markAgain();
}

describe("permission", () => {
  test("nothing is asked or read until the user goes on", async () => {
    const { device, account } = await newPhone([ANA]);
    const visit = new ContactImport(device, account);
    await visit.addressBook.open();
    expect(visit.addressBook.store.getState()).toEqual({ access: "undetermined" });
    expect(shownNames(visit)).toEqual([]);
    expect(await device.addressBook.access()).toBe("undetermined");
  });

  test("it is checked again on each return to the app", async () => {
    const phone = await newPhone([ANA]);
    const { addressBook } = phone.device;
    addressBook.contactsAccess = "denied";
    const visit = await openImport(phone);
    async function returnWith(access: "granted" | "denied") {
      addressBook.contactsAccess = access;
      await leaveAndReturn(phone, visit);
    }

    await returnWith("granted");
    expect(shownNames(visit)).toEqual(["Ana Ruiz"]);
    visit.selection.toggle("2");
    await returnWith("denied");
    expect([shownNames(visit), ticked(visit)]).toEqual([[], []]);
  });

  test("choosing more under limited access keeps the ticks", async () => {
    const phone = await newPhone(crowd(50));
    phone.device.addressBook.contactsAccess = "limited";
    const visit = await openImport(phone);
    expect(shownNames(visit)).toHaveLength(3);
    visit.selection.toggle("1001");
    await visit.addressBook.chooseMore();
    expect([shownNames(visit).length, ticked(visit)]).toEqual([6, ["1001"]]);
  });
});

describe("reading", () => {
  test("each page is listed as it comes, and a tick on the first survives the rest", async () => {
    const { device, account } = await newPhone(crowd(1200));
    const visit = new ContactImport(device, account);
    const sizes: number[] = [];
    visit.list.store.subscribe(({ rows }) => {
      if (rows.length > 0 && sizes.push(rows.length) === 1) visit.selection.toggle("1000");
    });
    visit.open();
    await visit.addressBook.requestAccess();
    expect([sizes, ticked(visit)]).toEqual([[500, 1000, 1200], ["1000"]]);
  });

  test("a read that fails halfway keeps what it has, and can be tried again", async () => {
    const phone = await newPhone(crowd(700));
    phone.device.addressBook.contactsFailFrom = 500;
    const visit = await openImport(phone);
    expect([visit.list.store.getState().reading, shownNames(visit).length]).toEqual([
      "failed",
      500,
    ]);
    phone.device.addressBook.contactsFailFrom = undefined;
    await visit.addressBook.refresh();
    expect([visit.list.store.getState().reading, shownNames(visit).length]).toEqual(["done", 700]);
  });

  test("a contact added while the app was away is listed, and the ticks stay", async () => {
    const phone = await newPhone([ANA]);
    const visit = await openImport(phone);
    visit.selection.toggle("2");
    phone.device.addressBook.contacts = [ANA, KOFI];
    await leaveAndReturn(phone, visit);
    expect([shownNames(visit), ticked(visit)]).toEqual([["Ana Ruiz", "Kofi Mensah"], ["2"]]);
  });

  test("a contact that comes on two pages is listed once", async () => {
    const contacts = crowd(500);
    const visit = await openImport(await newPhone([...contacts, contacts[499]!]));
    expect(shownNames(visit)).toHaveLength(500);
  });

  test("closing the screen stops the reading", async () => {
    const { device, account } = await newPhone(crowd(2000));
    const readPage = jest.spyOn(device.addressBook, "readPage");
    const visit = new ContactImport(device, account);
    const close = visit.open();
    visit.list.store.subscribe(({ rows }) => rows.length > 0 && close());
    await visit.addressBook.requestAccess();
    expect(readPage).toHaveBeenCalledTimes(1);
  });
});

describe("picking", () => {
  test("the list is alphabetical, and starts with no ticks", async () => {
    const names = ["Zoe", "Éric", "eva", "Łukasz", "Mia"];
    const visit = await openImport(await newPhone(names.map((name, id) => contact(id, name))));
    expect(shownNames(visit)).toEqual(["Éric", "eva", "Łukasz", "Mia", "Zoe"]);
    expect(ticked(visit)).toEqual([]);
  });

  test("search finds names, companies, cities, numbers and emails", async () => {
    const soren = {
      ...contact(4, "Søren Vest"),
      company: "Café Nørd",
      addresses: [{ city: "Utrecht" }],
    };
    const visit = await openImport(await newPhone([ANA, KOFI, soren]));
    for (const [query, name] of Object.entries({
      utrecht: "Søren Vest",
      SOREN: "Søren Vest",
      "cafe nord": "Søren Vest",
      "4155550132": "Ana Ruiz",
      "415-555": "Ana Ruiz",
      "020 7946": "Kofi Mensah",
      "ana@ex": "Ana Ruiz",
    })) {
      visit.selection.search(query);
      expect(shownNames(visit)).toEqual([name]);
    }
  });

  test("Select all and Clear act on what the search shows, and leave out who is in the book", async () => {
    const phone = await newPhone([ANA, KOFI, contact(4, "Ana Silva"), contact(5, "Zoe")]);
    await runImport(phone, [2]);
    const visit = await openImport(phone);
    const { selection } = visit;
    selection.toggle("3");
    selection.search("ana");
    expect(bulkActionOf(selection.store.getState())).toBe("selectAll");
    selection.selectAll();
    expect(ticked(visit)).toEqual(["3", "4"]);
    expect(bulkActionOf(selection.store.getState())).toBe("clear");
    selection.clear();
    expect(ticked(visit)).toEqual(["3"]);
  });

  test("the review shows every tick whatever was searched, and keeps an unticked row in view", async () => {
    const visit = await openImport(await newPhone([ANA, KOFI, ...crowd(5)]));
    visit.selection.toggle("2");
    visit.selection.search("Kofi");
    visit.selection.toggle("3");
    visit.selection.review(true);
    visit.selection.toggle("2");
    expect([shownNames(visit), ticked(visit)]).toEqual([["Ana Ruiz", "Kofi Mensah"], ["3"]]);
  });
});

test("Undo brings back the hand picks after Select all and Clear, until the next tick", async () => {
  const visit = await openImport(await newPhone([ANA, KOFI]));
  const { selection } = visit;
  selection.toggle("3");
  selection.selectAll();
  selection.clear();
  selection.undoBulk();
  expect(ticked(visit)).toEqual(["3"]);

  selection.clear();
  selection.toggle("2");
  expect(selection.store.getState().handPicked).toBeUndefined();
});

describe("among thousands", () => {
  const born = { label: "birthday", date: { day: 9, month: 5, year: 1990 } };

  test.each([
    [["people"], ["Ana (gym)", "Ana Ruiz", "Kofi Mensah"]],
    [["birthday"], ["Ana Ruiz", "Kofi Mensah"]],
    [["notInBook"], ["Ana (gym)", "Harbor Dental", "Kofi Mensah", "555-0100", "555-0101"]],
    [["possibleMatch"], ["Ana (gym)"]],
    [["birthday", "notInBook"], ["Kofi Mensah"]],
  ])("the filters %j show %j", async (filters, names) => {
    const phone = await newPhone([
      { ...ANA, birthday: born.date },
      { ...KOFI, dates: [born] },
      contact(4, "Ana (gym)", "4155550132"),
      { id: "5", company: "Harbor Dental" },
      contact(6, "", "555-0100"),
      { ...contact(7, "", "555-0101"), fullName: "555-0101" },
    ]);
    await runImport(phone, [2]);
    const visit = await openImport(phone);
    visit.selection.filter(filters);
    await visit.list.markAgain();
    expect(shownNames(visit)).toEqual(names);
  });

  test("Select all leaves possible matches unticked, counts them and leads to them", async () => {
    const phone = await newPhone([ANA, KOFI, contact(4, "Ana (gym)", "4155550132")]);
    await runImport(phone, [2]);
    const visit = await openImport(phone);
    const { selection } = visit;
    selection.selectAll();
    expect([ticked(visit), countPassedOver(selection.store.getState())]).toEqual([["3"], 1]);

    await phone.account.book.add({ ...blankPerson("manual"), firstName: "Kofi Mensah" });
    await visit.list.markAgain();
    expect([ticked(visit), countPassedOver(selection.store.getState())]).toEqual([[], 2]);
    selection.showPossibleMatches();
    expect(shownNames(visit)).toEqual(["Ana (gym)", "Kofi Mensah"]);
  });

  test("namesakes' rows show what tells them apart", async () => {
    const { list } = await openImport(
      await newPhone([
        contact(1, "John Smith", "555-0140", "555-0181"),
        contact(2, "John Smith", "555-0140", "555-0196"),
        { ...contact(3, "John Smith", "555-0140"), dates: [born] },
        contact(4, "John Smith", "555-0177", "john@example.com"),
      ]),
    );
    expect(list.store.getState().rows.map(({ detail }) => detail)).toEqual([
      "555-0181 · 555-0140",
      "555-0196 · 555-0140",
      "Born 9 May 1990 · 555-0140",
      "555-0177",
    ]);
  });
});
