import * as Linking from "expo-linking";

import type { Links } from "@/types/system";

export const links: Links = {
  initial: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async open(url) {
    // `canOpenURL` refuses every scheme that the app has not declared, so just try.
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
