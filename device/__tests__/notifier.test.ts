import { Platform } from "react-native";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

const listeners = {};

/** Stands in for one native module, so that the library's own JavaScript runs above it. */
function nativeModule(name, ...methods) {
  const module = Object.fromEntries(methods.map((method) => [method, jest.fn()]));
  globalThis.expo.modules[name] = {
    ...module,
    __expo_module_name__: name,
    emit: () => undefined,
    addListener(event, listener) {
      listeners[event] = listener;
      return { remove: () => delete listeners[event] };
    },
  };
  return module;
}

const scheduler = nativeModule(
  "ExpoNotificationScheduler",
  "scheduleNotificationAsync",
  "getAllScheduledNotificationsAsync",
  "cancelScheduledNotificationAsync",
  "cancelAllScheduledNotificationsAsync",
);
const permissions = nativeModule(
  "ExpoNotificationPermissionsModule",
  "getPermissionsAsync",
  "requestPermissionsAsync",
);
const emitter = nativeModule(
  "ExpoNotificationsEmitter",
  "getLastNotificationResponse",
  "clearLastNotificationResponse",
);
const channels = nativeModule(
  "ExpoNotificationChannelManager",
  "getNotificationChannelAsync",
  "setNotificationChannelAsync",
);
const presenter = nativeModule("ExpoNotificationPresenter", "dismissAllNotificationsAsync");
const handler = nativeModule("ExpoNotificationsHandlerModule", "handleNotificationAsync");
nativeModule("ExpoNotificationChannelGroupManager");
nativeModule("ExpoTopicSubscriptionModule");

const { notifier } = jest.requireActual("../notifier");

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

test("cancelling spares a reminder that is shown or running late, and dismissing does not", async () => {
  const dateTrigger = (fromNowMs) => ({ type: "date", value: Date.now() + fromNowMs });
  const triggers = Platform.select({
    ios: { coming: { type: "calendar", dateComponents: { year: 2027, month: 1, day: 7 } } },
    android: { coming: dateTrigger(3_600_000), late: dateTrigger(-300_000) },
  });
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce(
    Object.entries(triggers).map(([identifier, trigger]) => ({ identifier, trigger, content: {} })),
  );
  await notifier.cancelAll();
  expect(scheduler.cancelScheduledNotificationAsync.mock.calls).toEqual([["coming"]]);
  expect(presenter.dismissAllNotificationsAsync).not.toHaveBeenCalled();

  await notifier.dismissShown();
  expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test("a reminder shows while the app is open, which on Android needs the sound", async () => {
  await listeners.onHandleNotification({ id: "due", notification: { request: { content: {} } } });
  expect(handler.handleNotificationAsync.mock.lastCall[1]).toMatchObject({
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
  const opened = jest.fn();

  notifier.onOpened(opened)();
  expect(listeners.onDidReceiveNotificationResponse).toBeUndefined();
  notifier.onOpened(opened);
  listeners.onDidReceiveNotificationResponse(tapOn({ data: { personId: "ben" } }));
  listeners.onDidReceiveNotificationResponse(tapOn({ data: null }));
  expect(opened.mock.calls).toEqual([["ana"], ["ben"]]);
});
