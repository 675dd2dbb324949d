import { EventEmitter } from "node:events";

import type { Transport } from "@/types/system";

import type { System } from "./fakes/system";

export const SERVER_URL = "https://evermet.example.com";
export const CAPTURED_PNG = Buffer.from("89504e470d0a1a0a", "hex");

/** Puts the fakes where each library looks for its native half, so that its own JavaScript runs. */
function linkNativeModules({ modules, asyncStorage }: System) {
  const core = jest.requireMock("expo-modules-core");
  for (const lookUp of ["requireNativeModule", "requireOptionalNativeModule"]) {
    const presetMock = core[lookUp];
    core[lookUp] = (name: string) =>
      name in modules
        ? Object.assign(new core.NativeModule(), modules[name], { __expo_module_name__: name })
        : presetMock(name);
  }
  jest.doMock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
  jest.doMock("expo-constants", () => ({ expoConfig: { extra: { serverUrl: SERVER_URL } } }));
  jest.doMock("@react-native-async-storage/async-storage", () => ({
    getItem: asyncStorage.get,
    setItem: asyncStorage.set,
    removeItem: asyncStorage.remove,
    getAllKeys: asyncStorage.keys,
  }));
  jest.doMock("react-native-view-shot", () => ({
    async captureRef({ current }, { result = "tmpfile" }) {
      if (!current) throw new Error("ref.current is null");
      return result === "base64" ? CAPTURED_PNG.toString("base64") : "/tmp/ReactNative/shot.png";
    },
  }));
}

/** Starts the app's process: every module is loaded afresh, and the real entry point runs. */
export function startRuntime(system: System, transport: Transport) {
  jest.resetModules();
  linkNativeModules(system);

  // Loading Expo installs its own `fetch`.
  jest.requireActual("expo");
  globalThis.fetch = (url, request) => transport(url.replace(SERVER_URL, ""), request);

  const events = new EventEmitter();
  const { AppRegistry, AppState, Linking, Modal } = jest.requireActual("react-native");
  for (const source of [AppState, Linking]) {
    source.addEventListener = (event, listener) => {
      events.on(event, listener);
      return { remove: () => events.off(event, listener) };
    };
  }
  AppState.currentState = "background";

  const register = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("@/index");
  const [, getRoot] = register.mock.lastCall;

  return {
    root: jest.requireActual("react").createElement(getRoot()),
    library: jest.requireActual("@testing-library/react-native/pure"),
    Linking,
    Modal,
    emitUrl: (url: string) => events.emit("url", { url }),
    setAppState(state: "active" | "background") {
      AppState.currentState = state;
      events.emit("change", state);
    },
  };
}
