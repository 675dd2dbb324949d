import { toBuffer } from "qrcode";

import { expect, type Phone } from "./support/fixtures";
import { button } from "./support/locators";

export const MAYA = {
  card: {
    displayName: "Maya Okafor",
    phone: "+14155550132",
    city: "Leeds",
    "handle:instagram": { username: "maya.climbs" },
  },
  shared: ["phone", "city"],
};

export const BEN = { card: { displayName: "Ben Adeyemi", city: "Porto" }, shared: ["city"] };

export const howMetField = ({ page }: Phone) =>
  page.getByRole("textbox", { name: "How did you meet?" });
export const mayasCard = ({ page }: Phone) =>
  page.getByRole("group", { name: "Card of Maya Okafor" });
export const nameField = ({ page }: Phone) => page.getByRole("textbox", { name: "Their name" });
export const drawCode = (content: string) => toBuffer(content, { width: 400 });
export const toggle = ({ page }: Phone, name: string) => page.getByRole("switch", { name });
export const openTab = ({ page }: Phone, name: string) => page.getByRole("tab", { name }).click();
export const ownCode = (phone: Phone) => button(phone.page, "Your code. Show it full screen");

/** What a camera held over My card would see. */
export async function pictureOfCode(phone: Phone) {
  await openTab(phone, "My card");
  await expect(ownCode(phone).locator("svg")).toBeVisible();
  await expect(phone.page.locator("[aria-modal]")).toHaveCount(0);
  return phone.page.screenshot();
}

/** A browser camera that is closed while it starts stays open, and keeps its old picture. */
export function expectCameraOn({ page }: Phone) {
  return expect(page.locator("video")).toHaveJSProperty("readyState", 4);
}

export async function scan(phone: Phone, picture: Buffer | undefined) {
  if (await phone.page.getByRole("tab", { name: "Scan", selected: true }).isVisible()) {
    await expectCameraOn(phone);
  }
  await openTab(phone, "Book");
  await phone.film(picture);
  await openTab(phone, "Scan");
}

/** Scans as far as Scan result, and takes the picture away again. */
export async function scanToResult(phone: Phone, picture: Buffer) {
  await scan(phone, picture);
  await expect(phone.page.getByRole("heading", { name: "Scan result" })).toBeVisible();
  await phone.film();
}

export async function regenerate(phone: Phone) {
  await button(phone.page, "Regenerate").click();
  const dialog = phone.page.getByRole("dialog", { name: "Regenerate your code?" });
  await expect(dialog).toContainText("old codes will stop working");
  await dialog.getByRole("button", { name: "Regenerate" }).click();
}

/** Holds back requests for cards until the result is called. */
export async function holdCards({ page }: Phone) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/cards/*", (route) => released.then(() => route.continue()));
  return release;
}
