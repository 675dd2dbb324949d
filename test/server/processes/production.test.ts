import { Authenticator } from "../authenticator";
import { BAD_CHANGES, BAD_REQUESTS } from "../badInput";
import { signIn, signUp } from "../caller";
import { answer, cardValue, people, person, share, times } from "../changes";
import { testEnvironment } from "../environment";
import { ServerProcess } from "../serverProcess";
import { Deployment } from "./deployment";

const NPM_RUN_SERVER = ["npm", "run", "--silent", "server"];

let deployment: Deployment;
beforeEach(async () => {
  deployment = await Deployment.create();
});
afterEach(() => deployment.close());

test("npm run server starts from its settings alone, and names one that is missing", async () => {
  const server = await deployment.start({ RATE_LIMIT_PER_MINUTE: undefined }, NPM_RUN_SERVER);
  expect(await (await signIn(server)).swaps()).toEqual([]);

  const lacking = new ServerProcess(testEnvironment({ AUTH_SECRET: undefined }), NPM_RUN_SERVER);
  expect(await lacking.exitCode).toBe(1);
  expect(lacking.output).toContain("AUTH_SECRET is not set.");
});

test("without its database the server says so, and signs nobody out", async () => {
  const server = await deployment.start();
  const ana = await signIn(server);
  await deployment.dropDatabase();
  expect(await server.visitor.outcome("GET /health")).toBe("unavailable");
  expect(await ana.outcome("GET /swaps")).toBe("unavailable");
  await expect(deployment.start()).rejects.toThrow("The database at DATABASE_URL could not be");
});

test("the log of a full run holds no token, code, address or book content", async () => {
  const server = await deployment.start();
  const ana = await signUp(server, "Private Ana", person({ notes: "Private note" }));
  const ben = await signUp(
    server,
    "Private Ben",
    cardValue("city", "Private city"),
    share("city", true),
  );
  const cardTokens = [await ana.cardToken(), await ben.cardToken()];
  await ben.scan(ana);
  await ben.sendCardTo(ana);
  await ana.push(...(await ana.swaps()).map(({ id }) => answer(id, "accepted")));
  cardTokens.push((await ana.call("POST /cards/regenerate")).body.token);
  for (const tail of ["", "/nothing", "%E0"]) await ben.call(`GET /cards/${cardTokens[0]}${tail}`);
  const passkey = new Authenticator();
  await passkey.register(ana);
  const { body: byPasskey } = await passkey.logIn(server.visitor);
  await ana.call("POST /sync/push", '{"changes":[Private broken]}');
  await ana.push(...BAD_CHANGES.map(([, change]) => change));
  for (const [, route, body] of BAD_REQUESTS) await ana.call(route, body);

  // PostgreSQL quotes the row in the first error's detail, and in the second one's message.
  for (const rule of ["payload IS NULL", "payload::integer > 0"]) {
    await deployment.database.query(
      `ALTER TABLE records ADD CONSTRAINT fault CHECK (${rule}) NOT VALID`,
    );
    const changes = [person({ notes: "Private fault" })];
    expect(await ana.outcome("POST /sync/push", { changes })).toBe("server_error");
    await deployment.database.query("ALTER TABLE records DROP CONSTRAINT fault");
  }
  await ben.call("POST /auth/sign-out");
  await ana.call("DELETE /account");
  expect(await server.process.stop()).toBe(0);

  const log = server.process.output.replace(/"(time|pid)":\d+/g, "");
  expect(log).toContain('"route":"/cards/:token"');
  expect(log).toContain('"constraint":"fault"');
  expect(log).toContain('"code":"22P02"');
  const secrets = [
    ...[ana, ben].flatMap(({ token, user }) => [token, user.id]),
    ...deployment.codes.map(({ code }) => code),
    ...cardTokens,
    byPasskey.token,
    "example.com",
    "Private",
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test("a 256 MB heap is enough for many of the worst bodies at once", async () => {
  const server = await deployment.start({ NODE_OPTIONS: "--max-old-space-size=256" });
  const ana = await signIn(server);
  const junk = times(200, () => ({}));
  const floods = [
    [8, `{"changes":[[${"{},".repeat(660_000)}{}]]}`, "too_large"],
    [8, `{"changes":[[${"{},".repeat(199_000)}{}]]}`, 200],
    [8, { changes: people(30, { tags: times(200, () => "李".repeat(100)) }) }, 200],
    [1, { changes: [person({ tags: times(399_000, () => 0) })] }, 200],
    [1, { changes: people(240, { tags: junk, phones: junk, emails: junk, handles: junk }) }, 200],
  ] as const;
  for (const [count, body, outcome] of floods) {
    const outcomes = await Promise.all(times(count, () => ana.outcome("POST /sync/push", body)));
    expect(outcomes).toEqual(times(count, () => outcome));
  }
  for (const [, route, body, code] of BAD_REQUESTS)
    expect(await ana.outcome(route, body)).toBe(code);
  for (const [, change] of BAD_CHANGES) expect(await ana.push(change)).toEqual(["rejected"]);
  expect(await ana.outcome("GET /swaps", undefined, { padding: "x".repeat(20_000) })).toBe(
    "too_large",
  );
  expect(await ana.records("person")).toHaveLength(30);
});
