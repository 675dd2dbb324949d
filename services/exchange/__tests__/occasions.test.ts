import { MAIN_CODE_ID } from "@/protocol/codes";
import { twoFriends } from "@/test/support/friends";
import { blankPerson } from "@/utils/people/fields";

import { likelyResumed } from "../pendingScans";
import { queue, queued, regenerate, scan } from "./support";

const HOUR_MS = 3_600_000;
const SLUSH = { howMet: "Slush 2027", metPlace: "Helsinki", tags: ["Work"] };

let server, maya, ben;
const occasion = () => ben.account.exchange.occasion;
const wait = (hours) => ben.device.clock.set(ben.device.clock.now() + hours * HOUR_MS);
const start = (text) => occasion().start({ sendBack: true, codeId: MAIN_CODE_ID, ...text });

beforeEach(async () => {
  ({ server, maya, ben } = await twoFriends());
  await start({ howMet: " Slush 2027 ", metPlace: "Helsinki", tags: "Work, work," });
});
afterEach(() => server.close());

test("an occasion outlasts a restart, and ends after 18 hours unused", async () => {
  wait(17.9);
  await ben.restart();
  expect(occasion().current()).toMatchObject({ ...SLUSH, sendBack: true });
  wait(0.2);
  expect(occasion().current()).toBeUndefined();
  await scan(ben, maya.token);
  expect(occasion().current()).toBeUndefined();
});

test.each([
  ["a scan", () => scan(ben, maya.token)],
  ["an offline scan", () => queue(ben, maya.token)],
  ["Add person", () => occasion().addPerson({ ...blankPerson("manual"), firstName: "Ana" })],
])("%s gives it 18 hours again", async (_use, use) => {
  wait(17);
  await use();
  wait(17);
  expect(occasion().current()).toBeDefined();
});

test("a waiting scan that goes through by itself is no use of it", async () => {
  await queue(ben, maya.token);
  wait(17);
  await ben.sync();
  wait(2);
  expect(occasion().current()).toBeUndefined();
});

test("a waiting scan keeps its place and tag after the occasion has ended", async () => {
  await queue(ben, maya.token, SLUSH);
  await occasion().end();
  await ben.restart();
  await ben.sync();
  expect(occasion().current()).toBeUndefined();
  expect(ben.people).toMatchObject([SLUSH]);
});

test("someone met before keeps their line and place, and gains the tag", async () => {
  await scan(ben, maya.token, { metPlace: "Leeds", tags: ["Climbing"] });
  await scan(ben, maya.token, SLUSH);
  expect(ben.people).toMatchObject([
    {
      howMet: "Climbing gym",
      metPlace: "Leeds",
      tags: ["Climbing", "Work"],
      notes: expect.stringMatching(/^Also met: Slush 2027 .*Helsinki/),
    },
  ]);
});

test("a scan that fails meanwhile doesn't put its line on the next person", async () => {
  await queue(ben, maya.token);
  await regenerate(maya);
  await ben.sync();
  expect(likelyResumed(queued(ben).scans, "Ana Ruiz")).toBeUndefined();
});

test("a scan that failed before it doesn't put its line on the first person", async () => {
  await occasion().end();
  await queue(ben, maya.token);
  await regenerate(maya);
  await ben.sync();
  expect(likelyResumed(queued(ben).scans, "Ana Ruiz")).toBeDefined();
  await start({ howMet: "Slush 2027", metPlace: "", tags: "" });
  expect(likelyResumed(queued(ben).scans, "Ana Ruiz")).toBeUndefined();
});

test("one with no line is refused, and the one that is on stays", async () => {
  await expect(start({ howMet: " ", metPlace: "", tags: "" })).rejects.toThrow("how you met");
  expect(occasion().current()).toMatchObject(SLUSH);
});
