import type { Page } from "@playwright/test";

import { expectSignedOut, openFromMenu, signOut } from "./settingsSteps";
import { expect, expectAccessible, test } from "./support/fixtures";
import { button } from "./support/locators";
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

test("a passkey is listed with its dates, and once removed signs in no more", async ({
  newPhone,
}) => {
  const { page, setOffline } = await newPhone();
  await addAuthenticator(page);
  await openFromMenu(page, "Account");
  await addPasskey(page);
  await expect(page.getByText(/^Added \w+ \d+, \d{4}$/)).toBeVisible();
  await expect(page.getByText("Not used yet")).toBeVisible();

  await signOut(page);
  await button(page, "Sign in with a passkey").click();
  await expect(page.getByText("Your book is empty")).toBeVisible();
  await setOffline(true);
  await openFromMenu(page, "Account");
  await expect(page.getByText("Your passkeys can't be listed right now.")).toBeVisible();
  await setOffline(false);
  await expect(page.getByText(/^Last used \w+ \d+, \d{4}$/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Remove the passkey/).click();
  await button(page, "Remove").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByText(/^Added /)).toHaveCount(0);
  await signOut(page);
  await button(page, "Sign in with a passkey").click();
  await expect(page.getByRole("alert")).toContainText("That passkey was removed");
});

test("signing out other phones shuts a lost one out, passkey and all", async ({ newPhone }) => {
  const lost = await newPhone();
  await addAuthenticator(lost.page);
  await openFromMenu(lost.page, "Account");
  await addPasskey(lost.page);

  const { page } = await newPhone({ email: lost.email });
  await openFromMenu(page, "Account");
  await expect(page.getByText(/^Added /)).toBeVisible();
  await page.getByRole("button", { name: "Sign out other phones" }).click();
  await expectToast(page, "Your other phones are signed out.", () =>
    page.getByRole("button", { name: "Sign them out" }).click(),
  );
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(page.getByText(/^Added /)).toHaveCount(0);

  await lost.launch();
  await lost.page.getByRole("button", { name: "Sign in with a passkey" }).click();
  await expect(lost.page.getByRole("alert")).toContainText("passkey");
  await expectSignedOut(lost.page);

  await expectToast(page, "Everything is synced.", () =>
    page.getByRole("button", { name: "Sync now" }).click(),
  );
});
