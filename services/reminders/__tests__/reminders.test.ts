import { randomUUID } from "node:crypto";

import { createFakeClock } from "@/test/fakes/system";
import { startMemoryServer, type MemoryServer } from "@/test/server/memoryServer";
import { TestPhone } from "@/test/support/phone";
import { localMs } from "@/test/support/timeZone";
import { blankPerson } from "@/utils/people/fields";

let server: MemoryServer;
beforeAll(async () => (server = await startMemoryServer()));
afterAll(() => server.close());

function born(firstName: string, birthdayDay: number, birthdayMonth = 1) {
  return { ...blankPerson("manual"), firstName, birthdayDay, birthdayMonth };
}

/** Lets the service notice what has changed by itself. */
async function settle(phone: TestPhone) {
  phone.device.clock.advance(1000);
  await new Promise(setImmediate);
}

/** A phone on the morning of 7 January, with reminders on. */
async function newPhone(email = `${randomUUID()}@example.com`) {
  const clock = createFakeClock(localMs("2027-01-07T08:00"));
  const phone = await new TestPhone(server, { clock }).signIn(email);
  await phone.account.reminders.setEnabled(true);
  await settle(phone);
  const { notifier } = phone.device;
  const names = () => notifier.scheduled.map(({ title }) => title.split("'")[0]);
  return { phone, notifier, names, ...phone.account };
}

test("reminders follow birthdays, the person's switch and the settings", async () => {
  const { phone, book, reminders, notifier, names } = await newPhone();
  const ana = await book.add(born("Ana", 20));
  const ben = await book.add(born("Ben", 15));
  await settle(phone);
  expect(names()).toEqual(["Ben", "Ana"]);

  await book.edit(book.get(ana)!, born("Ana", 8));
  await book.edit(book.get(ben)!, { ...born("Ben", 15), remindersOn: false });
  await Promise.all([
    reminders.setLead(1, true),
    reminders.setLead(0, false),
    reminders.setTime("18:30"),
  ]);
  await settle(phone);
  expect(notifier.scheduled).toMatchObject([{ personId: ana, at: new Date("2027-01-07T18:30") }]);
  expect(reminders.store.getState()).toEqual({ status: "set", planned: notifier.scheduled });

  await reminders.setEnabled(false);
  await settle(phone);
  expect(names()).toEqual([]);
});

test("reminders follow what another phone adds and deletes", async () => {
  const here = await newPhone();
  const there = await newPhone(here.user.email);
  const carryOver = async () => {
    await there.sync.now();
    await here.sync.now();
    await settle(here.phone);
  };
  const ana = await there.book.add(born("Ana", 20));
  await carryOver();
  expect(here.names()).toEqual(["Ana"]);
  await there.book.remove([ana]);
  await carryOver();
  expect(here.names()).toEqual([]);
});

test("a save waits for no replan, a run of saves makes one, and other edits make none", async () => {
  const { phone, book, notifier } = await newPhone();
  notifier.calls = [];
  const ana = await book.add(born("Ana", 20));
  await book.add(born("Ben", 15));
  expect(notifier.calls).toEqual([]);
  await settle(phone);
  await book.edit(book.get(ana)!, { ...born("Ana", 20), notes: "Climbs." });
  await settle(phone);
  expect(notifier.calls).toEqual(["cancelAll", "schedule", "schedule"]);
});

test("a birthday saved just before leaving the app is planned without a timer", async () => {
  const { phone, book, names } = await newPhone();
  await book.add(born("Ana", 20));
  phone.device.foreground.set(false);
  await new Promise(setImmediate);
  expect(names()).toEqual(["Ana"]);
});

test("nothing is scheduled while denied, and coming back with permission is enough", async () => {
  const { phone, book, reminders, notifier, names } = await newPhone();
  notifier.status = "denied";
  await book.add(born("Ana", 20));
  phone.device.foreground.set(false);
  await settle(phone);
  expect(reminders.store.getState().status).toBe("blocked");
  expect(notifier.calls).not.toContain("schedule");

  notifier.status = "granted";
  phone.device.foreground.set(true);
  await settle(phone);
  expect(names()).toEqual(["Ana"]);
});

