import type { Links } from "@/types/system";

import { announce } from "./announce";
import { controls } from "./controls";

const listeners = new Set<(url: string) => void>();

// `?link=` launches the app once: a reload is an ordinary start.
const launchLink = new URLSearchParams(location.search).get("link");
history.replaceState(null, "", location.pathname);

controls.openedLinks = [];
controls.settingsOpened = 0;
controls.deliverLink = (url) => listeners.forEach((listener) => listener(url));

export const links: Links = {
  initial: async () => launchLink,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  async open(url) {
    controls.openedLinks.push(url);
    if (/^https?:/i.test(url)) window.open(url, "_blank", "noreferrer");
    else announce(`A phone would open ${url}`);
  },
  async openSystemSettings() {
    controls.settingsOpened += 1;
    announce("A phone would open its settings. Here, use the browser's site permissions.");
  },
};
