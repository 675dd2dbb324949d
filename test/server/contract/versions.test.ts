import { ACCOUNT_FULL_MESSAGE, LIMITS } from "@/protocol/limits";

import { signIn } from "../caller";
import { people, person, removal, share } from "../changes";
import { HOUR, onBothStores } from "../servers";

const based = (change: object, base: string, version: string) => ({ ...change, base, version });

onBothStores((server) => {
  afterEach(() => jest.restoreAllMocks());

  test("a change is applied only on top of its base, whatever its stamp", async () => {
    const ana = await signIn(server);
    const early = person({ notes: "early" });
    const [first, late] = [person({}, early.id), person({ notes: "late" }, early.id)];
    expect(await ana.push(based(first, "", "a:1"), based(early, "a:1", "a:2"))).toEqual([
      "applied",
      "applied",
    ]);

    const { body } = await ana.call("POST /sync/push", {
      changes: [based(late, "a:1", "a:1 b:1")],
    });
    expect(body.results).toMatchObject([{ status: "stale", current: "a:2" }]);
    expect(body.conflicts).toEqual([{ ...early, version: "a:2" }]);
    expect(await ana.records("person")).toEqual(body.conflicts);
  });

  test("a repeated push stores nothing more", async () => {
    const ana = await signIn(server);
    const change = based(person(), "", "a:1");
    await ana.push(change);
    const { cursor } = await ana.pull();
    expect(await ana.push(change)).toEqual(["applied"]);
    expect((await ana.pull()).cursor).toBe(cursor);
  });

  test("a change with no base goes by its stamp, and outdates the base that others hold", async () => {
    const ana = await signIn(server);
    const first = person();
    const stamp = `0:${Date.parse(first.updatedAt)}`;
    const again = () => person({}, first.id);
    expect(
      await ana.push(
        first,
        based(again(), stamp, "a:1"),
        first,
        again(),
        based(again(), "a:1", "a:2"),
      ),
    ).toEqual(["applied", "applied", "stale", "applied", "stale"]);
  });

  test("a stamp from the future is not stored", async () => {
    const ana = await signIn(server);
    const updatedAt = new Date(server.clock.now + HOUR).toISOString();
    const changes = [person(), share("phone", false)].map((change) =>
      based({ ...change, updatedAt }, "", "a:1"),
    );
    expect(await ana.push(...changes)).toEqual(["stale", "applied"]);
    expect(await ana.records("share")).toMatchObject([
      { updatedAt: new Date(server.clock.now).toISOString() },
    ]);
  });

  test("a switch-off needs no current base, but its repeat can't undo a switch-on that saw it", async () => {
    const ana = await signIn(server);
    const [on, off] = [share("email", true), share("email", false)];
    expect(
      await ana.push(
        based(on, "", "a:1"),
        based(off, "", "b:1"),
        based(on, "a:1", "a:2"),
        based(on, "b:1 a:1", "b:1 a:2"),
        based(off, "", "b:1"),
      ),
    ).toEqual(["applied", "applied", "stale", "applied", "stale"]);
  });

  test("a switch-off stands against the repeat of a fast clock's switch-on that named no base", async () => {
    const ana = await signIn(server);
    const on = {
      ...share("email", true),
      updatedAt: new Date(server.clock.now + HOUR).toISOString(),
    };
    const seen = `0:${Date.parse(on.updatedAt)}`;
    expect(await ana.push(on, based(share("email", false), seen, `${seen} a:1`), on)).toEqual([
      "applied",
      "applied",
      "stale",
    ]);
  });

  test.each([{ base: "" }, { base: "a:1", version: "a:1" }, { base: "", version: 'a":1' }])(
    "%j is rejected",
    async (versions) => {
      const ana = await signIn(server);
      expect(await ana.push({ ...person(), ...versions })).toEqual(["rejected"]);
    },
  );

  test("the copies in a reply take about as much room as the push did", async () => {
    const ana = await signIn(server);
    const large = people(50, { notes: "x".repeat(2000) });
    await ana.push(...large);
    const changes = large.map((change) => based(removal(change), "", "a:1"));
    const { body } = await ana.call("POST /sync/push", { changes });
    expect(body.conflicts).toEqual(large.slice(0, 3));
  });

  test("a page is as small as asked, but never empty, and can leave people out", async () => {
    const ana = await signIn(server);
    const { cursor } = await ana.pull();
    const changes = [...people(3), share("email", true)];
    await ana.push(...changes);
    const pull = async (query: string) =>
      (await ana.call(`GET /sync/pull?since=${cursor}&${query}`)).body;
    expect(await pull("bytes=1")).toMatchObject({
      changes: changes.slice(0, 1),
      cursor: cursor + 1,
      more: true,
    });
    expect(await pull("people=false")).toMatchObject({ changes: changes.slice(3), more: false });
  });

  test("only deletions above deletedSince are pulled", async () => {
    const ana = await signIn(server);
    const [before, after] = people(2).map(removal);
    await ana.push(before);
    const { counter } = await ana.pull();
    await ana.push(after);
    const { body } = await ana.call(`GET /sync/pull?deletedSince=${counter}`);
    expect(body.changes.filter(({ deleted }) => deleted)).toEqual([after]);
  });

  test("a cursor above the counter starts an epoch, and pushes from the old one are refused", async () => {
    const ana = await signIn(server);
    const { cursor, epoch } = await ana.pull();
    const push = (position: object) => ana.outcome("POST /sync/push", { ...position, changes: [] });
    expect(await push({ since: cursor + 1, epoch })).toBe("cursor_ahead");
    expect((await ana.pull(cursor + 1)).epoch).toBe(epoch);
    const next = (await ana.call(`GET /sync/pull?since=${cursor + 1}&epoch=${epoch}`)).body.epoch;
    expect(await push({ since: cursor, epoch })).toBe("cursor_ahead");
    expect(await push({ since: cursor, epoch: next })).toBe(200);
    expect((await ana.pull(cursor)).epoch).toBe(next);
  });

  test("the quota counts tombstones, and never refuses a deletion", async () => {
    const ana = await signIn(server);
    const [first, second, third] = people(3, { notes: "x".repeat(1000) });
    const size = JSON.stringify(first!.payload).length + LIMITS.recordOverheadBytes;
    jest.replaceProperty(LIMITS, "bookBytes", (2 * size) as never);
    const { body } = await ana.call("POST /sync/push", { changes: [first, second, third] });
    expect(body.results[2]).toMatchObject({ status: "rejected", message: ACCOUNT_FULL_MESSAGE });

    expect(await ana.push(removal(person()), removal(first!), third, person())).toEqual([
      "applied",
      "applied",
      "rejected",
      "applied",
    ]);
    expect(await ana.records("person")).toHaveLength(3);
  });
});
