import type { Page } from "@playwright/test";

import { expectSignedOut, openFromMenu, signOut } from "./settingsSteps";
import { expect, test } from "./support/fixtures";
import { expectToast } from "./support/toasts";

async function addAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("WebAuthn.enable");
  const { authenticatorId } = await devTools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const setVerified = (isUserVerified: boolean) =>
    devTools.send("WebAuthn.setUserVerified", { authenticatorId, isUserVerified });

  return {
    countPasskeys: async () =>
      (await devTools.send("WebAuthn.getCredentials", { authenticatorId })).credentials.length,
    /** A browser reports an unverified user exactly as it does a dismissed prompt. */
    async pressAndCancel(name: string) {
      await setVerified(false);
      const button = page.getByRole("button", { name });
      await Promise.all([page.waitForResponse("**/auth/passkey/*"), button.click()]);
      await expect(button).toBeEnabled();
      await expect(page.getByRole("alert")).toHaveCount(0);
      await setVerified(true);
    },
  };
}

async function addPasskey(page: Page) {
  await expectToast(page, "Passkey added.", () =>
    page.getByRole("button", { name: "Add a passkey" }).click(),
  );
}

test("a passkey is added and signs in, and cancelling either is quiet", async ({
  newAccount,
  newPhone,
}) => {
  const { email } = await newAccount({ people: [{ firstName: "Anneke" }] });
  const { page } = await newPhone({ email });
  const authenticator = await addAuthenticator(page);
  await openFromMenu(page, "Account");

  await authenticator.pressAndCancel("Add a passkey");
  expect(await authenticator.countPasskeys()).toBe(0);
  await addPasskey(page);
  expect(await authenticator.countPasskeys()).toBe(1);

  await signOut(page);
  await authenticator.pressAndCancel("Sign in with a passkey");
  await expectSignedOut(page);
  await page.getByRole("button", { name: "Sign in with a passkey" }).click();
  await expect(page.getByText("Anneke")).toBeVisible();
});

test("signing out other phones shuts a lost one out, passkey and all", async ({ newPhone }) => {
  const lost = await newPhone();
  await addAuthenticator(lost.page);
  await openFromMenu(lost.page, "Account");
  await addPasskey(lost.page);

  const { page } = await newPhone({ email: lost.email });
  await openFromMenu(page, "Account");
  await page.getByRole("button", { name: "Sign out other phones" }).click();
  await expectToast(page, "Your other phones are signed out.", () =>
    page.getByRole("button", { name: "Sign them out" }).click(),
  );
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await lost.launch();
  await lost.page.getByRole("button", { name: "Sign in with a passkey" }).click();
  await expect(lost.page.getByRole("alert")).toContainText("passkey");
  await expectSignedOut(lost.page);

  await expectToast(page, "Everything is synced.", () =>
    page.getByRole("button", { name: "Sync now" }).click(),
  );
});
