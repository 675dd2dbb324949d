import { Authenticator } from "../authenticator";
import { Member, signIn, type Caller } from "../caller";
import { times } from "../changes";
import { MINUTE, onBothStores } from "../servers";

const REGISTER = "POST /auth/passkey/register";
const LOGIN = "POST /auth/passkey/login";
const FINGERPRINT = times(32, () => "FB").join(":");

const options = {
  allowedOrigins: ["https://web.evermet.example"],
  environment: {
    APPLE_APP_IDS: "TEAMID1234.com.example.evermet",
    ANDROID_PACKAGE: "com.example.evermet",
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
};

const idOf = (passkey: Authenticator) => passkey.id.toString("base64url");
const passkeysOf = async (member: Member) =>
  (await member.call("GET /auth/passkeys")).body.passkeys;
const remove = (caller: Caller, passkey: Authenticator) =>
  caller.outcome(`DELETE /auth/passkeys/${idOf(passkey)}`);

onBothStores((server) => {
  async function withPasskey(traits: Partial<Authenticator> = {}) {
    const ana = await signIn(server);
    const passkey = Object.assign(new Authenticator(), traits);
    expect(await passkey.register(ana)).toBe(204);
    return { ana, passkey };
  }
  const loginOptions = async () => (await server.visitor.call(LOGIN, {})).body;
  const present = (credential: object) => server.visitor.outcome(LOGIN, { credential });
  const logIn = async (passkey: Authenticator) => (await passkey.logIn(server.visitor)).outcome;

  test.each([
    ["iOS", "https://evermet.example"],
    ["Android", `android:apk-key-hash:${"-_v7".repeat(10)}-_s`],
    ["an allowed page", "https://web.evermet.example"],
  ])("a passkey made on %s signs its owner in", async (_where, origin) => {
    const { ana, passkey } = await withPasskey({ origin });
    const { body } = await passkey.logIn(server.visitor);
    expect(body.user).toEqual(ana.user);
    expect(await new Member(server.transport, body).pull()).toEqual(await ana.pull());
  });

  test("the options ask for a discoverable passkey on the public host", async () => {
    const ana = await signIn(server);
    expect((await ana.call(REGISTER, {})).body).toMatchObject({
      rp: { id: "evermet.example", name: "Evermet" },
      user: { name: ana.user.email },
      authenticatorSelection: { residentKey: "required" },
    });
  });

  test("the options rule out the user's own passkeys, and name nobody else's", async () => {
    const { ana } = await withPasskey();
    const excludedFor = async (member: Member) =>
      (await member.call(REGISTER, {})).body.excludeCredentials;
    expect(await excludedFor(ana)).toEqual([{ id: expect.any(String), type: "public-key" }]);
    expect(await excludedFor(await signIn(server))).toEqual([]);
  });

  test.each<Partial<Authenticator>>([
    { origin: "https://elsewhere.example" },
    { rpId: "elsewhere.example" },
    { verifiesUser: false },
  ])("a passkey with %j neither registers nor signs in", async (fault) => {
    const { ana, passkey } = await withPasskey();
    expect(await Object.assign(new Authenticator(), fault).register(ana)).toBe("passkey_refused");
    expect(await logIn(Object.assign(passkey, fault))).toBe("passkey_refused");
  });

  test("an unknown passkey is refused, also under a known one's id", async () => {
    const { passkey } = await withPasskey();
    const id = idOf(passkey);
    const forged = new Authenticator().get(await loginOptions());
    expect(await present(forged)).toBe("passkey_refused");
    expect(await present({ ...forged, id, rawId: id })).toBe("passkey_refused");
  });

  test("a hardware key's counter must rise", async () => {
    const { passkey } = await withPasskey({ counter: 1 });
    passkey.counter = 2 ** 32 - 1;
    expect(await logIn(passkey)).toBe(200);
    expect(await logIn(passkey)).toBe("passkey_refused");
  });

  test("a challenge works once, expires, and must be the server's", async () => {
    const { passkey } = await withPasskey();
    const [first, late] = [passkey.get(await loginOptions()), passkey.get(await loginOptions())];
    const outcomes = await Promise.all([present(first), present(first)]);
    expect(outcomes.sort()).toEqual([200, "passkey_refused"]);
    server.clock.now += 5 * MINUTE;
    expect(await present(late)).toBe("passkey_refused");
    for (const challenge of ["bWFkZSB1cA", "\0"]) {
      expect(await present(passkey.get({ challenge }))).toBe("passkey_refused");
    }
  });

  test("a challenge serves only the user and the purpose that it was made for", async () => {
    const { ana, passkey } = await withPasskey();
    const ben = await signIn(server);
    const anasOptions = async () => (await ana.call(REGISTER, {})).body;
    for (const borrowed of [await anasOptions(), await loginOptions()]) {
      const credential = new Authenticator().create(borrowed);
      expect(await ben.outcome(REGISTER, { credential })).toBe("passkey_refused");
    }
    expect(await present(passkey.get(await anasOptions()))).toBe("passkey_refused");
  });

  test("another user can't take over a passkey's id", async () => {
    const { ana, passkey } = await withPasskey();
    expect(await passkey.register(await signIn(server))).toBe("passkey_refused");
    expect((await passkey.logIn(server.visitor)).body.user).toEqual(ana.user);
  });

  test.each([
    ["POST /auth/sign-out", undefined, 200],
    ["POST /auth/sign-out", { others: true }, "passkey_refused"],
    ["DELETE /account", undefined, "passkey_refused"],
  ])("after %s with %j a passkey gets %s", async (route, body, outcome) => {
    const { ana, passkey } = await withPasskey();
    await ana.call(route, body);
    expect(await logIn(passkey)).toBe(outcome);
  });

  test("passkeys are listed, oldest first, with when each was added and last used", async () => {
    const nowAsText = () => new Date(server.clock.now).toISOString();
    const { ana, passkey: older } = await withPasskey();
    const createdAt = nowAsText();
    server.clock.now += MINUTE;
    const newer = new Authenticator();
    await newer.register(ana);
    await logIn(older);
    expect(await passkeysOf(ana)).toEqual([
      { id: idOf(older), createdAt, lastUsedAt: nowAsText() },
      { id: idOf(newer), createdAt: nowAsText() },
    ]);
  });

  test("one is removed alone, and then says so", async () => {
    const { ana, passkey } = await withPasskey();
    const kept = new Authenticator();
    await kept.register(ana);
    expect([await remove(ana, passkey), await remove(ana, passkey)]).toEqual([204, 204]);
    expect(await passkeysOf(ana)).toMatchObject([{ id: idOf(kept) }]);
    expect((await passkey.logIn(server.visitor)).body).toEqual({
      code: "passkey_refused",
      message:
        "That passkey was removed from Evermet and no longer works. Sign in with an email code.",
    });
    expect(await logIn(kept)).toBe(200);
  });

  test("another user neither sees nor removes it", async () => {
    const { passkey } = await withPasskey();
    const ben = await signIn(server);
    expect(await passkeysOf(ben)).toEqual([]);
    await remove(ben, passkey);
    expect(await remove(server.visitor, passkey)).toBe("signed_out");
    expect(await logIn(passkey)).toBe(200);
  });

  test("an account holds 20", async () => {
    const { ana, passkey } = await withPasskey();
    for (let held = 1; held < 20; held++) expect(await new Authenticator().register(ana)).toBe(204);
    expect((await ana.call(REGISTER, {})).body.message).toContain("Remove one first.");
    await remove(ana, passkey);
    expect(await new Authenticator().register(ana)).toBe(204);
  });

  test("the well-known files name the phone apps", async () => {
    const apple = await server.visitor.call("GET /.well-known/apple-app-site-association");
    expect(apple.headers.get("content-type")).toContain("application/json");
    expect(apple.body.webcredentials).toEqual({ apps: ["TEAMID1234.com.example.evermet"] });
    expect((await server.visitor.call("GET /.well-known/assetlinks.json")).body).toEqual([
      {
        relation: [
          "delegate_permission/common.handle_all_urls",
          "delegate_permission/common.get_login_creds",
        ],
        target: {
          namespace: "android_app",
          package_name: "com.example.evermet",
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });
}, options);
