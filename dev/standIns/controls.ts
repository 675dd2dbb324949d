/** What the stand-ins were asked to do since the page loaded, and ways to act as the system. */
export interface DevControls {
  brightnessHolds: number;
  haptics: number;
  openedLinks: string[];
  settingsOpened: number;
  sharedTexts: string[];
  /** Opens a link in the running app, as a tap on it in another app would. */
  deliverLink(url: string): void;
}

declare global {
  interface Window {
    evermetDev: DevControls;
  }
}

/** Each stand-in fills in its own part. A test may have set some before the page loaded. */
export const controls = (window.evermetDev ??= {} as DevControls);
