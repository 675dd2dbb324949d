import { createHmac, hash, randomBytes, randomInt } from "node:crypto";

import { SIGN_IN_CODE_LENGTH } from "@/protocol/auth";

export function newCardToken(): string {
  return randomBytes(16).toString("base64url");
}

export function hashSessionToken(token: string): string {
  return hash("sha256", token, "base64url");
}

export function newSessionToken(): { token: string; tokenHash: string } {
  const token = randomBytes(32).toString("base64url");
  return { token, tokenHash: hashSessionToken(token) };
}

export function newSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
}

/** Keyed, because a plain hash of six digits is undone by trying them all. */
export function hashSignInCode(secret: string, email: string, code: string): string {
  return createHmac("sha256", secret).update(`${email}\n${code}`).digest("base64url");
}
