import { DAY_MS } from "@/test/faults/helpers";
import { loseReplies, MAYAS_PHONE, twoFriends } from "@/test/support/friends";
import { combinePeople } from "@/utils/combine/combine";
import { blankPerson, fullName } from "@/utils/people/fields";

import { candidatesForCard } from "../candidates";
import { duplicates, inbox, queue, queued, regenerate, scan } from "./support";

let server, maya, ben, phoneOf;
let serverTime;
beforeEach(async () => {
  serverTime = Date.now();
  ({ server, maya, ben, phoneOf } = await twoFriends({ now: () => (serverTime += 1000) }));
});
afterEach(() => server.close());

function addImportedMaya() {
  const phones = [{ label: "Work", number: MAYAS_PHONE }];
  return ben.account.book.add({ ...blankPerson("import"), firstName: "Maya (gym)", phones });
}

describe("scanning", () => {
  test("saves each person scanned, once", async () => {
    const cher = await phoneOf("cher");
    await cher.account.card.setValue("displayName", "Cher");
    await cher.sync();
    await Promise.all([scan(ben, maya.token), scan(ben, maya.token)]);
    await scan(ben, cher.token);
    expect(ben.people.map(fullName)).toEqual(["Cher", "Maya Okafor"]);
    expect(ben.people[1]).toMatchObject({ source: "scan", remindersOn: true, notes: "" });
  });

  test.each(["María José de la Cruz", "Cher", "李娜"])("shows %s exactly so", async (name) => {
    await maya.account.card.setValue("displayName", name);
    await maya.sync();
    await scan(ben, maya.token);
    expect(ben.people.map(fullName)).toEqual([name]);
  });

  test("needs a how-met line", async () => {
    await expect(scan(ben, maya.token, { howMet: "  " })).rejects.toThrow("how you met");
    await expect(queue(ben, maya.token, { howMet: "x".repeat(141) })).rejects.toThrow("140");
    expect(ben.people).toEqual([]);
  });

  test("knows one's own code, also one that another phone has just made", async () => {
    const other = await phoneOf("maya");
    await regenerate(other);
    await expect(scan(maya, other.token)).rejects.toThrow("This is your own code.");
    other.setOnline(false);
    await expect(scan(other, other.token)).rejects.toThrow("This is your own code.");
  });

  test("a rescan replaces the card's old number and keeps what the user wrote", async () => {
    await scan(ben, maya.token);
    const [before] = ben.people;
    const second = { label: "Home", number: "+13055550148" };
    const phones = [...before.phones, second];
    await ben.account.book.edit(before, {
      ...before,
      firstName: "May",
      notes: "Chalk bag",
      phones,
    });
    await maya.account.card.setValue("phone", "+14155550199");
    await maya.account.card.setShared("email", false);
    await maya.sync();

    await scan(ben, maya.token);
    expect(ben.people).toMatchObject([
      {
        firstName: "May",
        notes: "Chalk bag",
        howMet: "Climbing gym",
        phones: [{ number: "+14155550199" }, second],
        emails: [{ address: "maya@example.com" }],
      },
    ]);
  });

  test("someone who signed up anew is offered their old entry, if the name is the same", async () => {
    const id = await scan(ben, maya.token);
    await maya.session.deleteAccount();
    const again = await phoneOf("maya");
    await again.account.card.setValue("displayName", "maya okafor");
    await again.account.card.setShared("email", true);
    await again.sync();
    const { book, exchange } = ben.account;
    const { card } = await exchange.lookUp(again.token);
    expect(candidatesForCard(book, card)).toMatchObject({
      matches: [{ person: { id } }],
      likely: undefined,
    });
    expect(candidatesForCard(book, { ...card, displayName: "Sam Okafor" }).matches).toEqual([]);

    await queue(ben, again.token);
    await ben.sync();
    expect(duplicates(ben)).toMatchObject([{ kept: { id }, cause: "resembles" }]);
    await book.remove([duplicates(ben)[0].other.id]);
    await scan(ben, again.token, { intoId: id });
    expect(ben.people).toMatchObject([{ id, cardToken: again.token, city: "Leeds" }]);
  });

  test.each([
    ["a scan", scan],
    ["a queued scan", queue],
  ])("the date suggestion of %s is only ever a first line", async (_kind, save) => {
    const suggestion = { howMet: "Met on March 3, 2027", isSuggestion: true };
    await save(maya, ben.token, suggestion);
    await scan(ben, maya.token);
    await save(ben, maya.token, suggestion);
    await Promise.all([maya.sync(), ben.sync()]);
    expect(maya.people).toMatchObject([{ howMet: suggestion.howMet }]);
    expect(ben.people).toMatchObject([{ howMet: "Climbing gym", notes: "" }]);
  });

  test.each([
    ["online", scan],
    ["offline", queue],
  ])(
    "a rescan %s keeps the first line, and notes the second with its date",
    async (_kind, save) => {
      await scan(ben, maya.token, { howMet: "Climbing wall" });
      ben.device.clock.set(new Date(2027, 2, 3, 20).getTime());
      await save(ben, maya.token, { howMet: "Lisbon meetup" });
      await ben.sync();
      expect(ben.people).toMatchObject([
        { howMet: "Climbing wall", notes: "Also met: Lisbon meetup (3 March 2027)" },
      ]);
    },
  );

  test("Tom Berg, added by name alone, is offered and not assumed", async () => {
    const { book, exchange } = ben.account;
    const id = await book.add({ ...blankPerson("manual"), firstName: "Tom", lastName: "Berg" });
    await maya.account.card.setValue("displayName", "Tom Berg");
    await maya.sync();
    const { card } = await exchange.lookUp(maya.token);
    expect(candidatesForCard(book, card)).toMatchObject({
      matches: [{ person: { id } }],
      likely: undefined,
    });
    await scan(ben, maya.token, { intoId: id });
    expect(ben.people).toMatchObject([{ id, city: "Leeds" }]);
  });

  test("an entry with the same number is updated only when the user says so", async () => {
    const importedId = await addImportedMaya();
    const addedId = await scan(ben, maya.token);
    expect(ben.people).toHaveLength(2);

    await ben.account.book.remove([addedId]);
    await scan(ben, maya.token, { intoId: importedId });
    expect(ben.people).toMatchObject([
      { id: importedId, firstName: "Maya (gym)", city: "Leeds", phones: [{ label: "Work" }] },
    ]);
  });
});

