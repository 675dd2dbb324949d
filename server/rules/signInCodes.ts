import { timingSafeEqual } from "node:crypto";

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export const CODE_LIFETIME_MINUTES = 10;
const CODE_TRIES = 5;

/** How long a mailed code counts against its address. */
export const MAIL_MEMORY_MS = 24 * HOUR_MS;
const MAIL_LIMITS = [
  { mails: 5, withinMs: HOUR_MS },
  { mails: 15, withinMs: MAIL_MEMORY_MS },
];

/** What is known of one email address. Times are milliseconds since 1970. */
export interface CodeState {
  mailedAt: number[];
  code?: { hash: string; expiresAt: number; triesLeft: number };
}

export interface CodeStep<T> {
  /** Left out when nothing changes. */
  next?: CodeState;
  outcome: T;
}

/** Counts one more mail, or gives the time until the limits allow one. */
export function reserveMail(state: CodeState, now: number): CodeStep<{ waitMs: number }> {
  const recent = state.mailedAt.filter((at) => at > now - MAIL_MEMORY_MS).sort((a, b) => a - b);
  const allowedAt = Math.max(
    ...MAIL_LIMITS.map(({ mails, withinMs }) => (recent.at(-mails) ?? -Infinity) + withinMs),
  );
  if (allowedAt > now) return { outcome: { waitMs: allowedAt - now } };
  return { next: { ...state, mailedAt: [...recent, now] }, outcome: { waitMs: 0 } };
}

/** A mail that never left must not lock its address out. */
export function releaseMail(state: CodeState, reservedAt: number): CodeStep<void> {
  const reserved = state.mailedAt.indexOf(reservedAt);
  const mailedAt = state.mailedAt.filter((_, index) => index !== reserved);
  return { next: { ...state, mailedAt }, outcome: undefined };
}

export function replaceCode(state: CodeState, hash: string, now: number): CodeStep<void> {
  const code = { hash, expiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS, triesLeft: CODE_TRIES };
  return { next: { ...state, code }, outcome: undefined };
}

export function tryCode(
  { mailedAt, code }: CodeState,
  hash: string,
  now: number,
): CodeStep<"accepted" | "code_wrong" | "code_expired"> {
  if (!code || code.expiresAt <= now || code.triesLeft === 0) return { outcome: "code_expired" };
  if (timingSafeEqual(Buffer.from(code.hash), Buffer.from(hash))) {
    return { next: { mailedAt }, outcome: "accepted" };
  }
  const next = { mailedAt, code: { ...code, triesLeft: code.triesLeft - 1 } };
  return { next, outcome: "code_wrong" };
}
