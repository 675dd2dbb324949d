import { randomUUID } from "node:crypto";

import { Member, newAddress, otherCodeThan, signIn, type Caller } from "../caller";
import { cardValue, times } from "../changes";
import { createMemoryMailer } from "../memoryMailer";
import { MINUTE, onBothStores } from "../servers";

const ask = (visitor: Caller, email: string) => visitor.call("POST /auth/otp/request", { email });
const verify = (visitor: Caller, email: string, code: string) =>
  visitor.outcome("POST /auth/otp/verify", { email, code });

onBothStores((server) => {
  async function mailedCode(email = newAddress()) {
    await ask(server.visitor, email);
    const code = server.lastCodeFor(email);
    return { email, code, enter: (typed = code) => verify(server.visitor, email, typed) };
  }

  test("the first sign-in makes an empty book, and a card that holds only the email", async () => {
    const ana = await signIn(server);
    expect(ana.user.createdAt).toBe(new Date(server.clock.now).toISOString());
    expect(await ana.records()).toMatchObject([
      { type: "card", id: "email", payload: { value: ana.user.email } },
      { type: "code", id: "main", payload: { name: "Main" } },
    ]);
  });

  test("an edit from a phone with a very slow clock beats the prefilled email", async () => {
    const ana = await signIn(server);
    const edit = { ...cardValue("email", "a@example.org"), updatedAt: "1970-01-01T00:00:00.001Z" };
    expect(await ana.push(edit)).toEqual(["applied"]);
  });

  test("on a new phone the card and code are as they were, however the address is typed", async () => {
    const ana = await signIn(server, "ana@example.com");
    await ana.push(cardValue("email", "work@example.com"));
    const before = await ana.pull();
    const newPhone = await signIn(server, "  Ana@Example.COM ");
    expect(newPhone.user).toEqual(ana.user);
    expect(newPhone.token).not.toBe(ana.token);
    expect(await newPhone.pull()).toEqual(before);
  });

  test("a code works once, also when it is pasted with spaces", async () => {
    const { code, enter } = await mailedCode();
    expect(code).toMatch(/^\d{6}$/);
    expect(await enter(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).toBe(200);
    expect(await enter()).toBe("code_expired");
  });

  test("a code entered ten times at once signs in once", async () => {
    const { enter } = await mailedCode();
    const outcomes = await Promise.all(times(10, () => enter()));
    expect(outcomes.filter((outcome) => outcome === 200)).toHaveLength(1);
  });

  test("a code is no use for another address", async () => {
    const { code } = await mailedCode();
    expect(await verify(server.visitor, newAddress(), code)).toBe("code_expired");
  });

  test("a code lasts ten minutes", async () => {
    const [early, late] = [await mailedCode(), await mailedCode()];
    server.clock.now += 10 * MINUTE - 1;
    expect(await early.enter()).toBe(200);
    server.clock.now += 1;
    expect(await late.enter()).toBe("code_expired");
  });

  async function afterFourWrongTries() {
    const mailed = await mailedCode();
    const wrong = otherCodeThan(mailed.code);
    for (let i = 0; i < 4; i++) expect(await mailed.enter(wrong)).toBe("code_wrong");
    return { ...mailed, wrong };
  }

  test("the fifth try can still be right", async () => {
    expect(await (await afterFourWrongTries()).enter()).toBe(200);
  });

  test("the fifth wrong try says that a new code is needed, as does the right one after it", async () => {
    const { email, code: right, wrong } = await afterFourWrongTries();
    for (const code of [wrong, right]) {
      expect((await server.visitor.call("POST /auth/otp/verify", { email, code })).body).toEqual({
        code: "code_expired",
        message: "Too many wrong tries. Ask for a new code.",
      });
    }
    expect(await (await mailedCode(email)).enter()).toBe(200);
  });

  test("the code in hand still works when asking again is refused", async () => {
    const email = newAddress();
    for (let i = 0; i < 5; i++) await ask(server.visitor, email);
    expect((await ask(server.visitor, email)).outcome).toBe("rate_limited");
    expect(await verify(server.visitor, email, server.lastCodeFor(email))).toBe(200);
  });

  describe("a sign-in whose reply was lost", () => {
    async function usedCode() {
      const { email, code } = await mailedCode();
      const own = randomUUID();
      const retry = (attemptId = own) =>
        server.visitor.call("POST /auth/otp/verify", { email, code, attemptId });
      return { email, code, retry, first: new Member(server.transport, (await retry()).body) };
    }

    test("can be made again by the same attempt, and by no other", async () => {
      const { email, code, retry, first } = await usedCode();
      expect((await retry(randomUUID())).outcome).toBe("code_expired");
      expect(await verify(server.visitor, email, code)).toBe("code_expired");
      expect((await retry()).body.user).toEqual(first.user);
    });

    test("can't be made again once its code is ten minutes old", async () => {
      const { retry } = await usedCode();
      server.clock.now += 10 * MINUTE;
      expect((await retry()).outcome).toBe("code_expired");
    });

    test("is no way back in once other phones have been signed out", async () => {
      const { retry, first } = await usedCode();
      await first.call("POST /auth/sign-out", { others: true });
      expect((await retry()).outcome).toBe("code_expired");
    });
  });

  test("a new code replaces the old", async () => {
    const old = await mailedCode();
    let fresh = old;
    while (fresh.code === old.code) fresh = await mailedCode(old.email);
    expect(await old.enter()).toBe("code_wrong");
    expect(await fresh.enter()).toBe(200);
  });

  test("an address is mailed 5 codes an hour and 15 a day", async () => {
    const email = newAddress();
    for (const [seconds, words] of [
      [3600, "60 minutes"],
      [3600, "60 minutes"],
      [22 * 3600, "22 hours"],
      [3600, "60 minutes"],
    ] as const) {
      const replies = await Promise.all(times(6, () => ask(server.visitor, email)));
      const refused = replies.filter(({ outcome }) => outcome !== 204);
      expect(refused).toMatchObject([{ outcome: "rate_limited" }]);
      expect(refused[0]?.headers.get("retry-after")).toBe(String(seconds));
      expect(refused[0]?.body.message).toContain(`Try again in ${words}.`);
      server.clock.now += seconds * 1000;
    }
  });

  test("signing out ends that session alone", async () => {
    const ana = await signIn(server);
    const tablet = await signIn(server, ana.user.email);
    expect(await ana.outcome("POST /auth/sign-out")).toBe(204);
    expect(await ana.outcome("GET /swaps")).toBe("signed_out");
    expect(await tablet.outcome("GET /swaps")).toBe(200);
  });

  test("signing out the others keeps this session, and other users'", async () => {
    const [ana, ben] = [await signIn(server), await signIn(server)];
    const lost = await signIn(server, ana.user.email);
    expect(await ana.outcome("POST /auth/sign-out", { others: true })).toBe(204);
    expect(await lost.outcome("GET /swaps")).toBe("signed_out");
    expect(await ana.outcome("GET /swaps")).toBe(200);
    expect(await ben.outcome("GET /swaps")).toBe(200);
  });
});

describe("mail that is not accepted", () => {
  const { mailer, lastCodeFor } = createMemoryMailer();
  const deliver = mailer.sendSignInCode;
  const send = jest.spyOn(mailer, "sendSignInCode");

  onBothStores(
    (server) => {
      test("is reported, is not counted, and leaves the old code working", async () => {
        const email = newAddress();
        await ask(server.visitor, email);
        for (let i = 0; i < 6; i++) {
          send.mockRejectedValueOnce(new Error("Refused"));
          expect((await ask(server.visitor, email)).outcome).toBe("mail_not_sent");
        }
        expect(await verify(server.visitor, email, lastCodeFor(email))).toBe(200);
        expect((await ask(server.visitor, email)).outcome).toBe(204);
      });

      test("has a code that works, and is counted, if it may have left all the same", async () => {
        const email = newAddress();
        for (let i = 0; i < 5; i++) {
          send.mockImplementationOnce((...mail) => deliver(...mail).then(() => "unconfirmed"));
          expect((await ask(server.visitor, email)).outcome).toBe(202);
        }
        expect((await ask(server.visitor, email)).outcome).toBe("rate_limited");
        expect(await verify(server.visitor, email, lastCodeFor(email))).toBe(200);
      });
    },
    { mailer },
  );
});
