import { once } from "node:events";
import { createServer } from "node:net";

import { LOOPBACK, portOf, readFreePort } from "@/dev/launcher/ports";
import { ApiAccount } from "@/dev/samples/apiAccount";
import { seedSamples } from "@/dev/samples/seed";
import { createThrowawayDatabase } from "@/test/support/postgres";

import { runDevCommand } from "./support/devCommand";
import { test as base, expect } from "./support/fixtures";
import { signInOnPage } from "./support/phone";
import { reservePort } from "./support/reservedPorts";

const test = base.extend({
  async freePort({}, provide) {
    const releases = [];
    await provide(async () => {
      const { port, release } = await reservePort();
      releases.push(release);
      return String(port);
    });
    for (const release of releases) release();
  },

  /** Starts the command on free ports and a missing database. Afterwards, the ports must be free. */
  async npmRunDev({ freePort }, provide) {
    const database = await createThrowawayDatabase();
    await database.drop();
    const ports = { PORT: await freePort(), WEB_PORT: await freePort() };
    let command;
    await provide(
      (settings) =>
        (command = runDevCommand({ DATABASE_URL: database.url, ...ports, ...settings })),
    );
    await command?.pressCtrlC();
    await database.drop();
    for (const [setting, port] of Object.entries(ports)) {
      await expect(readFreePort(setting, port)).resolves.toBe(Number(port));
    }
  },
});

test("npm run dev serves two phones, and a sample account signs in on each", async ({
  npmRunDev,
  context,
}) => {
  test.slow();
  const command = npmRunDev();
  const printed = async (pattern) => (await command.printed(new RegExp(pattern)))[1];
  const mailPage = await context.newPage();
  await mailPage.goto(await printed("Sign-in codes +(\\S+) "));

  for (const [email, howMet] of [
    ["maya@example.com", "Met at a climbing gym"],
    ["leo@example.com", "Sang with us at the open mic"],
  ]) {
    const page = await context.newPage();
    await page.goto(await printed(`(\\S+) +sign in as ${email}`));
    const code = printed(`Sign-in code for ${email}: (\\d{6})`);
    await signInOnPage(page, email, code);
    await expect(page.getByText(howMet)).toBeVisible();
    await expect(mailPage.getByRole("row", { name: email })).toContainText(await code);
  }
});

test("npm run dev stops with one message when PostgreSQL does not answer", async ({
  npmRunDev,
  freePort,
}) => {
  const address = `${LOOPBACK}:${await freePort()}`;
  const command = npmRunDev({ DATABASE_URL: `postgres://postgres@${address}/evermet` });
  expect(await command.exitCode).toBe(1);
  expect(command.output()).toMatch(
    new RegExp(`^PostgreSQL at ${address} did not answer.*DATABASE_URL.*\n$`),
  );
});

for (const setting of ["PORT", "WEB_PORT"]) {
  test(`npm run dev stops with one message when ${setting} is taken`, async ({ npmRunDev }) => {
    const occupant = createServer().listen(0, LOOPBACK);
    await once(occupant, "listening");
    const port = portOf(occupant);
    const command = npmRunDev({ [setting]: String(port) });
    const exitCode = await command.exitCode;
    occupant.close();
    expect(exitCode).toBe(1);
    expect(command.output()).toBe(
      `Port ${port} is taken. Stop what is using it, or set ${setting} to a free port.\n`,
    );
  });
}

test("starting again and again uses no sign-in code and undoes no edit", async ({ stack }) => {
  const start = () => seedSamples(stack.databaseUrl, stack.serverUrl, stack.mail);
  await start();
  const maya = await ApiAccount.signIn(stack.serverUrl, stack.mail, "maya@example.com");
  await maya.fillCard({ city: "Porto" });
  const book = await maya.people();

  for (let restart = 0; restart < 20; restart++) await start();

  expect(await maya.people()).toEqual(book);
  expect(await maya.request("GET", `/cards/${await maya.cardToken()}`)).toMatchObject({
    city: "Porto",
  });
});

test("a second tab of one phone says so, and carries on when the first closes", async ({
  newAccount,
  newPhone,
  stack,
}) => {
  const { email } = await newAccount({ people: [{ firstName: "Ana", lastName: "Ruiz" }] });
  const phone = await newPhone({ email });
  const secondTab = await phone.context.newPage();
  await secondTab.goto(stack.webUrl);
  await expect(secondTab.getByText("already open in another tab")).toBeVisible();
  await phone.page.close();
  await expect(secondTab.getByText("Ana Ruiz")).toBeVisible();
});
