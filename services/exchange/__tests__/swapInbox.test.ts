import { handleField } from "@/protocol/card";
import { HANDLE_PLATFORMS } from "@/protocol/handle";
import { TEXT_LIMITS } from "@/protocol/limits";
import { cardValue, share } from "@/test/server/changes";
import { startMemoryServer } from "@/test/server/memoryServer";
import { TestPhone } from "@/test/support/phone";
import { listenerCards, sendSwaps } from "@/test/support/swapSenders";
import { blankPerson, fullName } from "@/utils/people/fields";

const TALK = () => ({ howMet: "My talk", metPlace: "Helsinki", tags: ["Work"] });

let server, maya;
const mayasPhone = () => new TestPhone(server).signIn("maya@example.com");
beforeEach(async () => {
  // No two swaps arrive in the same millisecond, so their order is that of sending.
  let now = Date.now();
  server = await startMemoryServer({ now: () => now++ });
  maya = await mayasPhone();
  await maya.account.card.setValue("displayName", "Maya Okafor");
  await maya.sync();
});
afterEach(() => server.close());

const state = (phone = maya) => phone.account.inbox.store.getState();
const names = (phone = maya) => state(phone).swaps.map((swap) => swap.cardSnapshot.displayName);
const send = (cards, body) => sendSwaps(server, maya.token, cards, body);

async function receive(cards, body) {
  const senders = await send(cards, body);
  await maya.sync();
  return senders;
}

/** The path and the reply's size of each request in one round. */
async function trafficOfRound(duringRequest) {
  const traffic = [];
  maya.intercept = async (path, forward) => {
    await duringRequest?.(path);
    const reply = await forward();
    traffic.push({ path: path.split("?")[0], bytes: Buffer.byteLength(await reply.text()) });
    return reply;
  };
  await maya.sync();
  maya.intercept = undefined;
  return traffic;
}

const pathsOf = (traffic) => traffic.map(({ path }) => path);

function rewritePages(rewrite) {
  maya.intercept = async (path, forward) => {
    const reply = await forward();
    if (!path.startsWith("/swaps")) return reply;
    const page = JSON.parse(await reply.text());
    await rewrite(page);
    return { ...reply, text: async () => JSON.stringify(page) };
  };
}

describe("a long inbox", () => {
  test("comes in small pages, then costs one small request, and one more for a new card", async () => {
    await send(listenerCards(250));
    const addOne = () => maya.account.book.add({ ...blankPerson("manual"), firstName: "Ana" });
    const download = await trafficOfRound((path) => path === "/swaps?since=0" && addOne());
    expect(state().count).toBe(250);
    // An edit goes up between two pages.
    expect(pathsOf(download)).toEqual(["/sync/pull", "/swaps", "/sync/push", "/swaps", "/swaps"]);
    expect(download.filter(({ bytes }) => bytes > 33_000)).toEqual([]);

    const idle = await trafficOfRound();
    await send([{ displayName: "Late" }]);
    const withOneMore = await trafficOfRound();
    expect([idle, withOneMore].map(pathsOf)).toEqual([["/sync/pull"], ["/sync/pull", "/swaps"]]);
    expect([...idle, ...withOneMore].filter(({ bytes }) => bytes >= 1000)).toEqual([]);
    expect(state().count).toBe(251);
  });

  test("is listed a part at a time, oldest first, also offline after a restart", async () => {
    const cards = listenerCards(45);
    await receive(cards);
    maya.setOnline(false);
    await maya.restart();
    const { inbox } = maya.account;
    const all = cards.map(({ displayName }) => displayName);
    expect(names()).toEqual(all.slice(0, 20));
    await inbox.dismiss(state().swaps[0].id);
    expect([names(), state().count]).toEqual([all.slice(1, 21), 44]);
    await Promise.all([inbox.listMore(), inbox.listMore(), inbox.listMore()]);
    expect(names()).toEqual(all.slice(1));
    inbox.resetList();
    expect(names()).toHaveLength(20);
  });

  test("is accepted whole, on every phone", async () => {
    await receive(listenerCards(205));
    expect(await maya.account.inbox.acceptAll(TALK)).toBe(205);
    await maya.sync();
    const tablet = await mayasPhone();
    expect([state().count, state(tablet).count, tablet.people.length]).toEqual([0, 0, 205]);
  });
});

test("the phone's copy follows a switch-off, a resend, a deletion and another phone's answer", async () => {
  const [first, second, third] = await receive(listenerCards(4));
  const arrivals = [];
  maya.account.inbox.onArrival((swap) => arrivals.push(swap.cardSnapshot.displayName));
  const tablet = await mayasPhone();

  await first.push(share("phone", false));
  await maya.sync();
  expect(state().swaps[0].cardSnapshot).not.toHaveProperty("phone");

  await second.push(cardValue("displayName", "Renamed"));
  await second.call(`POST /cards/${maya.token}/swap`);
  await maya.sync();
  await third.call("DELETE /account");
  await maya.sync();
  expect(names()).toEqual(["Listener 1", "Listener 4", "Renamed"]);

  await tablet.account.inbox.dismiss(state(tablet).swaps[3].id);
  await tablet.sync();
  await maya.sync();
  expect([names(), arrivals]).toEqual([["Listener 1", "Renamed"], ["Renamed"]]);
});