describe("Refresh from card", () => {
  test("brings what changed", async () => {
    const id = await scan(ben, maya.token);
    await maya.account.card.setValue("city", "Lisbon");
    await maya.sync();
    expect(await ben.account.exchange.refresh(id)).toEqual([
      { field: "city", from: "Leeds", to: "Lisbon" },
    ]);
    await ben.sync();
    expect(await ben.account.exchange.refresh(id)).toEqual([]);
    expect(await ben.account.countUnsent()).toBe(0);
  });

  test("is cut off by a regenerate", async () => {
    const id = await scan(ben, maya.token);
    const before = ben.people;
    await regenerate(maya);
    await maya.account.card.setValue("phone", "+14155550199");
    await maya.sync();
    await expect(ben.account.exchange.refresh(id)).rejects.toThrow("This code is no longer valid.");
    expect(ben.people).toEqual(before);
  });
});

describe("a queued scan", () => {
  test("is kept once, survives a restart, and is dated the day of the scan", async () => {
    ben.setOnline(false);
    ben.device.clock.set(new Date(2027, 2, 3, 23, 30).getTime());
    await Promise.all(Array.from({ length: 30 }, () => queue(ben, maya.token, { sendBack: true })));
    await ben.restart();
    await ben.sync();
    expect(queued(ben).scans).toHaveLength(1);

    ben.device.clock.set(new Date(2027, 2, 5, 9).getTime());
    ben.setOnline(true);
    await ben.sync();
    await maya.sync();
    expect(ben.people).toMatchObject([{ howMet: "Night train", metDate: "2027-03-03" }]);
    expect(await ben.account.countUnsent()).toBe(0);
    expect(inbox(maya)).toHaveLength(1);
  });

  test.each([
    [200, "<html>Log in to the hotel's Wi-Fi</html>"],
    [404, "<html>Not found</html>"],
    [404, '{"message":"no route"}'],
  ])("stays queued after a foreign %s reply", async (status, body) => {
    await queue(ben, maya.token);
    ben.intercept = async (path, forward) =>
      path.startsWith("/cards/") ? new Response(body, { status }) : forward();
    await ben.sync();
    expect(ben.account.exchange.waitingScanOf(maya.token)).toBeDefined();
  });

  test("that was revoked stays as a notice with its line", async () => {
    await queue(ben, maya.token, { sendBack: true });
    await regenerate(maya);
    await ben.sync();
    await ben.restart();
    expect(queued(ben)).toMatchObject({
      scans: [{ howMet: "Night train", failure: { kind: "revoked" } }],
      swaps: [],
    });
    expect(ben.people).toEqual([]);
  });

  test("adds nobody if it is cancelled while its request is out", async () => {
    await queue(ben, maya.token, { sendBack: true });
    ben.intercept = async (path, forward) => {
      if (path.startsWith("/cards/")) await ben.account.exchange.dismiss(queued(ben).scans[0].id);
      return forward();
    };
    await ben.sync();
    await maya.sync();
    expect([ben.people, inbox(maya)]).toEqual([[], []]);
  });

  test("sends nothing back if it is cancelled while its person is being saved", async () => {
    await queue(ben, maya.token, { sendBack: true });
    const { book, exchange } = ben.account;
    book.store.subscribe(() => exchange.dismiss(queued(ben).scans[0].id));
    await ben.sync();
    await maya.sync();
    expect(inbox(maya)).toEqual([]);
  });

  test("gives way to the answers of a later scan of its code, but keeps its date", async () => {
    ben.device.clock.set(new Date(2027, 2, 3, 23, 30).getTime());
    await queue(ben, maya.token, { sendBack: true });
    ben.device.clock.set(new Date(2027, 2, 5, 9).getTime());
    await scan(ben, maya.token, { howMet: "Night train to Madrid", sendBack: false });
    await ben.sync();
    await maya.sync();
    expect(inbox(maya)).toEqual([]);
    expect(ben.people).toMatchObject([
      { howMet: "Night train to Madrid", metDate: "2027-03-03", notes: "" },
    ]);
  });

  test("whose line has no room in the notes says why, and keeps the line", async () => {
    await scan(ben, maya.token);
    await ben.account.book.edit(ben.people[0], { ...ben.people[0], notes: "n".repeat(1990) });
    await queue(ben, maya.token);
    await ben.sync();
    expect(queued(ben).scans).toMatchObject([
      { howMet: "Night train", failure: { message: expect.stringMatching(/Maya Okafor.*notes/) } },
    ]);
  });

  test("that a proxy keeps blocking holds back neither another scan nor a card", async () => {
    const stuck = "S".repeat(22);
    await queue(ben, stuck);
    await queue(ben, maya.token, { sendBack: true });
    ben.intercept = async (path, forward) =>
      path.includes(stuck) ? new Response("<html>Blocked</html>", { status: 403 }) : forward();
    await ben.sync();
    await ben.sync();
    await maya.sync();
    expect(queued(ben).scans).toMatchObject([{ token: stuck }]);
    expect(inbox(maya)).toHaveLength(1);
  });

  test("on two phones gives one entry, with the other line in its notes", async () => {
    const tablet = await phoneOf("ben");
    await queue(ben, maya.token);
    await queue(tablet, maya.token, { howMet: "Rooftop jazz" });
    await ben.sync();
    await tablet.sync();
    await ben.sync();
    expect(ben.people).toMatchObject([
      { howMet: "Night train", notes: expect.stringMatching(/^Also met: Rooftop jazz \(.+\)$/) },
    ]);
  });

  test("that adds a possible match leaves an offer to combine", async () => {
    const importedId = await addImportedMaya();
    await queue(ben, maya.token);
    await ben.sync();
    expect(ben.people).toHaveLength(2);
    expect(duplicates(ben)).toMatchObject([{ kept: { id: importedId }, cause: "resembles" }]);
  });
});

