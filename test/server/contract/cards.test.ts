import { signIn, signUp } from "../caller";
import { cardValue, removal, share } from "../changes";
import { HOUR, onBothStores } from "../servers";

onBothStores((server) => {
  test("a scan gets the name and the fields that are on, with no hint of the rest", async () => {
    const ben = await signIn(server);
    const ana = await signUp(
      server,
      "María José de la Cruz",
      cardValue("phone", "+14155550132"),
      cardValue("birthday", { day: 9, month: 5 }),
      cardValue("handle:instagram", { username: "ana.ruiz" }),
      cardValue("handle:x", { username: "ana_r" }),
    );
    const named = { ownerId: ana.user.id, displayName: "María José de la Cruz", handles: [] };
    expect((await ben.scan(ana)).body).toEqual(named);

    await ana.push(share("birthday", true), share("handle:instagram", true), share("city", true));
    expect((await ben.scan(ana)).body).toEqual({
      ...named,
      birthday: { day: 9, month: 5 },
      handles: [{ platform: "instagram", username: "ana.ruiz" }],
    });
  });

  test("correcting a number on a stale phone leaves its switch off", async () => {
    const ana = await signUp(
      server,
      "Ana",
      cardValue("phone", "+14155550132"),
      share("phone", true),
    );
    await ana.push(share("phone", false));
    await ana.push(cardValue("phone", "+14155550133"));
    expect((await (await signIn(server)).scan(ana)).body).toEqual({
      ownerId: ana.user.id,
      displayName: "Ana",
      handles: [],
    });
  });

  test("revoked, unknown and malformed tokens and nameless cards all get the same 404", async () => {
    const [ana, ben] = [await signUp(server, "Ana"), await signUp(server, "Ben")];
    const revoked = await ana.cardToken();
    await ana.call("POST /cards/regenerate");
    const neverNamed = await signIn(server);
    const unnamed = await signUp(server, "Cy");
    await unnamed.push(removal({ type: "card", id: "displayName" }));

    const nameless = [await neverNamed.cardToken(), await unnamed.cardToken()];
    const malformed = ["", "short", "%00", "%E0%A4", "%27%20OR%201=1", "x".repeat(5000)];
    const refusal = { code: "card_not_found", message: "This code is no longer valid." };
    for (const token of [revoked, "A".repeat(22), ...nameless, ...malformed]) {
      expect((await ben.call(`GET /cards/${token}`)).body).toEqual(refusal);
      expect((await ben.call(`POST /cards/${token}/swap`)).body).toEqual(refusal);
    }
  });

  test("a new code reaches the other phones, and their late edits don't revive the old", async () => {
    const ana = await signUp(server, "Ana", share("city", true));
    const tablet = await signIn(server, ana.user.email);
    const before = await tablet.pull();
    const { body: fresh } = await ana.call("POST /cards/regenerate");
    expect((await tablet.pull(before.cursor)).cardToken).toEqual(fresh);

    await tablet.push(cardValue("city", "Porto"));
    const ben = await signIn(server);
    expect(await ben.outcome(`GET /cards/${before.cardToken.token}`)).toBe("card_not_found");
    expect((await ben.call(`GET /cards/${fresh.token}`)).body.city).toBe("Porto");
  });

  test("each token is dated after the last, also when the clock stops or runs back", async () => {
    const ana = await signIn(server);
    let last = (await ana.pull()).cardToken;
    for (const step of [0, -HOUR, 0, 2 * HOUR]) {
      server.clock.now += step;
      const { body: next } = await ana.call("POST /cards/regenerate");
      expect(Date.parse(next.createdAt)).toBeGreaterThan(Date.parse(last.createdAt));
      last = next;
    }
    expect(Date.parse(last.createdAt)).toBe(server.clock.now);
  });
});
