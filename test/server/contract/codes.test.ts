import { randomUUID } from "node:crypto";

import { switchId } from "@/protocol/codes";

import { signIn, signUp } from "../caller";
import { cardValue, removal, share, times } from "../changes";
import { startMemoryServer } from "../memoryServer";
import { HOUR, onBothStores } from "../servers";

const PHONE = "+14155550132";
const REFUSAL = { code: "card_not_found", message: "This code is no longer valid." };

test("an account makes 1,000 codes at most, the removed ones included", async () => {
  const server = await startMemoryServer();
  const ana = await signIn(server);
  const create = (id) => ana.call(`POST /codes/${id}`, { action: "create", name: "Work" });
  for (const id of times(999, () => randomUUID())) {
    expect((await create(id)).status).toBe(200);
    await ana.call(`POST /codes/${id}`, { action: "remove" });
  }
  expect((await create(randomUUID())).body.message).toContain("1,000 codes");
  await server.close();
});

onBothStores((server) => {
  let ana, ben;
  beforeEach(async () => {
    ana = await signUp(
      server,
      "Ana",
      cardValue("phone", PHONE),
      cardValue("city", "Leeds"),
      share("city", true),
    );
    ben = await signUp(server, "Ben");
  });

  const ask = async (id, request, member = ana) =>
    (await member.call(`POST /codes/${id}`, request)).body.code;
  const flip = (id, field, on) => ana.push({ ...share(field, on), id: switchId(id, field) });
  const scan = async ({ token }) => (await ben.call(`GET /cards/${token}`)).body;
  const cardWith = (fields = {}) => ({
    ownerId: ana.user.id,
    displayName: "Ana",
    handles: [],
    ...fields,
  });
  const inHours = (hours) => new Date(server.clock.now + hours * HOUR).toISOString();
  const setEnd = async ({ id }, endsAt) => {
    const { revision } = (await ana.call(`GET /codes/${id}`)).body.code;
    return ask(id, { action: "setEnd", revision, endsAt });
  };

  async function make(name, ...fields) {
    const id = randomUUID();
    const code = await ask(id, { action: "create", name });
    for (const field of fields) await flip(id, field, true);
    return { ...code, id };
  }

  test("a code starts with everything off, and gives only its own fields and nothing of itself", async () => {
    const work = await make("Work");
    expect(work.token).toMatch(/^[\w-]{22}$/);
    expect(await scan(work)).toEqual(cardWith());
    await flip(work.id, "phone", true);
    expect(await scan(work)).toEqual(cardWith({ phone: PHONE }));
    expect((await ben.scan(ana)).body).toEqual(cardWith({ city: "Leeds" }));
  });

  test("regenerating or removing one code leaves the others alone", async () => {
    const [work, friends] = [await make("Work", "phone"), await make("Friends", "phone")];
    const main = { token: await ana.cardToken() };
    const fresh = await ask(work.id, { action: "regenerate", token: work.token });
    expect([await scan(work), await scan(fresh), await scan(friends)]).toEqual([
      REFUSAL,
      cardWith({ phone: PHONE }),
      cardWith({ phone: PHONE }),
    ]);
    expect(await ask(friends.id, { action: "remove" })).toBeNull();
    expect([await scan(friends), await scan(main)]).toEqual([REFUSAL, cardWith({ city: "Leeds" })]);
    await ana.call("POST /cards/regenerate");
    expect([await scan(main), await scan(fresh)]).toEqual([REFUSAL, cardWith({ phone: PHONE })]);
  });

  test("a request that comes again, however late, does nothing", async () => {
    const id = randomUUID();
    const { token } = await ask(id, { action: "create", name: "Work" });
    const requests = [
      { action: "create", name: "Work" },
      { action: "setEnd", revision: 0, endsAt: null },
      { action: "rename", revision: 1, name: "Job" },
      { action: "regenerate", token },
      { action: "rename", revision: 3, name: "Office" },
      { action: "setEnd", revision: 4, endsAt: inHours(1) },
    ];
    let last;
    for (const request of requests) last = await ask(id, request);
    expect(last).toMatchObject({ name: "Office", endsAt: inHours(1) });
    for (const request of requests) expect(await ask(id, request)).toEqual(last);

    await ask(id, { action: "remove" });
    for (const request of [...requests, { action: "remove" }])
      expect(await ask(id, request)).toBeNull();
    expect(await scan(last)).toEqual(REFUSAL);
  });

  test("an ended token answers as a revoked one does, whatever the clock or its end do later", async () => {
    const work = await make("Work", "phone");
    await setEnd(work, inHours(24));
    server.clock.now += 24 * HOUR - 1;
    expect(await scan(work)).toEqual(cardWith({ phone: PHONE }));
    server.clock.now += 1;
    expect((await ben.call(`POST /cards/${work.token}/swap`)).body).toEqual(REFUSAL);

    server.clock.now -= 2 * HOUR;
    expect(await scan(work)).toEqual(REFUSAL);
    expect(await setEnd(work, null)).toMatchObject({ ended: true });
    expect(await scan(work)).toEqual(REFUSAL);

    const fresh = await ask(work.id, { action: "regenerate", token: work.token });
    server.clock.now += 100 * HOUR;
    expect([await scan(work), await scan(fresh)]).toEqual([REFUSAL, cardWith({ phone: PHONE })]);
  });

  test("an extension that arrives after the end is too late, though nobody has looked", async () => {
    const work = await make("Work");
    const { revision } = await setEnd(work, inHours(1));
    server.clock.now += 2 * HOUR;
    await ask(work.id, { action: "setEnd", revision, endsAt: null });
    expect(await scan(work)).toEqual(REFUSAL);
  });

  test("Main can end too, and regenerating keeps an end that is still to come", async () => {
    await setEnd({ id: "main" }, inHours(1));
    const { body: fresh } = await ana.call("POST /cards/regenerate");
    server.clock.now += HOUR;
    expect(await scan(fresh)).toEqual(REFUSAL);
    expect((await ana.pull()).cardToken).toEqual(fresh);
  });

  test("removing a value takes it off every code, and the next value is on none", async () => {
    const work = await make("Work", "city");
    await ana.push(removal({ type: "card", id: "city" }));
    await ana.push(cardValue("city", "Porto"));
    expect([await scan(work), (await ben.scan(ana)).body]).toEqual([cardWith(), cardWith()]);
  });

  test("a waiting swap follows the switch-offs and the removal of its own code only", async () => {
    const work = await make("Work", "phone", "city");
    const send = async () =>
      ana.outcome(`POST /cards/${await ben.cardToken()}/swap`, { codeId: work.id });
    const waiting = async () => (await ben.swaps()).map(({ cardSnapshot }) => cardSnapshot);
    await send();
    await flip("main", "city", false);
    await ask(work.id, { action: "regenerate", token: work.token });
    expect(await waiting()).toEqual([cardWith({ phone: PHONE, city: "Leeds" })]);
    await flip(work.id, "phone", false);
    expect(await waiting()).toEqual([cardWith({ city: "Leeds" })]);
    await ask(work.id, { action: "remove" });
    expect(await waiting()).toEqual([cardWith()]);
    expect(await send()).toBe("code_removed");
  });

  test("ten codes are the most, even when asked for at once, and an idle pull stays small", async () => {
    const create = (id) => ana.outcome(`POST /codes/${id}`, { action: "create", name: "Work" });
    const ids = times(12, () => randomUUID());
    const outcomes = await Promise.all(ids.map(create));
    expect([...outcomes].sort()).toEqual([
      ...times(9, () => 200),
      ...times(3, () => "too_many_codes"),
    ]);
    await ask(ids[outcomes.indexOf(200)], { action: "remove" });
    expect(await create(randomUUID())).toBe(200);
    const { cursor } = await ana.pull();
    expect((await ana.call(`GET /sync/pull?since=${cursor}`)).text.length).toBeLessThan(300);
  });

  test("codes reach the owner's other phones, and nobody else can read or change one", async () => {
    const { id, ...work } = await make("Work");
    for (const request of [{ action: "remove" }, { action: "regenerate", token: work.token }]) {
      expect(await ask(id, request, ben)).toBeNull();
    }
    expect((await ben.call(`GET /codes/${id}`)).body).toEqual({ code: null });
    const [main, pulled] = await (await signIn(server, ana.user.email)).records("code");
    expect([main.payload.name, pulled.id, pulled.payload]).toEqual(["Main", id, work]);
    expect(await ana.push({ ...pulled, updatedAt: inHours(1) })).toEqual(["rejected"]);
  });

  test.each([
    ["main", { action: "remove" }],
    ["main", { action: "rename", revision: 0, name: " \u200b" }],
    ["main", { action: "rename", revision: 0, name: "x".repeat(31) }],
    ["main", { action: "rename", revision: 0, name: "a\0" }],
    ["main", { action: "setEnd", revision: 0, endsAt: "0000-01-01T00:00:00.000Z" }],
    ["main", { action: "regenerate" }],
    ["main", undefined],
    ["work", { action: "create", name: "Work" }],
  ])("refuses %s %j", async (id, request) => {
    expect(await ana.outcome(`POST /codes/${id}`, request)).toBe("bad_request");
  });
});
