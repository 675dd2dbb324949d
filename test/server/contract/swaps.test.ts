import { randomUUID } from "node:crypto";

import { signIn, signUp, type Member } from "../caller";
import { answer, cardValue, person, removal, share, times } from "../changes";
import { MINUTE, onBothStores } from "../servers";

onBothStores((server) => {
  let ana: Member;
  let ben: Member;
  beforeEach(async () => {
    ana = await signUp(server, "Ana");
    ben = await signUp(server, "Ben", cardValue("phone", "+14155550132"), share("phone", true));
  });
  const waitingIds = async () => (await ana.swaps()).map(({ id }) => id);

  test("a card sent back waits for its recipient as it was then, without a token", async () => {
    expect(await ben.sendCardTo(ana)).toBe(204);
    await ben.push(cardValue("phone", "+14155550199"), share("email", true));
    expect((await ana.call("GET /swaps")).body.swaps).toEqual([
      {
        id: expect.any(String),
        createdAt: new Date(server.clock.now).toISOString(),
        cardSnapshot: {
          ownerId: ben.user.id,
          displayName: "Ben",
          phone: "+14155550132",
          handles: [],
        },
      },
    ]);
    expect(await ben.swaps()).toEqual([]);
  });

  test("a field switched off since is gone, also once it is on again", async () => {
    await ben.sendCardTo(ana);
    await ben.push(share("phone", false), share("phone", true));
    const [swap] = await ana.swaps();
    expect(swap?.cardSnapshot).toEqual({ ownerId: ben.user.id, displayName: "Ben", handles: [] });
  });

  test.each([
    [[], {}],
    [["phone"], { phone: "+14155550132" }],
    [["city", "email"], { city: "Porto" }],
  ])("a swap that names %j carries those of them that are on", async (fields, carried) => {
    await ben.push(cardValue("city", "Porto"), share("city", true));
    await ben.push(cardValue("handle:x", { username: "ben" }), share("handle:x", true));
    await ben.call(`POST /cards/${await ana.cardToken()}/swap`, { fields });
    const [swap] = await ana.swaps();
    expect(swap?.cardSnapshot).toEqual({
      ownerId: ben.user.id,
      displayName: "Ben",
      handles: [],
      ...carried,
    });
  });

  test.each([["phone"], [["notes"]], [times(12, () => "phone")]])(
    "a swap that names %j is refused",
    async (fields) => {
      expect(await ben.outcome(`POST /cards/${await ana.cardToken()}/swap`, { fields })).toBe(
        "bad_request",
      );
      expect(await ana.swaps()).toEqual([]);
    },
  );

  test("one's own card and a card with no name are refused", async () => {
    expect(await ana.sendCardTo(ana)).toBe("own_card");
    expect(await (await signIn(server)).sendCardTo(ana)).toBe("name_needed");
    expect(await ana.swaps()).toEqual([]);
  });

  test("a new swap replaces its sender's last, and a retry of the old one does nothing", async () => {
    const [first, other, second] = times(3, () => randomUUID());
    await ben.sendCardTo(ana, first);
    await (await signUp(server, "Cy")).sendCardTo(ana, other);
    server.clock.now += MINUTE;
    await ben.sendCardTo(ana, second);
    expect(await ben.sendCardTo(ana, first)).toBe(204);
    expect(await waitingIds()).toEqual([other, second]);
  });

  test("ten swaps at once leave one", async () => {
    expect(await Promise.all(times(10, () => ben.sendCardTo(ana)))).toEqual(times(10, () => 204));
    expect(await ana.swaps()).toHaveLength(1);
  });

  test.each(["accepted", "dismissed"] as const)(
    "a swap stays %s when it is retried",
    async (state) => {
      const id = randomUUID().toUpperCase();
      await ben.sendCardTo(ana, id);
      const before = await ana.records();
      expect(await ana.push(answer(id, state), answer(id, state))).toEqual(["applied", "stale"]);
      expect(await ben.sendCardTo(ana, id)).toBe(204);
      expect(await ana.swaps()).toEqual([]);
      expect(await ana.records()).toEqual(before);
    },
  );

  test("an answer is stale for a swap that is unknown or someone else's", async () => {
    const id = randomUUID();
    await ben.sendCardTo(ana, id);
    expect(await ana.push(answer(randomUUID(), "accepted"))).toEqual(["stale"]);
    expect(await ben.push(answer(id, "dismissed"))).toEqual(["stale"]);
    expect(await waitingIds()).toEqual([id]);
  });

  test.each([
    ["2027-01-03", "2027-01-03"],
    ["2027-01-08", "2027-01-08"],
    ["2027-01-10", undefined],
    ["1970-01-01", undefined],
  ])("on 7 January, a scan's day of %s reaches the recipient as %s", async (metDate, shown) => {
    await ben.call(`POST /cards/${await ana.cardToken()}/swap`, { metDate });
    expect((await ana.swaps()).map((swap) => swap.metDate)).toEqual([shown]);
  });

  test.each([{ metDate: "2027-02-30" }, { metDate: 3 }, { codeId: "Work" }])(
    "a swap with %j is refused",
    async (body) => {
      const route = `POST /cards/${await ana.cardToken()}/swap`;
      expect(await ben.outcome(route, body)).toBe("bad_request");
    },
  );

  describe("a dismissed sender", () => {
    async function sendAndAnswer(...states: ("accepted" | "dismissed")[]) {
      const id = randomUUID();
      await ben.sendCardTo(ana, id);
      expect(await waitingIds()).toEqual([id]);
      for (const state of states) await ana.push(answer(id, state));
    }

    test("can't return through the same token after the second time, but can through a new one", async () => {
      await sendAndAnswer("dismissed", "dismissed");
      await sendAndAnswer("dismissed");
      expect(await ben.sendCardTo(ana)).toBe(204);
      expect(await waitingIds()).toEqual([]);

      await ana.call("POST /cards/regenerate");
      await sendAndAnswer();
    });

    test("can't escape the count by resending before each answer comes", async () => {
      const ids = [randomUUID(), randomUUID(), randomUUID()] as const;
      await ben.sendCardTo(ana, ids[0]);
      await ben.sendCardTo(ana, ids[1]);
      for (let retry = 0; retry < 2; retry++) await ana.push(answer(ids[0], "dismissed"));
      await ben.sendCardTo(ana, ids[2]);
      expect(await waitingIds()).toEqual([ids[2]]);

      await ana.push(answer(ids[1], "dismissed"));
      await ben.sendCardTo(ana);
      expect(await waitingIds()).toEqual([]);
    });

    test("gets the replies that anyone would, and stops nobody else", async () => {
      await sendAndAnswer("dismissed");
      await sendAndAnswer("dismissed");
      const cy = await signUp(server, "Cy");
      async function repliesTo(sender: Member) {
        const id = randomUUID();
        const first = await sender.sendCardTo(ana, id);
        await sender.push(removal(cardValue("displayName", "Gone")));
        const [retry, another] = [await sender.sendCardTo(ana, id), await sender.sendCardTo(ana)];
        return [first, retry, another, (await sender.scan(ana)).outcome];
      }
      expect(await repliesTo(ben)).toEqual([204, 204, "name_needed", 200]);
      expect(await repliesTo(cy)).toEqual([204, 204, "name_needed", 200]);
      expect(await ana.swaps()).toMatchObject([{ cardSnapshot: { displayName: "Cy" } }]);
    });

    test("is not counted as one if the card was kept after all", async () => {
      await sendAndAnswer("dismissed", "accepted");
      await sendAndAnswer("dismissed");
      await sendAndAnswer();
    });
  });

  test("a deleted account takes its swaps and code along, and its address starts afresh", async () => {
    const token = await ben.cardToken();
    await ben.push(person());
    await ben.sendCardTo(ana);
    await ana.sendCardTo(ben);
    expect(await ben.outcome("DELETE /account")).toBe(204);
    expect(await ana.swaps()).toEqual([]);
    expect(await ana.outcome(`GET /cards/${token}`)).toBe("card_not_found");

    const again = await signIn(server, ben.user.email);
    expect(again.user.id).not.toBe(ben.user.id);
    expect([await again.records("person"), await again.swaps()]).toEqual([[], []]);
  });
});
