import { randomUUID } from "node:crypto";

import { inboxPageSchema } from "@/protocol/swaps";

import { signUp, type Member } from "../caller";
import { answer, cardValue, share } from "../changes";
import { onBothStores } from "../servers";

onBothStores((server) => {
  let ana: Member;
  beforeEach(async () => void (ana = await signUp(server, "Ana")));

  async function pageAfter(since: number) {
    const page = inboxPageSchema.parse((await ana.call(`GET /swaps?since=${since}`)).body);
    // A pull tells a phone that has the last page, and no other, that it is up to date.
    expect((await ana.pull()).inboxVersion === page.cursor).toBe("waiting" in page);
    return page;
  }
  const namesIn = ({ changed }) => changed.map(({ swap }) => swap.cardSnapshot.displayName);

  async function sendFrom(name: string, ...changes) {
    const sender = await signUp(server, name, share("email", true), ...changes);
    const id = randomUUID();
    await sender.sendCardTo(ana, id);
    return { sender, id };
  }

  test("an inbox that nothing has reached is empty at version 0", async () => {
    expect(await pageAfter(0)).toEqual({ changed: [], cursor: 0, waiting: [] });
  });

  test("a page holds only what came after its cursor, and numbers all that wait", async () => {
    await sendFrom("Ben");
    await sendFrom("Cy");
    const { cursor } = await pageAfter(0);
    await sendFrom("Dev");
    const page = await pageAfter(cursor);
    expect(namesIn(page)).toEqual(["Dev"]);
    expect(page).toMatchObject({ cursor: 3, waiting: [[1, 3]] });
  });

  test.each([
    ["answered", ({ id }) => ana.push(answer(id, "accepted"))],
    ["deleted with its sender", ({ sender }) => sender.call("DELETE /account")],
  ])("a swap that is %s raises the version, and leaves a gap", async (_how, remove) => {
    await sendFrom("Ben");
    const cy = await sendFrom("Cy");
    await sendFrom("Dev");
    await remove(cy);
    expect(await pageAfter(3)).toEqual({
      changed: [],
      cursor: 4,
      waiting: [
        [1, 1],
        [3, 3],
      ],
    });
  });

  test("a snapshot that loses a field comes again, and one that never had it does not", async () => {
    const { sender, id } = await sendFrom("Ben");
    await sender.push(share("phone", false));
    expect(await pageAfter(1)).toMatchObject({ changed: [], cursor: 1 });
    await sender.push(share("email", false));
    const cardSnapshot = { ownerId: sender.user.id, displayName: "Ben", handles: [] };
    expect(await pageAfter(1)).toEqual({
      changed: [{ seq: 2, swap: { id, createdAt: expect.any(String), cardSnapshot } }],
      cursor: 2,
      waiting: [[2, 2]],
    });
  });

  test("large cards come in pages of at most 32 kB, each card once", async () => {
    const link = { username: "Blog", url: `https://example.com/${"名".repeat(1900)}` };
    const names = ["A", "B", "C", "D", "E", "F", "G"];
    for (const name of names) {
      await sendFrom(name, cardValue("handle:other", link), share("handle:other", true));
    }
    const first = await pageAfter(0);
    const second = await pageAfter(first.cursor);
    expect(Buffer.byteLength(JSON.stringify(first))).toBeLessThan(32_000);
    expect([first.waiting, second.waiting]).toEqual([undefined, [[1, 7]]]);
    expect([...namesIn(first), ...namesIn(second)]).toEqual(names);
  });

  test("a cursor from before the server went back to a backup gets everything again", async () => {
    await sendFrom("Ben");
    expect(await pageAfter(50)).toEqual(await pageAfter(0));
  });

  test.each(["-1", "1.5", "soon", "1e30"])("the cursor %s is refused", async (since) => {
    expect(await ana.outcome(`GET /swaps?since=${since}`)).toBe("bad_request");
  });
});