test("two phones that race leave two entries, which combine into one with both lines", async () => {
  const tablet = await phoneOf("ben");
  await scan(ben, maya.token);
  await scan(tablet, maya.token, { howMet: "Rooftop jazz" });
  await tablet.sync();
  await ben.sync();
  const [{ kept, other, cause }] = duplicates(ben);
  expect(cause).toBe("sameCard");

  await ben.account.book.combine(kept, other, combinePeople(kept, other));
  expect(ben.people).toMatchObject([
    { howMet: kept.howMet, notes: expect.stringContaining(`Also met: ${other.howMet}`) },
  ]);
  expect(duplicates(ben)).toEqual([]);
});

test("an imported number outlasts a combine and a change of the card's", async () => {
  const id = await addImportedMaya();
  await queue(ben, maya.token);
  await ben.sync();
  const [{ kept, other }] = duplicates(ben);
  await ben.account.book.combine(kept, other, combinePeople(kept, other));
  await ben.sync();
  await maya.account.card.setValue("phone", "+12125550199");
  await maya.sync();

  const tablet = await phoneOf("ben");
  await tablet.account.exchange.refresh(id);
  expect(tablet.people).toMatchObject([
    { phones: [{ label: "Work", number: MAYAS_PHONE }, { number: "+12125550199" }] },
  ]);
});

