import { createFakeClock } from "@/test/fakes/system";
import { Authenticator } from "@/test/server/authenticator";
import { newAddress, signIn } from "@/test/server/caller";
import { createMemoryMailer } from "@/test/server/memoryMailer";
import { startMemoryServer } from "@/test/server/memoryServer";
import { serverForSuite } from "@/test/server/servers";

import { Unreachable } from "../../errors";
import { Api } from "../api";

const { mailer, lastCodeFor } = createMemoryMailer();
const server = serverForSuite(startMemoryServer, { mailer });
const clock = createFakeClock(0);

const memberAt = (email?: string) => signIn({ transport: server.transport, lastCodeFor }, email);
const routesOf = (token?: string, transport = server.transport) =>
  new Api({ clock, transport }, token ? { token } : undefined).auth;

test("asking for a code gives a notice only if its mail is unconfirmed", async () => {
  expect(await routesOf().requestCode(newAddress())).toEqual({});
  jest.spyOn(mailer, "sendSignInCode").mockResolvedValueOnce("unconfirmed");
  expect((await routesOf().requestCode(newAddress())).notice).toContain("If it arrives");
});

test("a code can be entered again under the same attempt", async () => {
  const [email, attemptId] = [newAddress(), crypto.randomUUID()];
  await routesOf().requestCode(email);
  const enter = () => routesOf().verifyCode(email, lastCodeFor(email), attemptId);
  expect((await enter()).user).toEqual((await enter()).user);
});

test("passkeys are listed and removed", async () => {
  const ana = await memberAt();
  await new Authenticator().register(ana);
  const [passkey] = await routesOf(ana.token).listPasskeys();
  await routesOf(ana.token).removePasskey(passkey!.id);
  expect(await routesOf(ana.token).listPasskeys()).toEqual([]);
});

test("a live or ended session can tell whether its account was deleted, and never guesses", async () => {
  const phone = await memberAt();
  const tablet = await memberAt(phone.user.email);
  const ask = () =>
    Promise.all([phone, tablet].map(({ token }) => routesOf(token).wasAccountDeleted()));
  await phone.call("POST /auth/sign-out", { others: true });
  expect(await ask()).toEqual([false, false]);
  await phone.call("DELETE /account");
  expect(await ask()).toEqual([true, true]);

  const offline = routesOf(phone.token, () => Promise.reject(new Error("No signal")));
  await expect(offline.wasAccountDeleted()).rejects.toThrow(Unreachable);
});
