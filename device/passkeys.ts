import { create, get, isSupported } from "react-native-passkeys";
import { z } from "zod";

import type { Passkeys } from "@/types/passkeys";
import { UserError } from "@/utils/errors";

type CreationOptions = Parameters<typeof create>[0];
type PasskeyError = Error & { code?: unknown };
/** What to tell the user, by the error's code. */
type Explanations = Partial<Record<string, string>>;

// On iOS a missing domain crashes the app, and a malformed challenge blocks passkeys until restart.
const challenge = z.base64url().min(1);
const domain = z.string().min(1);
const creationSchema = z.object({
  challenge,
  rp: z.object({ id: domain }),
  excludeCredentials: z.array(z.unknown()).default([]),
});
const requestSchema = z.object({ challenge, rpId: domain });

const CANCELLED = ["ERR_USER_CANCELLED", "UserCancelled", "NotAllowedError"];
const EXPLANATIONS: Explanations = {
  NoCredentials: "This phone has no passkey for Evermet. Sign in with your email instead.",
  ERR_BIOMETRIC: "Passkeys need Face ID or Touch ID. Set one up in Settings, then try again.",
  InvalidStateError: "This phone already has a passkey for your account.",
};
// The library gives iOS's "matched an excluded credential" the code of every error it can't name.
const EXPLANATIONS_WITH_EXCLUDED: Explanations = {
  ...EXPLANATIONS,
  ERR_UNKNOWN: "No passkey was added. This phone probably already has one for your account.",
};

/** Android's `code` names only the call, and its cause starts the message. WebAuthn uses `name`. */
function codeOf({ code, message, name }: PasskeyError): string {
  if (typeof code !== "string") return name;
  return code.startsWith("ERR_") ? code : (/^(?:DomError: )?(\w+)/.exec(message)?.[1] ?? code);
}

function nullIfCancelled(error: PasskeyError, explanations: Explanations): null {
  const code = codeOf(error);
  if (CANCELLED.includes(code)) return null;
  const explanation = explanations[code];
  throw explanation ? new UserError(explanation, { cause: error }) : error;
}

export const passkeys: Passkeys = {
  isSupported,
  async create(options) {
    const { excludeCredentials } = creationSchema.parse(options);
    const explanations = excludeCredentials.length > 0 ? EXPLANATIONS_WITH_EXCLUDED : EXPLANATIONS;
    return create(options as CreationOptions).catch((error) =>
      nullIfCancelled(error, explanations),
    );
  },
  async get(options) {
    requestSchema.parse(options);
    return get(options).catch((error) => nullIfCancelled(error, EXPLANATIONS));
  },
};
