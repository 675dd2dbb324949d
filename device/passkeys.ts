import { create, get, isSupported } from "react-native-passkeys";
import { z } from "zod";

import type { Passkeys } from "@/types/passkeys";
import { UserError } from "@/utils/errors";

type CreationOptions = Parameters<typeof create>[0];

// On iOS a missing domain crashes the app, and a malformed challenge blocks passkeys until restart.
const challenge = z.base64url().min(1);
const domain = z.string().min(1);
const creationSchema = z.object({ challenge, rp: z.object({ id: domain }) });
const requestSchema = z.object({ challenge, rpId: domain });

const CANCELLED = /ERR_USER_CANCELLED|UserCancelled|NotAllowedError/;
const EXPLANATIONS: [cause: RegExp, message: string][] = [
  [/NoCredentials/, "This phone has no passkey for Evermet. Sign in with your email instead."],
  [/ERR_BIOMETRIC/, "Passkeys need Face ID or Touch ID. Set one up in Settings, then try again."],
  // The library has no name for iOS's "matched an excluded credential", so only its number shows.
  [/InvalidStateError|\b1006\b/, "This phone already has a passkey for your account."],
];

/** iOS names the cause in `code`, Android in `message`, and WebAuthn itself in `name`. */
function nullIfCancelled(error: Error & { code?: string }): null {
  const cause = `${error.code} ${error.message} ${error.name}`;
  if (CANCELLED.test(cause)) return null;
  const explanation = EXPLANATIONS.find(([pattern]) => pattern.test(cause));
  throw explanation ? new UserError(explanation[1]) : error;
}

export const passkeys: Passkeys = {
  isSupported,
  async create(options) {
    creationSchema.parse(options);
    return create(options as CreationOptions).catch(nullIfCancelled);
  },
  async get(options) {
    requestSchema.parse(options);
    return get(options).catch(nullIfCancelled);
  },
};
