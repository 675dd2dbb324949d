import { shareCard } from "@/protocol/sharing";
import { DAY_MS } from "@/test/faults/helpers";
import { loseReplies, MAYAS_PHONE, twoFriends } from "@/test/support/friends";
import { fieldsOf } from "@/utils/card/describe";

let server, maya, ben, phoneOf;
beforeEach(async () => ({ server, maya, ben, phoneOf } = await twoFriends()));
afterEach(() => server.close());

const scanned = async (token = maya.token) => (await ben.account.api.cards.resolveCard(token)).card;
const cardOf = (phone) => phone.account.card.forCode("main");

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
    expect(await maya.account.countUnsent()).toBe(0);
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
    expect(await maya.account.countUnsent()).toBe(0);
  });
});

describe("the first set-up", () => {
  const values = { displayName: "Cher", city: "York", phone: "+14155550199" };

  test("saves values and switches together, and drops an email that was cleared", async () => {
    const cher = await phoneOf("cher");
    await cher.account.card.setUp(values, ["city"]);
    await cher.sync();
    expect(cher.account.card.values).toEqual(values);
    expect(await scanned(cher.token)).toEqual({
      ownerId: cher.account.user.id,
      displayName: "Cher",
      city: "York",
      handles: [],
    });
  });

  test("adds nothing to a card that another phone has set up meanwhile", async () => {
    await expect(ben.account.card.setUp(values, ["city"])).rejects.toThrow("another phone");
    expect(await ben.account.countUnsent()).toBe(0);
  });
});

describe("a set-up with no signal", () => {
  const values = {
    displayName: "Cher",
    email: "cher@example.com",
    city: "York",
    phone: "+14155550199",
  };
  const given = async () => fieldsOf(await scanned(cher.token));
  let cher, tablet;
  beforeEach(async () => {
    [cher, tablet] = [await phoneOf("cher"), await phoneOf("cher")];
    cher.setOnline(false);
  });

  async function reconnect() {
    cher.setOnline(true);
    cher.intercept = undefined;
    await cher.sync();
    expect(await cher.account.countUnsent()).toBe(0);
    expect(fieldsOf(shareCard("", cardOf(cher).card))).toEqual(await given());
  }

  test("has a code in nobody's hands, which takes more fields until the server has the name", async () => {
    await cher.account.card.setUp(values, ["city"]);
    expect(cher.account.card.mayBeInOtherHands).toBe(false);
    await cher.account.card.setShared("phone", true);
    await reconnect();
    expect([await given(), cher.account.card.mayBeInOtherHands]).toEqual([["phone", "city"], true]);
  });

  test.each([DAY_MS, -DAY_MS])(
    "never adds a field to a code that another phone has set up (clock off by %i)",
    async (ahead) => {
      await tablet.account.card.setUp({ displayName: "Cher", email: values.email }, ["email"]);
      await tablet.sync();
      cher.device.clock.set(Date.now() + ahead);
      await cher.account.card.setUp(values, ["email", "city"]);
      await cher.account.card.setShared("phone", true);
      await cher.restart();

      const everGiven = new Set();
      cher.setOnline(true);
      cher.intercept = async (_path, forward) => {
        const reply = await forward();
        for (const field of await given()) everGiven.add(field);
        return reply;
      };
      await cher.sync();
      await reconnect();
      expect([[...everGiven], await given()]).toEqual([["email"], ["email"]]);
    },
  );

  test("doesn't give out a value that it left off, through the other phone's switch", async () => {
    await tablet.account.card.setUp({ ...values, phone: MAYAS_PHONE }, ["phone"]);
    await tablet.sync();
    cher.device.clock.advance(1000);
    await cher.account.card.setUp(values, []);
    await reconnect();
    expect(await given()).toEqual([]);
  });

  test("adds no field once it has reached the server unheard, since another phone may show the code", async () => {
    await cher.account.card.setUp(values, ["city"]);
    cher.setOnline(true);
    cher.intercept = loseReplies(/./);
    await cher.sync();
    await cher.account.card.setShared("phone", true);
    await cher.account.card.save({
      values: { birthday: { day: 14, month: 3 } },
      switches: { birthday: true },
    });
    await reconnect();
    expect(await given()).toEqual(["city"]);
  });
});
