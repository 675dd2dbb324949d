import { ContactImport } from "../contactImport";
import { bulkActionOf } from "../selection";
import { contact, crowd, openImport, runImport, setUpPhones, shownNames } from "./support";

const newPhone = setUpPhones();
const ANA = contact(2, "Ana Ruiz", "(415) 555-0132", "ana@example.com");
const KOFI = contact(3, "Kofi Mensah", "+44 20 7946 0958");

const ticked = ({ selection }: ContactImport) => [...selection.store.getState().ticks.keys()];

/** Resolves once the list has dealt with all that it was told so far. */
const settled = ({ list }: ContactImport) => list.markAgain();

describe("permission", () => {
  test("nothing is asked or read until the user goes on", async () => {
    const { device, account } = await newPhone([ANA]);
    const visit = new ContactImport(device, account);
    await visit.list.open();
    expect(visit.list.store.getState()).toEqual({
      access: "undetermined",
      reading: "done",
      rows: [],
    });
    expect(await device.addressBook.access()).toBe("undetermined");
  });

  test("it is checked again on each return to the app", async () => {
    const phone = await newPhone([ANA]);
    const { addressBook, foreground } = phone.device;
    addressBook.contactsAccess = "denied";
    const visit = await openImport(phone);
    async function returnWith(access: "granted" | "denied") {
      foreground.set(false);
      addressBook.contactsAccess = access;
      foreground.set(true);
      await settled(visit);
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
    await visit.list.chooseMore();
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
    await visit.list.requestAccess();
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
    await visit.list.refresh();
    expect([visit.list.store.getState().reading, shownNames(visit).length]).toEqual(["done", 700]);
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
    await visit.list.requestAccess();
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

  test("search finds names, companies, numbers and emails", async () => {
    const soren = { ...contact(4, "Søren Vest"), company: "Café Nørd" };
    const visit = await openImport(await newPhone([ANA, KOFI, soren]));
    for (const [query, name] of Object.entries({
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
