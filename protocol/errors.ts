import { z } from "zod";

/** Every error that the server gives, with its HTTP status. The app takes no other as ours. */
export const ERROR_STATUS = {
  bad_request: 400,
  signed_out: 401,
  account_deleted: 401,
  code_wrong: 401,
  code_expired: 401,
  passkey_refused: 401,
  card_not_found: 404,
  route_not_found: 404,
  own_card: 409,
  name_needed: 409,
  cursor_ahead: 409,
  code_removed: 409,
  too_many_codes: 409,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
  mail_not_sent: 503,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});

export type ErrorReply = z.infer<typeof errorReplySchema>;
