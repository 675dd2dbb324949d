import { scanGrayBuffer } from "@undecaf/zbar-wasm";
import sharp from "sharp";

import { expect, type Phone } from "./support/fixtures";
import { button } from "./support/locators";

export const greyPixels = (picture) =>
  picture.removeAlpha().greyscale().raw().toBuffer({ resolveWithObject: true });

/** Reads with ZBar, which is not the decoder that the app uses. */
export async function codeIn(picture) {
  const { data, info } = await greyPixels(picture);
  return (await scanGrayBuffer(Uint8Array.from(data).buffer, info.width, info.height))[0];
}

export const codeShownOn = async ({ page }: Phone) =>
  (await codeIn(sharp(await page.screenshot())))?.decode();

export const codeChip = ({ page }: Phone, name: string) =>
  page.getByRole("radio", { name, exact: true });

export async function nameNewCode({ page }: Phone, name: string) {
  await page.getByRole("textbox", { name: "Name, seen only by you" }).fill(name);
  await button(page, "Make code").click();
}

export async function expectCodeShown(phone: Phone, token: string) {
  await expect.poll(() => codeShownOn(phone)).toBe(`evermet://card/${token}`);
}
