import { Client } from "pg";

import { expect, expectAccessible, test } from "./support/fixtures";
import { button } from "./support/locators";
import { newEmail } from "./support/stack";

async function expireCode(databaseUrl: string, email: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(
    "UPDATE sign_in_codes SET expires_at = now() - interval '1 minute' WHERE email = $1",
    [email],
  );
  await client.end();
}

test("each fault in signing in says so, and the form stays", async ({ newPhone, stack }) => {
  const { page, email, setOffline } = await newPhone({ signedIn: false });
  const emailField = page.getByRole("textbox", { name: "Email" });
  const codeField = page.getByRole("textbox", { name: "Code" });
  const press = (name: string) => page.getByRole("button", { name, exact: true }).click();
  const alert = page.getByRole("alert");

  await test.step("a malformed address", async () => {
    await emailField.fill("maya@");
    await press("Send me a code");
    await expect(alert).toHaveText("Enter an email address like name@example.com.");
    await expectAccessible(page);
  });

  await test.step("no connection, and then the wrong address", async () => {
    const mistyped = newEmail();
    await emailField.fill(mistyped);
    await setOffline(true);
    await press("Send me a code");
    await expect(alert).toContainText("Can't reach Evermet.");
    await setOffline(false);
    await press("Send me a code");
    await press("Change address");
    await expect(emailField).toHaveValue(mistyped);
  });

  const firstCode = stack.mail.nextCode(email);
  await emailField.fill(` ${email.toUpperCase()} `);
  await press("Send me a code");
  await expect(page.getByText(`We sent a code to ${email}.`, { exact: true })).toBeVisible();

  await test.step("a short code, a wrong one and an expired one", async () => {
    await codeField.fill("123");
    await press("Sign in");
    await expect(alert).toHaveText("Enter the 6 digits from the email.");
    await codeField.fill((await firstCode) === "000000" ? "111111" : "000000");
    await expect(alert).toContainText("That code isn't right.");
    await expectAccessible(page);
    await expireCode(stack.databaseUrl, email);
    await codeField.fill(await firstCode);
    await expect(alert).toContainText("That code has expired.");
  });

  await test.step("a new code, pasted with spaces while the connection drops", async () => {
    const newCode = stack.mail.nextCode(email);
    await press("Send a new code");
    await expect(page.getByRole("status")).toHaveText(`We sent a new code to ${email}.`);
    await setOffline(true);
    await codeField.fill((await newCode).replace(/\d{3}/g, " $& "));
    await expect(alert).toContainText("Can't reach Evermet.");
    await setOffline(false);
    await press("Sign in");
    await expect(page.getByRole("heading", { name: "Book", exact: true })).toBeVisible();
  });
});

test("a mailed code can still be entered after a restart, and after Change address", async ({
  newPhone,
  stack,
}) => {
  const { page, email, launch } = await newPhone({ signedIn: false });
  const firstCode = stack.mail.nextCode(email);
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await button(page, "Send me a code").click();
  await expect(page.getByText(`We sent a code to ${email}.`)).toBeVisible();

  await launch();
  await expect(page.getByText(`Enter the latest code sent to ${email}.`)).toBeVisible();
  await button(page, "Change address").click();
  await button(page, "Send me a code").click();
  await page.getByRole("textbox", { name: "Code" }).fill(await firstCode);
  await expect(page.getByText("Your book is empty")).toBeVisible();
});

test("an address that can have no more codes signs in with its last one", async ({
  newPhone,
  request,
  stack,
}) => {
  const { page, email } = await newPhone({ signedIn: false });
  let lastCode = "";
  for (let asked = 0; asked < 5; asked++) {
    [lastCode] = await Promise.all([
      stack.mail.nextCode(email),
      request.post(`${stack.serverUrl}/auth/otp/request`, { data: { email } }),
    ]);
  }
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await button(page, "Send me a code").click();
  await expect(page.getByRole("alert")).toContainText("Too many codes");
  await button(page, "I already have a code").click();
  await button(page, "Resend code").click();
  await expect(page.getByRole("alert")).toContainText("Too many codes");
  await page.getByRole("textbox", { name: "Code" }).fill(lastCode);
  await expect(page.getByText("Your book is empty")).toBeVisible();
});

test("the fifth wrong code says that a new one is needed", async ({ newPhone, stack }) => {
  const { page, email } = await newPhone({ signedIn: false });
  const codeField = page.getByRole("textbox", { name: "Code" });
  const firstCode = stack.mail.nextCode(email);
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await button(page, "Send me a code").click();
  const right = Number(await firstCode);
  for (let tries = 1; tries <= 5; tries++) {
    await codeField.fill(String((right + tries) % 1e6).padStart(6, "0"));
    await expect(page.getByRole("alert")).toContainText(
      tries < 5 ? "isn't right" : "Ask for a new code.",
    );
  }
  await expectAccessible(page);

  const newCode = stack.mail.nextCode(email);
  await button(page, "Send a new code").click();
  await codeField.fill(await newCode);
  await expect(page.getByText("Your book is empty")).toBeVisible();
});

test("a mail that was not confirmed is not called sent", async ({ newPhone }) => {
  const { page, email } = await newPhone({ signedIn: false });
  await page.route("**/auth/otp/request", async (route) =>
    route.fulfill({
      response: await route.fetch(),
      status: 202,
      json: { message: "The email is slow." },
    }),
  );
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await button(page, "Send me a code").click();
  await expect(page.getByRole("status")).toContainText("The email is slow.");
  await expect(page.getByRole("textbox", { name: "Code" })).toBeVisible();
  await expect(page.getByText("We sent")).toHaveCount(0);
});

test("a book that won't open says why, and opens on a retry", async ({ newAccount, newPhone }) => {
  const { email } = await newAccount({ people: [{ firstName: "Kofi" }] });
  const { page, launch } = await newPhone({ email });
  await expect(page.getByRole("button", { name: "Kofi" })).toBeVisible();

  await page.addInitScript(`{
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith("secure-store/")) throw new Error("The keychain is locked.");
      return getItem.call(this, key);
    };
    window.unlockKeychain = () => void (Storage.prototype.getItem = getItem);
  }`);
  await page.route("**/sync/**", (route) => route.abort());
  await launch();
  await expect(page.getByRole("heading", { name: "Your book didn't open" })).toBeVisible();
  await expect(page.getByText("couldn't use this phone's storage")).toBeVisible();
  await expect(page.getByRole("button", { name: "Sign out" })).toBeVisible();
  await expectAccessible(page);

  await page.evaluate("window.unlockKeychain()");
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByRole("button", { name: "Kofi" })).toBeVisible();
});
