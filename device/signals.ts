import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Signal } from "@/types/system";

/** A store passes on only real changes, which hides Android's repeated events. */
function signalOf<T>(store: StoreApi<T>): Signal<T> {
  return {
    current: store.getState,
    subscribe: (listener) => store.subscribe((value) => listener(value)),
  };
}

export function watchForeground(): Signal<boolean> {
  const store = createStore(() => AppState.currentState === "active");
  AppState.addEventListener("change", (state) => store.setState(state === "active"));
  return signalOf(store);
}

/** Connected until the phone says otherwise. */
export function watchConnection(foreground: Signal<boolean>): Signal<boolean> {
  const store = createStore<boolean>(() => true);
  let reports = 0;

  function report({ isConnected }: NetworkState): void {
    reports += 1;
    store.setState(isConnected !== false);
  }

  async function recheck(): Promise<void> {
    const reportsBefore = reports;
    const state = await getNetworkStateAsync().catch(() => ({}));
    // iOS can take seconds to answer, and an event since then is newer.
    if (reports === reportsBefore) report(state);
  }

  addNetworkStateListener(report);
  // A suspended app misses events.
  foreground.subscribe((inFront) => inFront && recheck());
  void recheck();
  return signalOf(store);
}
