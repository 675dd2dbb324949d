import { test as base, expect, type Page } from "@playwright/test";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { accessibilityFaults } from "./accessibility";
import { writeCameraFile } from "./cameraFile";
import { chromiumOptions } from "./chromium";
import { openPhone, type PhoneOptions } from "./phone";
import { startStack, type Stack } from "./stack";

export type Phone = Awaited<ReturnType<typeof openPhone>> & {
  /**
   * Holds a picture, or nothing, in front of the camera. It is seen from the next time that the
   * camera opens, by every phone in the test.
   */
  film(picture?: Buffer): Promise<void>;
};

interface TestFixtures {
  newPhone: (options?: PhoneOptions) => Promise<Phone>;
  newAccount: Stack["newAccount"];
}

interface WorkerFixtures {
  stack: Stack;
  /** Chromium takes it at launch, so a worker has one. */
  cameraFile: string;
}

/** Its end moves Book's buttons, which loses a tap, and a test may go offline at once. */
async function expectFirstSyncOver(page: Page) {
  await expect(page.getByRole("heading", { name: "Book", exact: true })).toBeVisible();
  await expect(page.getByText(/^Fetching( your book)?…/)).toHaveCount(0);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  cameraFile: [
    async ({}, provide) => {
      const folder = await mkdtemp(path.join(tmpdir(), "evermet-camera-"));
      const file = path.join(folder, "camera.y4m");
      await writeCameraFile(file);
      await provide(file);
      await rm(folder, { recursive: true });
    },
    { scope: "worker" },
  ],

  launchOptions: [
    ({ cameraFile }, provide) => provide(chromiumOptions(cameraFile)),
    { scope: "worker" },
  ],

  stack: [
    async ({}, provide) => {
      const stack = await startStack(process.env.WEB_EXPORT!);
      await provide(stack);
      await stack.stop();
    },
    { scope: "worker" },
  ],

  newAccount: ({ stack }, provide) => provide(stack.newAccount),

  async newPhone({ browser, stack, cameraFile }, provide) {
    const film = (picture?: Buffer) => writeCameraFile(cameraFile, picture);
    const phones: Phone[] = [];
    await provide(async (options) => {
      const phone = { ...(await openPhone(browser, stack, options)), film };
      phones.push(phone);
      const opensOnBook = options?.signedIn !== false && !options?.link;
      if (opensOnBook) await expectFirstSyncOver(phone.page);
      return phone;
    });
    await Promise.all([film(), ...phones.map(({ context }) => context.close())]);
    expect(
      phones.flatMap(({ problems }) => problems),
      "The browser console is clean",
    ).toEqual([]);
  },
});

export async function expectAccessible(page: Page) {
  expect(await accessibilityFaults(page), "axe finds nothing serious").toEqual([]);
}

export { expect };