test("a launch plans from the whole book, and a later visit tops the 64 up", async () => {
  const { phone, book, notifier, names } = await newPhone();
  // The last in the alphabet has the soonest birthday.
  const people = Array.from({ length: 64 }, (_, index) => born(`Ana ${index}`, 9, 5));
  await book.write(() =>
    [...people, born("Zoe", 8)].map((fields) => ({ id: randomUUID(), fields })),
  );
  await phone.restart();
  notifier.calls = [];
  await phone.account.reminders.replan();
  expect(notifier.calls).toEqual([]);

  await phone.account.book.whenLoaded();
  await settle(phone);
  expect([names().length, names()[0]]).toEqual([64, "Zoe"]);

  phone.device.foreground.set(false);
  await settle(phone);
  phone.device.clock.set(localMs("2027-01-09T12:00"));
  phone.device.foreground.set(true);
  await settle(phone);
  expect(names().sort()).toEqual(people.map(({ firstName }) => firstName).sort());
});

test("one reminder that fails does not stop the rest, and is tried again", async () => {
  const { book, reminders, notifier, names } = await newPhone();
  await book.add(born("Ana", 10));
  await book.add(born("Ben", 15));
  jest.spyOn(notifier, "schedule").mockRejectedValueOnce(new Error("Refused."));
  await reminders.replan();
  expect([reminders.store.getState().status, names()]).toEqual(["incomplete", ["Ben"]]);
  await reminders.replan();
  expect([reminders.store.getState().status, names()]).toEqual(["set", ["Ana", "Ben"]]);
});

describe("while the phone is slow to take a reminder", () => {
  async function stalledPhone() {
    const parts = await newPhone();
    const { book, reminders, notifier } = parts;
    const { schedule } = notifier;
    await book.add(born("Ana", 10));
    const release = await new Promise<() => void>((reached) => {
      jest
        .spyOn(notifier, "schedule")
        .mockImplementationOnce((reminder) =>
          new Promise<void>(reached).then(() => schedule(reminder)),
        );
      void reminders.replan();
    });
    return { ...parts, release };
  }

  test("the next replan waits, so none is doubled", async () => {
    const { phone, book, names, release } = await stalledPhone();
    await book.add(born("Ben", 15));
    await settle(phone);
    release();
    await settle(phone);
    expect(names()).toEqual(["Ana", "Ben"]);
  });

  test("signing out still leaves none waiting or shown", async () => {
    const { phone, reminders, notifier, names, release } = await stalledPhone();
    const signingOut = phone.session.signOut();
    await settle(phone);
    release();
    await signingOut;
    await reminders.replan();
    expect(names()).toEqual([]);
    expect(notifier.calls.slice(-2)).toEqual(["cancelAll", "dismissShown"]);
  });
});

test("a setting that can't be saved says so and stays as it was", async () => {
  const { phone, reminders } = await newPhone();
  await phone.account.records.file.use((sql) => sql.exec("PRAGMA query_only = ON"));
  await expect(reminders.setTime("18:30")).rejects.toThrow("Couldn't save on this phone.");
  expect(reminders.settings.getState().time).toBe("09:00");
});

test("the settings follow the account to a new phone, which asks for the permission", async () => {
  const old = await newPhone();
  await old.book.add(born("Ana", 20));
  await old.reminders.setLead(7, true);
  await old.reminders.setTime("18:30");
  await old.phone.sync();

  const clock = createFakeClock(localMs("2027-01-07T08:00"));
  const phone = await new TestPhone(server, { clock }).signIn(old.user.email);
  await settle(phone);
  const { calls, scheduled } = phone.device.notifier;
  expect(calls.filter((call) => call === "requestPermission")).toHaveLength(1);
  expect(scheduled.map(({ at }) => at)).toEqual([
    new Date("2027-01-13T18:30"),
    new Date("2027-01-20T18:30"),
  ]);
});

test("settings that two phones change apart are all kept", async () => {
  const here = await newPhone();
  const there = await newPhone(here.user.email);
  await here.reminders.setTime("07:15");
  await there.reminders.setLead(3, true);
  for (const { phone } of [here, there, here]) await phone.sync();
  for (const { reminders } of [here, there]) {
    expect(reminders.settings.getState()).toEqual({
      enabled: true,
      leadDays: [0, 3],
      time: "07:15",
    });
  }
});
