import { requireNativeModule } from "expo";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { notifier } from "../notifier";

// The library's own JavaScript runs, down to the native modules that jest-expo stands in for.
// Only what native code would call back is replaced.
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications"),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const scheduler = requireNativeModule("ExpoNotificationScheduler");
const permissions = requireNativeModule("ExpoNotificationPermissionsModule");
const channels = requireNativeModule("ExpoNotificationChannelManager");
const presenter = requireNativeModule("ExpoNotificationPresenter");
const emitter = requireNativeModule("ExpoNotificationsEmitter");
const [handler] = Notifications.setNotificationHandler.mock.lastCall;

beforeEach(() => jest.clearAllMocks());

test("a reminder reaches iOS as a local time with no zone, and Android as an instant", async () => {
  const at = new Date("2027-01-07T09:05");
  await notifier.schedule({ personId: "ana", at, title: "Title", body: "Body" });
  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.anything(),
    { title: "Title", body: "Body", sound: true, data: { personId: "ana" } },
    Platform.select({
      ios: { type: "calendar", year: 2027, month: 1, day: 7, hour: 9, minute: 5, repeats: false },
      android: { type: "date", timestamp: at.getTime(), channelId: "birthdays" },
    }),
  );
  expect(channels.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.select({ ios: [], android: ["birthdays"] }),
  );
});

test.each([
  [
    "never asked",
    {
      status: Platform.select({ ios: "undetermined", android: "denied" }),
      granted: false,
      canAskAgain: true,
    },
    "undetermined",
  ],
  ["allowed", { status: "granted", granted: true, canAskAgain: true }, "granted"],
  ["refused for good", { status: "denied", granted: false, canAskAgain: false }, "denied"],
])("permission when %s", async (_state, native, permission) => {
  permissions.getPermissionsAsync.mockResolvedValueOnce(native);
  expect(await notifier.permission()).toBe(permission);
});

test("a refusal at the prompt is a denial, though Android would ask once more", async () => {
  const canAskAgain = Platform.OS === "android";
  permissions.requestPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });
  expect(await notifier.requestPermission()).toBe("denied");
});

test("cancelling leaves the reminders that have appeared, until they are dismissed", async () => {
  await notifier.cancelAll();
  expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(presenter.dismissAllNotificationsAsync).not.toHaveBeenCalled();
  await notifier.dismissShown();
  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test("a reminder shows while the app is open, which on Android needs the sound", async () => {
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test("the tap that launched the app is told once, and so is each later one", () => {
  const tapOn = (content) => ({ notification: { request: { content } } });
  let last = tapOn(
    Platform.select({
      ios: { data: { personId: "ana" } },
      android: { dataString: '{"personId":"ana"}' },
    }),
  );
  emitter.getLastNotificationResponse.mockImplementation(() => last);
  emitter.clearLastNotificationResponse.mockImplementation(() => (last = null));
  const remove = jest.fn();
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const opened = jest.fn();

  notifier.onOpened(opened)();
  expect(remove).toHaveBeenCalledTimes(1);
  notifier.onOpened(opened);
  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  tap(tapOn({ data: { personId: "ben" } }));
  tap(tapOn({ data: null }));
  expect(opened.mock.calls).toEqual([["ana"], ["ben"]]);
});
