import { DAY_MS } from "@/test/faults/helpers";
import { loseReplies, MAYAS_PHONE, twoFriends } from "@/test/support/friends";

let server, maya, ben, phoneOf;
beforeEach(async () => ({ server, maya, ben, phoneOf } = await twoFriends()));
afterEach(() => server.close());

const scanned = async (token = maya.token) => (await ben.account.exchange.lookUp(token)).card;
const cardOf = (phone) => phone.account.card.store.getState();
const codeOf = (phone) => phone.account.code.store.getState();

describe("the card", () => {
  test("starts with the email filled in, every switch off, and nothing to push", async () => {
    const cher = await phoneOf("cher");
    expect(cardOf(cher).card).toEqual({ values: { email: "cher@example.com" }, switches: {} });
    expect(cher.requests.map(({ path }) => path)).not.toContain("/sync/push");
  });

  test("and its code are the same on a new phone", async () => {
    const tablet = await phoneOf("maya");
    expect([cardOf(tablet), tablet.token]).toEqual([cardOf(maya), maya.token]);
  });

  test("refuses a value that is not valid", async () => {
    const { card } = maya.account;
    await expect(card.setValue("email", "maya")).rejects.toThrow("name@example.com");
    await expect(card.setValue("birthday", { day: 31, month: 4 })).rejects.toThrow("this day");
    expect(cardOf(maya).unsent).toEqual([]);
  });

  test("tells what the server has apart from what is waiting, also after a restart", async () => {
    maya.setOnline(false);
    await maya.account.card.setShared("phone", false);
    await maya.account.card.setValue("city", "Porto");
    await maya.account.card.setValue("city", "Lisbon");
    await maya.account.card.removeValue("birthday");
    await maya.restart();
    expect(cardOf(maya)).toMatchObject({
      stillShared: ["phone"],
      card: { values: { city: "Lisbon" } },
      onServer: { values: { city: "Leeds" } },
    });

    maya.setOnline(true);
    await maya.sync();
    expect(cardOf(maya)).toMatchObject({ stillShared: [], onServer: cardOf(maya).card });
  });

  test("counts a switch as on if its reply was lost", async () => {
    await ben.account.card.setShared("email", true);
    ben.intercept = loseReplies(/push/);
    await ben.sync();
    await ben.account.card.setShared("email", false);
    expect(cardOf(ben).stillShared).toEqual(["email"]);
  });
});

describe("a switch", () => {
  test("goes off with its value, and stays off for the next one", async () => {
    await maya.account.card.removeValue("phone");
    await maya.account.card.setValue("phone", "+14155550199");
    await maya.sync();
    expect(await scanned()).not.toHaveProperty("phone");
  });

  test("that another phone left on does not share a new value", async () => {
    const stale = await phoneOf("maya");
    await maya.account.card.removeValue("phone");
    await maya.sync();
    stale.device.clock.set(Date.now() + DAY_MS);
    await stale.account.card.setShared("phone", true);
    await stale.sync();
    await maya.sync();
    await maya.account.card.setValue("phone", "+14155550199");
    await maya.sync();
    expect(await scanned()).not.toHaveProperty("phone");
  });

  test("stays off when a stale phone corrects the value", async () => {
    const stale = await phoneOf("maya");
    await maya.account.card.setShared("phone", false);
    await maya.sync();
    stale.device.clock.set(Date.now() + DAY_MS);
    await stale.account.card.setValue("phone", "+14155550199");
    await stale.sync();
    expect(await scanned()).not.toHaveProperty("phone");
  });

  test("ends off after an earlier on from a phone whose clock is fast", async () => {
    const fast = await phoneOf("maya");
    fast.device.clock.set(Date.now() + DAY_MS);
    await fast.account.card.setShared("phone", true);
    await fast.sync();
    expect((await scanned()).phone).toBe(MAYAS_PHONE);

    await maya.account.card.setShared("phone", false);
    await maya.sync();
    expect(await scanned()).not.toHaveProperty("phone");
    expect(cardOf(maya).unsent).toEqual([]);
  });
});

describe("regenerating", () => {
  test("holds against another phone that was offline", async () => {
    const tablet = await phoneOf("maya");
    const old = maya.token;
    tablet.setOnline(false);
    await maya.account.code.regenerate();
    await tablet.account.card.setValue("city", "Lisbon");
    tablet.setOnline(true);
    await tablet.sync();
    expect(tablet.token).toBe(maya.token);
    expect((await scanned()).city).toBe("Lisbon");
    await expect(scanned(old)).rejects.toThrow("This code is no longer valid.");
  });

  test("needs a connection, and keeps the code without one", async () => {
    const before = codeOf(maya);
    maya.setOnline(false);
    await expect(maya.account.code.regenerate()).rejects.toThrow("need a connection");
    expect(codeOf(maya)).toEqual(before);
  });

  test("asks which code is live after a lost reply", async () => {
    const old = maya.token;
    maya.intercept = loseReplies(/regenerate/);
    await maya.account.code.regenerate();
    expect(maya.token).not.toBe(old);
    expect((await scanned()).displayName).toBe("Maya Okafor");
  });

  test("says so when the request never arrived", async () => {
    const before = codeOf(maya);
    maya.intercept = (path, forward) =>
      path.includes("regenerate") ? Promise.reject(new Error("Dropped.")) : forward();
    await expect(maya.account.code.regenerate()).rejects.toThrow("old codes still work");
    expect(codeOf(maya)).toEqual(before);
  });

  test("leaves the code in doubt until a pull that began afterwards", async () => {
    const old = maya.token;
    maya.intercept = async (path, forward) => {
      const latePull = await forward();
      maya.intercept = async (next, deliver) => {
        if (!next.includes("regenerate")) return deliver();
        maya.setOnline(false);
        return loseReplies(/./)(next, deliver);
      };
      await maya.account.code.regenerate().catch(() => undefined);
      return latePull;
    };
    await maya.sync();
    await maya.restart();
    expect(codeOf(maya).inDoubt).toBe(true);

    maya.setOnline(true);
    await maya.sync();
    expect(codeOf(maya).inDoubt).toBe(false);
    expect(maya.token).not.toBe(old);
  });

  test("is not undone by a late pull", async () => {
    const old = maya.token;
    maya.intercept = async (path, forward) => {
      maya.intercept = undefined;
      const latePull = await forward();
      await maya.account.code.regenerate();
      return latePull;
    };
    await maya.sync();
    expect(maya.token).not.toBe(old);
  });
});