describe("a swap", () => {
  test("can be accepted offline, after a restart", async () => {
    await scan(ben, maya.token, { sendBack: true });
    await ben.sync();
    await maya.sync();
    maya.setOnline(false);
    await maya.restart();
    await maya.account.inbox.accept(inbox(maya)[0], { howMet: "He scanned me" });
    await maya.restart();
    expect(inbox(maya)).toEqual([]);

    maya.setOnline(true);
    await maya.sync();
    const tablet = await phoneOf("maya");
    expect(inbox(tablet)).toEqual([]);
    expect(tablet.people).toMatchObject([{ lastName: "Adeyemi", source: "swap" }]);
    expect(tablet.people[0].cardToken).toBeUndefined();
  });

  test.each([
    ["a scan", scan],
    ["a queued scan", queue],
  ])("from %s gains no field that is switched on after Save", async (_kind, save) => {
    await ben.account.card.setShared("phone", false);
    await save(ben, maya.token, { sendBack: true });
    ben.setOnline(false);
    await ben.account.card.setShared("phone", true);
    await ben.restart();
    ben.setOnline(true);
    await ben.sync();
    await maya.sync();
    expect(inbox(maya).map(({ cardSnapshot }) => cardSnapshot)).toEqual([
      { ownerId: ben.account.user.id, displayName: "Ben Adeyemi", handles: [] },
    ]);
  });

  test("from a scan on 3 January that syncs on the 8th gives the receiver 3 January", async () => {
    ben.device.clock.set(new Date(2027, 0, 3, 22).getTime());
    await queue(ben, maya.token, { sendBack: true });
    serverTime = new Date(2027, 0, 8, 9).getTime();
    ben.device.clock.set(serverTime);
    await ben.sync();
    await maya.sync();
    await maya.account.inbox.accept(inbox(maya)[0], { howMet: "He scanned me" });
    expect(maya.people).toMatchObject([{ metDate: "2027-01-03" }]);
  });

  test("can be cancelled while it waits, and the person stays", async () => {
    await scan(ben, maya.token, { sendBack: true });
    await ben.account.exchange.dismiss(queued(ben).swaps[0].id);
    await ben.sync();
    await maya.sync();
    expect([ben.people.map(fullName), inbox(maya)]).toEqual([["Maya Okafor"], []]);
  });

  test("loses a field that is switched off before it is read", async () => {
    await scan(ben, maya.token, { sendBack: true });
    await ben.sync();
    await ben.account.card.setShared("phone", false);
    await ben.sync();
    await maya.sync();
    expect(inbox(maya)[0].cardSnapshot).not.toHaveProperty("phone");
  });

  test.each([
    ["after", "fast", DAY_MS],
    ["before", "slow", -DAY_MS],
  ])(
    "%s a scan by a phone that is a day %s leaves the newer number",
    async (order, _clock, offset) => {
      maya.device.clock.set(Date.now() + offset);
      const steps = [
        () => scan(maya, ben.token),
        () => scan(ben, maya.token, { sendBack: true }).then(() => ben.sync()),
      ];
      if (order === "before") steps.reverse();
      await steps[0]();
      await ben.account.card.setValue("phone", "+12125550199");
      await ben.sync();
      await steps[1]();

      await maya.sync();
      await maya.account.inbox.accept(inbox(maya)[0], { howMet: "Climbing gym" });
      expect(maya.people).toMatchObject([{ phones: [{ number: "+12125550199" }] }]);
    },
  );

  test("does not bring back a number that a later scan showed to be given up", async () => {
    const { card } = ben.account;
    const { phone } = card.values;
    await scan(maya, ben.token);
    await card.setValue("phone", "+12125550199");
    await scan(ben, maya.token, { sendBack: true });
    await ben.sync();
    await card.setValue("phone", phone);
    await ben.sync();

    await maya.sync();
    await scan(maya, ben.token);
    await maya.account.inbox.accept(inbox(maya)[0], { howMet: "Climbing gym" });
    expect(maya.people).toMatchObject([{ phones: [{ number: phone }] }]);
  });

  test("waits for a switch that changed in the middle of the round", async () => {
    await queue(ben, maya.token, { sendBack: true });
    ben.intercept = async (path, forward) => {
      if (path === `/cards/${maya.token}`) await ben.account.card.setShared("phone", false);
      return forward();
    };
    ben.requests.length = 0;
    await ben.sync();
    await ben.sync();
    const switchOff = ben.requests.findIndex(({ body }) => body?.includes('"on":false'));
    expect(switchOff).toBeGreaterThan(0);
    expect(ben.requests.findIndex(({ path }) => path.endsWith("/swap"))).toBeGreaterThan(switchOff);
  });

  test("waits for a shared value that changed in the middle of the round", async () => {
    await queue(ben, maya.token, { sendBack: true });
    ben.intercept = async (path, forward) => {
      if (path === `/cards/${maya.token}`) await ben.account.card.setValue("phone", "+12125550199");
      return forward();
    };
    await ben.sync();
    await ben.sync();
    await maya.sync();
    expect(inbox(maya)).toMatchObject([{ cardSnapshot: { phone: "+12125550199" } }]);
  });

  test("that was dismissed can be kept until it is forgotten", async () => {
    await scan(ben, maya.token, { sendBack: true });
    await ben.sync();
    await maya.sync();
    const [swap] = inbox(maya);
    const { store } = maya.account.inbox;
    await maya.account.inbox.dismiss(swap.id);
    await maya.sync();
    expect(store.getState()).toMatchObject({ swaps: [], dismissed: [swap] });

    await maya.account.inbox.accept(swap, { howMet: "He scanned me" });
    await maya.sync();
    expect(store.getState()).toMatchObject({ swaps: [], dismissed: [] });
    expect(maya.people.map(fullName)).toEqual(["Ben Adeyemi"]);
    expect(await maya.account.countUnsent()).toBe(0);
  });

  test("stays dismissed when the sender retries after a lost reply", async () => {
    await scan(ben, maya.token, { sendBack: true });
    ben.intercept = loseReplies(/\/swap$/);
    await ben.sync();
    await maya.sync();
    await maya.account.inbox.dismiss(inbox(maya)[0].id);
    await maya.sync();

    ben.intercept = undefined;
    await ben.sync();
    expect(queued(ben).swaps).toEqual([]);
    expect(inbox(await phoneOf("maya"))).toEqual([]);
  });

  test("says so when it can't be delivered, until a later one is", async () => {
    await scan(ben, maya.token, { sendBack: true });
    await regenerate(maya);
    await ben.sync();
    expect(queued(ben).swaps).toMatchObject([
      { recipientName: "Maya Okafor", failure: { kind: "revoked" } },
    ]);
    expect(await ben.account.countUnsent()).toBe(0);

    await scan(ben, maya.token, { sendBack: true });
    await ben.sync();
    expect(queued(ben).swaps).toEqual([]);
  });
});
