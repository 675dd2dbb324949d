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
import { OPEN, sessionOf } from "../http/guard";
import { newSessionToken } from "../secrets";
import { signedIn } from "./signedIn";

const CHALLENGE_LIFETIME_MS = 5 * 60_000;
/** WebAuthn allows a credential id 1,023 bytes. */
const MAX_ID_LENGTH = 1364;

const idSchema = z.base64url().max(MAX_ID_LENGTH);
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
    if (!credential) {
      const { id, email } = await store.accounts.user(session.userId);
      const options = await generateRegistrationOptions({
        rpID,
        rpName: "Evermet",
        userID: new TextEncoder().encode(id),
        userName: email,
        userDisplayName: email,
        excludeCredentials: await store.passkeys.idsOf(id),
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
    const added = passkey?.id === credential.id && (await store.passkeys.add(session, passkey));
    if (!added) throw new ApiError("passkey_refused");
    return reply.code(204).send();
  });

  app.post("/auth/passkey/login", OPEN, async (request) => {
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
    if (!passkey) throw new ApiError("passkey_refused");
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...expected,
      response: credential,
      credential: passkey,
      expectedChallenge: (value) => spendChallenge(value, null),
    }).catch(refuse);

    const { token, tokenHash } = newSessionToken();
    const { userId } = passkey;
    const used = { ...passkey, counter: authenticationInfo.newCounter };
    const accepted = verified && (await store.passkeys.signIn(used, { userId, tokenHash }));
    if (!accepted) throw new ApiError("passkey_refused");
    return signedIn(store, token, await store.accounts.user(userId));
  });
}
