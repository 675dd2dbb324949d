import { BEN, freshServerForEachTest, MAYA, sessionStateOf } from "@/test/faults/helpers";
import { loseReplies } from "@/test/support/friends";
import { TestPhone } from "@/test/support/phone";

import { Session } from "../session";
import { needsNewSignInCode } from "../signInCodes";

const { server } = freshServerForEachTest();

let phone: TestPhone;
let code: string;
const codes = () => phone.session.signInCodes;

async function launch() {
  phone.session = new Session(phone.device);
  await phone.session.start();
}

beforeEach(async () => {
  phone = new TestPhone(server());
  await launch();
  await codes().findOrRequest(MAYA);
  code = server().lastCodeFor(MAYA);
});

async function expectToSignIn() {
  await phone.session.signInWithCode(MAYA, code);
  expect(sessionStateOf(phone).status).toBe("signedIn");
}

test("a code is awaited after a restart, for as long as it is good", async () => {
  phone.device.clock.skip(9 * 60_000);
  await launch();
  expect(codes().latest()).toEqual({ email: MAYA, isNew: false });

  phone.device.clock.skip(60_000);
  await launch();
  expect(codes().latest()).toBeUndefined();
  expect([...phone.device.storage.values.values()].join()).not.toContain(MAYA);
  expect(await codes().findOrRequest(MAYA)).toEqual({ email: MAYA, isNew: true });
});

test("going to another address and back, however often, keeps the first code", async () => {
  for (let times = 0; times < 6; times++) {
    await codes().findOrRequest(BEN);
    expect(await codes().findOrRequest(" Maya@Example.com")).toEqual({ email: MAYA, isNew: false });
  }
  await expectToSignIn();
});

test("the last code is still awaited when no more can be sent", async () => {
  for (let times = 0; times < 4; times++) await phone.session.requestCode(MAYA);
  code = server().lastCodeFor(MAYA);
  await expect(phone.session.requestCode(MAYA)).rejects.toThrow("Too many codes");
  await launch();
  expect(codes().latest()?.email).toBe(MAYA);
  await expectToSignIn();
});

test("the fifth wrong try needs a new code", async () => {
  const wrong = code === "000000" ? "111111" : "000000";
  const needs = [];
  for (let tries = 0; tries < 5; tries++) {
    needs.push(await phone.session.signInWithCode(MAYA, wrong).catch(needsNewSignInCode));
  }
  expect(needs).toEqual([false, false, false, false, true]);
  await launch();
  expect(await codes().findOrRequest(MAYA)).toEqual({ email: MAYA, isNew: true });
});

test("a code whose reply was lost works again, after a restart too", async () => {
  phone.intercept = loseReplies(/verify/);
  await expect(phone.session.signInWithCode(MAYA, code)).rejects.toThrow("Can't reach Evermet");
  phone.intercept = undefined;
  await launch();
  await expectToSignIn();
});

test("a used code is not awaited after a sign-out", async () => {
  await expectToSignIn();
  await phone.session.signOut();
  await launch();
  expect(codes().latest()).toBeUndefined();
});

test("a code that the phone has no room to remember still signs in", async () => {
  jest.spyOn(phone.device.storage, "set").mockRejectedValueOnce(new Error("The disk is full."));
  await phone.session.requestCode(MAYA);
  code = server().lastCodeFor(MAYA);
  await expectToSignIn();
});
