import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from "@simplewebauthn/server";
import type { FastifyInstance } from "fastify";
import { z } from "zod";

import type { Context } from "../context";
import { ApiError, parseRequest } from "../errors";
import { sessionOf } from "../http/guard";
import { signedIn } from "./signedIn";

const MAX_PASSKEYS = 20;
const CHALLENGE_LIFETIME_MS = 5 * 60_000;
/** WebAuthn allows a credential id 1,023 bytes. */
const MAX_ID_LENGTH = 1364;

const REMOVED_MESSAGE =
  "That passkey was removed from Evermet and no longer works. Sign in with an email code.";

const idSchema = z.base64url().max(MAX_ID_LENGTH);
const pathSchema = z.object({ id: idSchema });
const credentialSchema = z.object({
  id: idSchema,
  rawId: idSchema,
  type: z.literal("public-key"),
  clientExtensionResults: z.object({}).catch({}),
});
const attestationSchema = z.object({ clientDataJSON: z.string(), attestationObject: z.string() });
const assertionSchema = z.object({
  clientDataJSON: z.string(),
  authenticatorData: z.string(),
  signature: z.string(),
});
const registerSchema = z.object({
  credential: credentialSchema.extend({ response: attestationSchema }).optional(),
});
const loginSchema = z.object({
  credential: credentialSchema.extend({ response: assertionSchema }).optional(),
});

/** An Android app signs as its certificate, where an iOS app signs as the domain. */
function androidOrigin(fingerprint: string): string {
  const digest = Buffer.from(fingerprint.replaceAll(":", ""), "hex");
  return `android:apk-key-hash:${digest.toString("base64url")}`;
}

/** The library throws a plain error for each way in which a credential can be wrong. */
function refuse(cause: unknown): never {
  throw cause instanceof ApiError ? cause : new ApiError("passkey_refused", { cause });
}

export async function passkeyRoutes(
  app: FastifyInstance,
  { store, now, settings, allowedOrigins }: Context,
): Promise<void> {
  const { hostname: rpID, origin } = new URL(settings.publicUrl);
  const expected = {
    expectedRPID: rpID,
    expectedOrigin: [
      origin,
      `https://${rpID}`,
      ...settings.androidCertFingerprints.map(androidOrigin),
      ...allowedOrigins,
    ],
  };

  function issueChallenge(value: string, userId: string | null): Promise<void> {
    const expiresAt = new Date(now() + CHALLENGE_LIFETIME_MS);
    return store.passkeys.addChallenge({ value, userId, expiresAt });
  }

  async function spendChallenge(value: string, userId: string | null): Promise<boolean> {
    const challenge = await store.passkeys.takeChallenge(idSchema.parse(value));
    return challenge?.userId === userId && challenge.expiresAt.getTime() > now();
  }

  app.post("/auth/passkey/register", async (request, reply) => {
    const { credential } = parseRequest(registerSchema, request.body);
    const session = sessionOf(request);
    const held = await store.passkeys.listOf(session.userId);
    if (held.length >= MAX_PASSKEYS) {
      const message = `An account holds up to ${MAX_PASSKEYS} passkeys. Remove one first.`;
      throw new ApiError("passkey_refused", { message });
    }
    if (!credential) {
      const { id, email } = await store.accounts.user(session.userId);
      const options = await generateRegistrationOptions({
        rpID,
        rpName: "Evermet",
        userID: new TextEncoder().encode(id),
        userName: email,
        userDisplayName: email,
        excludeCredentials: held.map((passkey) => ({ id: passkey.id })),
        timeout: CHALLENGE_LIFETIME_MS,
        authenticatorSelection: { residentKey: "required", userVerification: "required" },
      });
      await issueChallenge(options.challenge, id);
      return options;
    }

    const { registrationInfo } = await verifyRegistrationResponse({
      ...expected,
      response: credential,
      expectedChallenge: (value) => spendChallenge(value, session.userId),
    }).catch(refuse);
    const passkey = registrationInfo?.credential;
    const added =
      passkey?.id === credential.id &&
      (await store.passkeys.add(session, passkey, new Date(now())));
    if (!added) throw new ApiError("passkey_refused");
    return reply.code(204).send();
  });

  app.get("/auth/passkeys", async (request) => ({
    passkeys: await store.passkeys.listOf(sessionOf(request).userId),
  }));

  app.delete("/auth/passkeys/:id", async (request, reply) => {
    const { id } = parseRequest(pathSchema, request.params);
    await store.passkeys.remove(sessionOf(request).userId, id);
    return reply.code(204).send();
  });

  // A sign-in calls this route twice.
  const loginOptions = { config: { open: true, rateLimitFactor: 2 } };
  app.post("/auth/passkey/login", loginOptions, async (request) => {
    const { credential } = parseRequest(loginSchema, request.body);
    if (!credential) {
      const options = await generateAuthenticationOptions({
        rpID,
        timeout: CHALLENGE_LIFETIME_MS,
        userVerification: "required",
      });
      await issueChallenge(options.challenge, null);
      return options;
    }

    const passkey = await store.passkeys.find(credential.id);
    if (!passkey) throw new ApiError("passkey_refused", { message: REMOVED_MESSAGE });
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...expected,
      response: credential,
      credential: passkey,
      expectedChallenge: (value) => spendChallenge(value, null),
    }).catch(refuse);
    if (!verified) throw new ApiError("passkey_refused");

    const { userId } = passkey;
    const used = { ...passkey, counter: authenticationInfo.newCounter };
    return signedIn(store, async (tokenHash) => {
      const isHeld = await store.passkeys.signIn(used, { userId, tokenHash }, new Date(now()));
      if (!isHeld) throw new ApiError("passkey_refused", { message: REMOVED_MESSAGE });
      return store.accounts.user(userId);
    });
  });
}
