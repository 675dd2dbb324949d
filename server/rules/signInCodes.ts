import { timingSafeEqual } from "node:crypto";

import { SIGN_IN_CODE_MINUTES } from "@/protocol/auth";

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const SIGN_IN_CODE_TRIES = 5;

/** How long a mailed code counts against its address. */
export const MAIL_MEMORY_MS = 24 * HOUR_MS;
const MAIL_LIMITS = [
  { mails: 5, withinMs: HOUR_MS },
  { mails: 15, withinMs: MAIL_MEMORY_MS },
];

/** What is known of one email address. Times are milliseconds since 1970. */
export interface SignInCodeState {
  mailedAt: number[];
  code?: {
    hash: string;
    expiresAt: number;
    triesLeft: number;
    /** The attempt that signed in with it, which may do so again in case its reply was lost. */
    usedBy: string | null;
  };
}

interface SignInCodeStep<T> {
  /** Left out when nothing changes. */
  next?: SignInCodeState;
  outcome: T;
}

export type SignInCodeRule<T> = (state: SignInCodeState) => SignInCodeStep<T>;

export type SignInCodeRefusal = "wrong" | "outOfTries" | "expired";

/** Counts one more mail, or gives the time until the limits allow one. */
export function reserveMail(
  state: SignInCodeState,
  now: number,
): SignInCodeStep<{ waitMs: number }> {
  const recent = state.mailedAt.filter((at) => at > now - MAIL_MEMORY_MS).sort((a, b) => a - b);
  const allowedAt = Math.max(
    ...MAIL_LIMITS.map(({ mails, withinMs }) => (recent.at(-mails) ?? -Infinity) + withinMs),
  );
  if (allowedAt > now) return { outcome: { waitMs: allowedAt - now } };
  return { next: { ...state, mailedAt: [...recent, now] }, outcome: { waitMs: 0 } };
}

/** A mail that never left must not lock its address out. */
export function releaseMail(state: SignInCodeState, reservedAt: number): SignInCodeStep<void> {
  const reserved = state.mailedAt.indexOf(reservedAt);
  const mailedAt = state.mailedAt.filter((_, index) => index !== reserved);
  return { next: { ...state, mailedAt }, outcome: undefined };
}

export function replaceSignInCode(
  state: SignInCodeState,
  hash: string,
  now: number,
): SignInCodeStep<void> {
  const expiresAt = now + SIGN_IN_CODE_MINUTES * MINUTE_MS;
  const code = { hash, expiresAt, triesLeft: SIGN_IN_CODE_TRIES, usedBy: null };
  return { next: { ...state, code }, outcome: undefined };
}

export function trySignInCode(
  { mailedAt, code }: SignInCodeState,
  { hash, attemptId }: { hash: string; attemptId: string },
  now: number,
): SignInCodeStep<"accepted" | SignInCodeRefusal> {
  if (!code || code.expiresAt <= now) return { outcome: "expired" };
  if (code.usedBy && code.usedBy !== attemptId) return { outcome: "expired" };
  if (code.triesLeft === 0) return { outcome: "outOfTries" };
  if (timingSafeEqual(Buffer.from(code.hash), Buffer.from(hash))) {
    return { next: { mailedAt, code: { ...code, usedBy: attemptId } }, outcome: "accepted" };
  }
  const triesLeft = code.triesLeft - 1;
  const next = { mailedAt, code: { ...code, triesLeft } };
  return { next, outcome: triesLeft > 0 ? "wrong" : "outOfTries" };
}
