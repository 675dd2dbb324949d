import * as Linking from "expo-linking";
import { AppState } from "react-native";

import type { Links } from "@/types/system";

/** The library holds the latest link, however it arrived, until it is cleared. */
function takeLatestLink(): string | null {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url;
}

export const links: Links = {
  initial: async () => takeLatestLink(),
  subscribe(listener) {
    const subscriptions = [
      Linking.addEventListener("url", ({ url }) => {
        Linking.clearInitialURL();
        listener(url);
      }),
      // A link sends no event when it starts a new activity in a process that is still running.
      AppState.addEventListener("change", () => {
        const url = takeLatestLink();
        if (url) listener(url);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  async open(url) {
    // `canOpenURL` refuses every scheme that the app has not declared, so just try.
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
