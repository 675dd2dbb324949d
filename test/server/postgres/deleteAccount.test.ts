import { signUp } from "../caller";
import { person } from "../changes";
import { ServerProcess } from "../serverProcess";
import { serverForSuite, startPostgresServer } from "../servers";

const server = serverForSuite(startPostgresServer);

async function runDelete(...args: string[]) {
  const command = new ServerProcess({ DATABASE_URL: server.databaseUrl }, [
    "npm",
    "run",
    "-s",
    "server:delete",
    "--",
    ...args,
  ]);
  return [await command.exitCode, command.output];
}

test("npm run server:delete deletes one account, and its phones learn of it", async () => {
  const [ana, ben] = [await signUp(server, "Ana", person()), await signUp(server, "Ben")];
  const { token } = (await ana.pull()).cardToken;
  expect(await runDelete(` ${ana.user.email.toUpperCase()} `)).toEqual([
    0,
    expect.stringContaining(`Deleted the account of ${ana.user.email}.`),
  ]);
  expect(await ana.outcome("GET /sync/pull")).toBe("account_deleted");
  expect(await ben.outcome(`GET /cards/${token}`)).toBe("card_not_found");
});

test("it says so if no account has the address", async () => {
  expect(await runDelete("nobody@example.com")).toEqual([
    1,
    expect.stringContaining("No account has the address nobody@example.com."),
  ]);
});

test("it deletes nobody unless it is given exactly one address", async () => {
  const ana = await signUp(server, "Ana");
  expect(await runDelete(ana.user.email, "ben@example.com")).toEqual([
    1,
    expect.stringContaining("Give one email address"),
  ]);
  expect(await ana.outcome("GET /account")).toBe(200);
});
