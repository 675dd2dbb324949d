import * as Brightness from "expo-brightness";
import * as KeepAwake from "expo-keep-awake";
import { setImmediate as settle } from "node:timers/promises";
import { Platform } from "react-native";
import { createStore } from "zustand/vanilla";

import { createDisplay } from "../display";

jest.mock("expo-brightness");
jest.mock("expo-keep-awake");

/** On iOS the app changes the user's own level. On Android it covers it with its window's. */
function setUp() {
  const phone = { userLevel: 0.3, windowLevel: undefined, awake: false };
  const shown = () => phone.windowLevel ?? phone.userLevel;
  Brightness.getBrightnessAsync.mockImplementation(async () => shown());
  Brightness.setBrightnessAsync.mockImplementation(async (level) => {
    phone[Platform.OS === "ios" ? "userLevel" : "windowLevel"] = level;
  });
  Brightness.restoreSystemBrightnessAsync.mockImplementation(
    async () => (phone.windowLevel = undefined),
  );
  KeepAwake.activateKeepAwakeAsync.mockImplementation(async () => (phone.awake = true));
  KeepAwake.deactivateKeepAwake.mockImplementation(async () => (phone.awake = false));
  const foreground = createStore(() => true);
  return {
    phone,
    display: createDisplay({ current: foreground.getState, subscribe: foreground.subscribe }),
    setForeground: foreground.setState,
    async look() {
      await settle();
      return { level: shown(), awake: phone.awake };
    },
  };
}

const HELD = { level: 1, awake: true };
const AS_IT_WAS = { level: 0.3, awake: false };

test("the screen stays bright and awake until the last hold ends", async () => {
  const { display, look } = setUp();
  const releaseCard = display.holdBright();
  expect(await look()).toEqual(HELD);
  const releaseFullScreen = display.holdBright();
  releaseCard();
  releaseCard();
  expect(await look()).toEqual(HELD);
  releaseFullScreen();
  expect(await look()).toEqual(AS_IT_WAS);
});

test("holds that come and go faster than the phone answers leave the user's level", async () => {
  const { display, look } = setUp();
  for (let turn = 0; turn < 20; turn++) {
    const release = display.holdBright();
    await Promise.resolve();
    release();
  }
  expect(await look()).toEqual(AS_IT_WAS);
});

test("leaving the app lets go, and a level chosen meanwhile is the one restored", async () => {
  const { display, look, phone, setForeground } = setUp();
  const release = display.holdBright();
  await look();
  setForeground(false);
  expect(await look()).toEqual(AS_IT_WAS);
  phone.userLevel = 0.6;
  setForeground(true);
  expect(await look()).toEqual(HELD);
  release();
  expect(await look()).toEqual({ level: 0.6, awake: false });
});

test("a call that the phone refuses does not spoil the next hold", async () => {
  const { display, look } = setUp();
  KeepAwake.deactivateKeepAwake.mockRejectedValueOnce(new Error("The current activity is gone"));
  const release = display.holdBright();
  await look();
  release();
  await look();
  display.holdBright();
  expect(await look()).toEqual(HELD);
});
