import { LIMITS } from "@/protocol/limits";

import { signIn } from "../caller";
import { cardValue, people, person, removal, share, times } from "../changes";
import { HOUR, onBothStores } from "../servers";

onBothStores((server) => {
  test("what is pushed is pulled, exactly and once", async () => {
    const ana = await signIn(server);
    const { cursor } = await ana.pull();
    const changes = [
      person({
        firstName: "李娜",
        notes: `"a";\\u0000 \\ \n\t\u2028 '); -- {null} $1 ${"🧗".repeat(60)}`,
      }),
      cardValue("birthday", { day: 29, month: 2 }),
      share("handle:x", true),
    ];
    expect(await ana.push(...changes)).toEqual(["applied", "applied", "applied"]);
    const page = await ana.pull(cursor);
    expect(page.changes).toEqual(changes);
    expect(await ana.pull(page.cursor)).toEqual({ ...page, changes: [], more: false });
  });

  test("the later stamp wins, and on a tie the server's copy stays", async () => {
    const ana = await signIn(server);
    const older = person({ notes: "older" });
    const newer = person({ notes: "newer" }, older.id);
    expect(await ana.push(newer)).toEqual(["applied"]);
    expect(await ana.push(older)).toEqual(["stale"]);
    expect(await ana.push({ ...older, updatedAt: newer.updatedAt })).toEqual(["stale"]);
    expect(await ana.records("person")).toEqual([newer]);
  });

  test("one record several times in a push is decided in order", async () => {
    const ana = await signIn(server);
    const { id } = person();
    const [first, second, third] = times(3, (index) => person({ notes: `${index}` }, id));
    expect(await ana.push(first, third, second, third)).toEqual([
      "applied",
      "applied",
      "stale",
      "stale",
    ]);
    expect(await ana.records("person")).toEqual([third]);
  });

  test("removing a card value turns its switch off, unless the removal is stale", async () => {
    const ana = await signIn(server);
    const stale = removal({ type: "card", id: "city" });
    const [on, city] = [share("city", true), cardValue("city", "Leeds")];
    await ana.push({ ...on, updatedAt: "2020-01-01T00:00:00.000Z" }, city);
    expect(await ana.push(stale)).toEqual(["stale"]);
    expect(await ana.records("share")).toMatchObject([{ payload: { on: true } }]);

    const { cursor: since } = await ana.pull();
    const { body } = await ana.call("POST /sync/push", { since, changes: [removal(city)] });
    expect([body.results, body.cursor]).toEqual([
      [{ type: "card", id: "city", status: "applied" }],
      undefined,
    ]);
    expect(await ana.records("share")).toMatchObject([{ payload: { on: false } }]);
  });

  test("a change made long ago and uploaded today is still pulled", async () => {
    const ana = await signIn(server);
    await ana.push(person());
    const { cursor } = await ana.pull();
    const late = { ...person(), updatedAt: "0000-01-01T00:00:00.000Z" };
    await ana.push(late);
    expect((await ana.pull(cursor)).changes).toEqual([late]);
  });

  test("a deletion erases the content, and still beats an older edit after 100 days", async () => {
    const ana = await signIn(server);
    const added = person();
    const offlineEdit = person({ notes: "edited" }, added.id);
    const deletion = removal(added);
    await ana.push(added, { ...deletion, payload: added.payload });
    server.clock.now += 100 * 24 * HOUR;
    expect(await ana.push(offlineEdit)).toEqual(["stale"]);
    expect(await ana.records("person")).toEqual([deletion]);
  });

  test("a rejected change holds back no other, and results keep their order", async () => {
    const ana = await signIn(server);
    const [good, alsoGood] = [person(), person()];
    const nameless = person({ firstName: "", lastName: " " });
    const changes = [nameless, good, 7, good, alsoGood, { type: "pet", id: "rex" }];
    expect((await ana.call("POST /sync/push", { changes })).body.results).toEqual([
      {
        type: "person",
        id: nameless.id,
        status: "rejected",
        message: expect.stringContaining("Enter a first or last name."),
      },
      { type: "person", id: good.id, status: "applied" },
      { type: "", id: "", status: "rejected", message: expect.any(String) },
      { type: "person", id: good.id, status: "stale" },
      { type: "person", id: alsoGood.id, status: "applied" },
      { type: "pet", id: "rex", status: "rejected", message: expect.any(String) },
    ]);
    expect(await ana.records("person")).toEqual([good, alsoGood]);
  });

  test("a push gives a cursor only to a phone that was up to date", async () => {
    const ana = await signIn(server);
    const push = async (since?: number) => {
      const added = person();
      return (
        await ana.call("POST /sync/push", { since, changes: [added, removal(added), person()] })
      ).body;
    };
    const before = (await ana.pull()).cursor;
    const { cursor } = await push(before);
    expect(cursor).toBe((await ana.pull()).cursor);
    expect(await push(before)).not.toHaveProperty("cursor");
    expect(await push()).not.toHaveProperty("cursor");
    expect((await ana.pull(cursor)).changes).toHaveLength(4);
  });

  test("a page holds 1,000 changes", async () => {
    const ana = await signIn(server);
    const { cursor } = await ana.pull();
    await ana.push(...people(500));
    await ana.push(...people(500));
    const [full, cut] = [await ana.pull(cursor), await ana.pull()];
    expect([full.changes.length, full.more]).toEqual([1000, false]);
    expect([cut.changes.length, cut.more]).toEqual([1000, true]);
    expect((await ana.pull(cut.cursor)).changes).toEqual(full.changes.slice(-cursor));
  });

  test("a page of large people stops at about 1 MB, and the next pages hold the rest", async () => {
    const ana = await signIn(server);
    const large = people(30, { tags: times(200, () => "李".repeat(100)) });
    await ana.push(...large);
    const { text, body } = await ana.call("GET /sync/pull");
    expect(body.more).toBe(true);
    expect(Buffer.byteLength(text) / LIMITS.pullBytes).toBeCloseTo(1, 1);
    expect(await ana.records("person")).toEqual(large);
  });

  test.each(["gzip", "br"])(
    "a page is compressed for a phone that accepts %s",
    async (encoding) => {
      const ana = await signIn(server);
      await ana.push(...people(20));
      const reply = await server.transport("/sync/pull?since=0", {
        method: "GET",
        headers: { authorization: `Bearer ${ana.token}`, "accept-encoding": encoding },
        signal: new AbortController().signal,
      });
      await reply.text();
      expect(reply.headers.get("content-encoding")).toBe(encoding);
    },
  );
});
