import { randomUUID } from "node:crypto";

import { hashSessionToken } from "@/server/secrets";

import { Caller, signIn, signUp, type Member } from "../caller";
import { answer, cardValue, person, removal, share } from "../changes";
import { onBothStores } from "../servers";

onBothStores((server) => {
  const secret = person({ notes: "Known to Ana alone" });
  let ana: Member;
  let requests: [route: string, body?: object][];
  let before: unknown;

  beforeAll(async () => {
    ana = await signUp(server, "Ana", secret, cardValue("city", "Known to Ana alone"));
    const swapId = randomUUID();
    await (await signUp(server, "Known to Ana alone")).sendCardTo(ana, swapId);
    const token = await ana.cardToken();
    const { id } = ana.user;
    const asAna = { userId: id, ownerId: id };
    const changes = [removal(secret), share("city", true), answer(swapId, "dismissed")];
    requests = [
      [
        "POST /sync/push",
        { ...asAna, changes: changes.map((change) => ({ ...change, ...asAna })) },
      ],
      [`GET /sync/pull?since=0&userId=${id}&ownerId=${id}`],
      [`GET /cards/${token}`],
      [`GET /cards/${id}`],
      ["POST /cards/regenerate", asAna],
      [`POST /cards/${token}/swap`, { ...asAna, id: swapId }],
      [`GET /swaps?userId=${id}&ownerId=${id}`],
      ["POST /auth/passkey/register", asAna],
      [`GET /auth/passkeys?userId=${id}`],
      [`GET /account?userId=${id}`],
      ["POST /auth/sign-out", { ...asAna, others: true }],
      ["DELETE /account", asAna],
    ];
    before = await ana.view();
  });

  async function after(route: string, member: Member) {
    expect(await member.outcome(route)).toBe(204);
    return member;
  }

  test.each<[string, () => Caller | Promise<Caller>]>([
    ["no session", () => server.visitor],
    [
      "an ended session",
      async () => after("POST /auth/sign-out", await signIn(server, ana.user.email)),
    ],
    ["a card token for a session", async () => new Caller(server.transport, await ana.cardToken())],
    [
      "a session's stored hash",
      () => new Caller(server.transport, hashSessionToken(ana.signedIn.token)),
    ],
  ])("every private route refuses %s", async (_name, makeCaller) => {
    const caller = await makeCaller();
    for (const request of requests) expect(await caller.outcome(...request)).toBe("signed_out");
    expect(await ana.view()).toEqual(before);
  });

  test("every private route tells the session that deleted its account so", async () => {
    const gone = await after("DELETE /account", await signIn(server));
    for (const request of requests) expect(await gone.outcome(...request)).toBe("account_deleted");
    expect(await ana.view()).toEqual(before);
  });

  test("another user who knows Ana's ids reads and changes nothing of hers", async () => {
    const ben = await signUp(server, "Ben");
    const outcomes = [];
    for (const request of requests) {
      const { text, outcome } = await ben.call(...request);
      expect(text).not.toContain("Known to Ana alone");
      expect(text).not.toContain(ana.user.email);
      outcomes.push(outcome);
    }
    expect(outcomes).toEqual([
      200,
      200,
      200,
      "card_not_found",
      200,
      204,
      200,
      200,
      200,
      200,
      204,
      204,
    ]);
    expect(await ana.view()).toEqual(before);
  });
});
