import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { setImmediate as settle } from "node:timers/promises";
import { AppState } from "react-native";

import { watchConnection, watchForeground } from "../signals";

jest.mock("expo-network");

function setUp(firstAnswer) {
  getNetworkStateAsync.mockReturnValue(firstAnswer);
  AppState.currentState = "active";
  const foreground = watchForeground();
  const connected = watchConnection(foreground);
  const heard = { foreground: [], connected: [] };
  foreground.subscribe((value) => heard.foreground.push(value));
  connected.subscribe((value) => heard.connected.push(value));
  return {
    connected,
    heard,
    setAppState: (state) => AppState.addEventListener.mock.lastCall[1](state),
    setNetwork: (isConnected) => addNetworkStateListener.mock.lastCall[0]({ isConnected }),
  };
}

test("listeners hear of changes only, though phones repeat themselves", () => {
  const { heard, setAppState, setNetwork } = setUp(new Promise(() => {}));
  ["inactive", "background", "active", "active"].forEach(setAppState);
  [true, false, false, true, true].forEach(setNetwork);
  expect(heard).toEqual({ foreground: [false, true], connected: [false, true] });
});

test.each([
  ["has not answered", () => new Promise(() => {})],
  ["fails to answer", () => Promise.reject(new Error("Unable to access network information"))],
  [
    "has not validated its network",
    async () => ({ isConnected: true, isInternetReachable: false }),
  ],
])("a phone that %s counts as connected", async (_, answer) => {
  const { connected } = setUp(answer());
  await settle();
  expect(connected.current()).toBe(true);
});

test("a connection that came back while the app was suspended is noticed on return", async () => {
  const { heard, setAppState } = setUp(Promise.resolve({ isConnected: false }));
  await settle();
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  ["background", "active"].forEach(setAppState);
  await settle();
  expect(heard.connected).toEqual([false, true]);
});

test("a slow answer does not overrule a newer event", async () => {
  const { connected, setNetwork } = setUp(Promise.resolve({ isConnected: false }));
  setNetwork(true);
  await settle();
  expect(connected.current()).toBe(true);
});
