import { Client } from "pg";

import { expect, expectAccessible, test } from "./support/fixtures";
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
    await press("Resend code");
    await expect(page.getByRole("status")).toHaveText(`We sent a new code to ${email}.`);
    await setOffline(true);
    await codeField.fill((await newCode).replace(/\d{3}/g, " $& "));
    await expect(alert).toContainText("Can't reach Evermet.");
    await setOffline(false);
    await press("Sign in");
    await expect(page.getByRole("heading", { name: "Book", exact: true })).toBeVisible();
  });
});

test("an ended session leads to sign-in and loses nothing", async ({ newAccount, newPhone }) => {
  const account = await newAccount();
  const { page, setOffline, signIn } = await newPhone({ email: account.email });
  await expect(page.getByText("Your book is empty")).toBeVisible();
  await setOffline(true);
  await page.getByRole("button", { name: "Add person" }).click();
  await page.getByRole("textbox", { name: "First name" }).fill("Kofi");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Kofi" })).toBeVisible();

  await account.request("POST", "/auth/sign-out", { others: true });
  await setOffline(false);
  await expect(page.getByText("You were signed out.")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(account.email);

  await signIn();
  await expect(page.getByRole("button", { name: "Kofi" })).toBeVisible();
  await expect.poll(() => account.people()).toMatchObject([{ firstName: "Kofi" }]);
});

test("a session that ends while a form is being filled in waits for it", async ({
  newAccount,
  newPhone,
}) => {
  const account = await newAccount();
  const { page, leaveAndReturn, signIn } = await newPhone({ email: account.email });
  await expect(page.getByText("Your book is empty")).toBeVisible();
  await page.getByRole("button", { name: "Add person" }).click();
  await page.getByRole("textbox", { name: "First name" }).fill("Kofi");

  const refusal = page.waitForResponse((response) => response.status() === 401);
  await account.request("POST", "/auth/sign-out", { others: true });
  await leaveAndReturn();
  await (await refusal).finished();
  await page.getByRole("textbox", { name: "Last name" }).pressSequentially("Mensah");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("You were signed out.")).toBeVisible();

  await signIn();
  await expect
    .poll(() => account.people())
    .toMatchObject([{ firstName: "Kofi", lastName: "Mensah" }]);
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
