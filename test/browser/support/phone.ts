import type { Browser, BrowserContextOptions, ConsoleMessage, Page } from "@playwright/test";

import type { AddressBookSetup } from "@/dev/standIns/addressBookInMemory";
import type { DevControls } from "@/dev/standIns/controls";

import { newEmail, type Stack } from "./stack";

export interface PhoneOptions extends BrowserContextOptions {
  /** A new address by default. Give one again for a second phone on that account. */
  email?: string;
  signedIn?: boolean;
  width?: number;
  height?: number;
  camera?: "granted" | "denied";
  contacts?: AddressBookSetup["contacts"];
  /** Put on `window.evermetDev` before each load, for the stand-ins to read. */
  standIns?: object;
  /** The link that launches the app. */
  link?: string;
  /** For what must be in place before the app starts, such as a clock or a route. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

/** Chromium logs each request that fails or is refused, and tests cause those on purpose. */
function isProblem(message: ConsoleMessage) {
  return (
    ["error", "warning"].includes(message.type()) &&
    !message.text().startsWith("Failed to load resource")
  );
}

export async function signInOnPage(page: Page, email: string, code: Promise<string>) {
  const emailField = page.getByRole("textbox", { name: /email/i });
  await emailField.fill(email);
  await emailField.press("Enter");
  const codeField = page.getByRole("textbox", { name: /code/i });
  await codeField.waitFor();
  await codeField.fill(await code);
  await codeField.waitFor({ state: "detached" });
}

/** A browser context of its own, and so a phone of its own, with the app open. */
export async function openPhone(browser: Browser, stack: Stack, options: PhoneOptions = {}) {
  const {
    email = newEmail(),
    signedIn = true,
    width = 390,
    height = 844,
    camera = "granted",
    contacts,
    standIns,
    link,
    beforeLoad,
    ...contextOptions
  } = options;
  const context = await browser.newContext({
    viewport: { width, height },
    locale: "en-US",
    permissions: ["clipboard-read", "clipboard-write", ...(camera === "granted" ? ["camera"] : [])],
    ...contextOptions,
  });
  await context.addInitScript(`window.evermetDev = ${JSON.stringify({ contacts, ...standIns })};`);
  const page = await context.newPage();

  const phone = {
    page,
    context,
    email,
    /** Console errors and warnings, and uncaught errors. */
    problems: [] as string[],
    /** Starts the app from cold, with what the phone has stored. */
    async launch(launchLink?: string) {
      await page.goto(
        launchLink ? `${stack.webUrl}/?link=${encodeURIComponent(launchLink)}` : stack.webUrl,
      );
    },
    signIn: (address = email) => signInOnPage(page, address, stack.mail.nextCode(address)),
    setOffline: (offline: boolean) => context.setOffline(offline),
    deliverLink: (url: string) => page.evaluate((to) => window.evermetDev.deliverLink(to), url),
    /** Leaves the app, changes what the stand-ins read, and comes back. */
    leaveAndReturn: (change: Partial<DevControls> = {}) =>
      page.evaluate((standIns) => {
        Object.assign(window.evermetDev, standIns);
        for (const value of ["hidden", "visible"]) {
          Object.defineProperty(document, "visibilityState", { value, configurable: true });
          document.dispatchEvent(new Event("visibilitychange"));
        }
      }, change),
    /** What a stand-in has recorded since the last launch. */
    recorded: <Name extends keyof DevControls>(name: Name) =>
      page.evaluate<DevControls[Name]>(`window.evermetDev.${name}`),
  };
  page.on("console", (message) => isProblem(message) && phone.problems.push(message.text()));
  page.on("pageerror", (error) => phone.problems.push(error.stack || error.message));

  try {
    await beforeLoad?.(page);
    await phone.launch(link);
    if (signedIn) await phone.signIn();
    return phone;
  } catch (cause) {
    await context.close();
    throw new Error(["The phone did not start.", ...phone.problems].join("\n"), { cause });
  }
}