test("an unknown platform costs a card that handle, and an unreadable card only itself", async () => {
  rewritePages(({ changed: [first, second] }) => {
    first.swap.cardSnapshot.handles.unshift({ platform: "newnet", username: "one" });
    second.swap.cardSnapshot.phone = { numbers: [] };
  });
  await receive(listenerCards(3));
  expect(names()).toEqual(["Listener 1", "Listener 3"]);
  expect(state().swaps[0].cardSnapshot.handles).toEqual([
    { platform: "linkedin", username: "listener-1" },
  ]);
  expect(await trafficOfRound()).toHaveLength(1);
});

test("a swap that is answered while its page travels stays answered", async () => {
  const [sender] = await receive(listenerCards(1));
  await sender.push(share("phone", false));
  rewritePages(({ changed }) => maya.account.inbox.dismiss(changed[0].swap.id));
  await maya.sync();
  expect(state()).toMatchObject({ count: 0, swaps: [], dismissed: [{}] });
});

test("the met date is the day of the scan, not of the swap's arrival", async () => {
  const metDate = new Date(Date.now() - 5 * 86_400_000).toISOString().slice(0, 10);
  await receive(listenerCards(2), { metDate });
  await maya.account.inbox.accept(state().swaps[0], TALK());
  await maya.account.inbox.acceptAll(TALK);
  expect(maya.people.map((person) => person.metDate)).toEqual([metDate, metDate]);
});

test("Accept all updates those it knows, and leaves possible matches and full notes", async () => {
  const { book, inbox } = maya.account;
  const known = await receive([{ displayName: "Known" }, { displayName: "Wordy" }]);
  await inbox.acceptAll(() => ({ howMet: "Last year" }));
  const wordy = maya.people[1];
  await book.edit(wordy, { ...wordy, notes: "x".repeat(TEXT_LIMITS.notes) });
  const phones = [{ label: "", number: "+14155550150" }];
  await book.add({ ...blankPerson("manual"), firstName: "Plumber", phones });
  await book.add({ ...blankPerson("manual"), firstName: "Tom", lastName: "Berg" });
  for (const sender of known) await sender.call(`POST /cards/${maya.token}/swap`);
  await receive([
    { displayName: "Mike", phone: "+14155550150" },
    { displayName: "Tom Berg" },
    { displayName: "New" },
  ]);

  expect(await inbox.acceptAll(TALK)).toBe(2);
  expect(names()).toEqual(["Wordy", "Mike", "Tom Berg"]);
  expect(maya.people.map(fullName)).toEqual(["Known", "New", "Plumber", "Tom Berg", "Wordy"]);
  expect(maya.people.slice(0, 2)).toMatchObject([
    { howMet: "Last year", notes: expect.stringContaining("My talk") },
    { ...TALK(), source: "swap" },
  ]);
});

test("a card that can't be saved doesn't stop Accept all", async () => {
  const handle = { username: "big", url: `https://example.com/${"𠮷".repeat(1980)}` };
  const handles = Object.fromEntries(HANDLE_PLATFORMS.map((name) => [handleField(name), handle]));
  await receive([{ displayName: "Big", ...handles }, { displayName: "New" }]);
  await maya.account.inbox.acceptAll(TALK);
  expect([maya.people.map(fullName), names()]).toEqual([["New"], ["Big"]]);
});

test("Accept all spares a card that comes while it runs", async () => {
  await receive(listenerCards(200));
  await send([{ displayName: "Late" }]);
  const { book, inbox } = maya.account;
  const write = book.write.bind(book);
  jest
    .spyOn(book, "write")
    .mockImplementationOnce((...args) => write(...args).then(() => maya.sync()));
  expect(await inbox.acceptAll(TALK)).toBe(200);
  expect(names()).toEqual(["Late"]);
});

test("Dismiss all spares a card that came after the question", async () => {
  await receive(listenerCards(25));
  const { newestAt } = state();
  await receive([{ displayName: "Late" }]);
  expect(await maya.account.inbox.dismissAll(newestAt)).toBe(25);
  await maya.sync();
  expect([names(), names(await mayasPhone()), maya.people]).toEqual([["Late"], ["Late"], []]);
});

test("an accepted card is not saved without its answer", async () => {
  await receive(listenerCards(1));
  const { inbox, records } = maya.account;
  await records.file.use((sql) =>
    sql.exec(`CREATE TRIGGER full BEFORE INSERT ON records WHEN new.type = 'swap'
              BEGIN SELECT raise(ABORT, 'The disk is full.'); END`),
  );
  await expect(inbox.accept(state().swaps[0], TALK())).rejects.toThrow("Couldn't save");
  expect([names(), maya.people]).toEqual([["Listener 1"], []]);
  await maya.restart();
  expect([names(), maya.people]).toEqual([["Listener 1"], []]);
});
