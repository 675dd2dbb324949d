import type { z } from "zod";

import { CODE_INVALID_MESSAGE } from "@/protocol/card";
import { describeIssue } from "@/protocol/changes";
import { TOO_MANY_CODES_MESSAGE } from "@/protocol/codes";
import type { ErrorCode } from "@/protocol/errors";

const MESSAGES: Record<ErrorCode, string> = {
  bad_request: "The request could not be read.",
  signed_out: "You've been signed out. Sign in again.",
  account_deleted: "Your account and its data are deleted.",
  code_wrong: "That code isn't right. Check it and try again.",
  code_expired: "That code has expired. Ask for a new one.",
  passkey_refused: "That passkey wasn't accepted. Try again, or use an email code.",
  card_not_found: CODE_INVALID_MESSAGE,
  route_not_found: "The server doesn't know this request.",
  own_card: "This is your own card.",
  name_needed: "Add your name to your card before you send it.",
  cursor_ahead: "The server has gone back to an earlier copy. Sync again.",
  code_removed: "The code that you picked for this card has been removed.",
  too_many_codes: TOO_MANY_CODES_MESSAGE,
  too_large: "That is too much to send at once.",
  rate_limited: "Too many requests. Try again in a minute.",
  server_error: "Something went wrong on our side. Try again.",
  mail_not_sent: "We couldn't send the email just now. Try again soon.",
  unavailable: "Evermet isn't available right now. Try again soon.",
};

interface ApiErrorDetails {
  message?: string;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** A refusal or failure that is sent as `{code, message}`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, { message, retryAfterSeconds, cause }: ApiErrorDetails = {}) {
    super(message ?? MESSAGES[code], { cause });
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Parses a body or query. One that is absent counts as `{}`. */
export function parseRequest<T>(schema: z.ZodType<T>, input: unknown = {}): T {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError("bad_request", { message: describeIssue(result.error) });
  return result.data;
}
