import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { signInEmailSchema, type SignedIn } from "@/protocol/auth";

import type { Context } from "../context";
import { ApiError, parseRequest } from "../errors";
import { OPEN } from "../http/guard";
import { newAccount } from "../rules/newAccount";
import { MINUTE_MS, releaseMail, replaceCode, reserveMail, tryCode } from "../rules/signInCodes";
import { hashSignInCode, newSessionToken, newSignInCode } from "../secrets";
import { signedIn } from "./signedIn";

const requestSchema = z.object({ email: signInEmailSchema });
const verifySchema = requestSchema.extend({
  code: z.string().transform((code) => code.replace(/[\s-]/g, "")),
});

function tooManyCodes(waitMs: number): ApiError {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const words = new Intl.RelativeTimeFormat("en");
  const when =
    minutes > 60 ? words.format(Math.ceil(minutes / 60), "hour") : words.format(minutes, "minute");
  return new ApiError("rate_limited", {
    message: `Too many codes were sent to this address. Try again ${when}.`,
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });
}

export async function otpRoutes(
  app: FastifyInstance,
  { store, mailer, now, settings }: Context,
): Promise<void> {
  app.post("/auth/otp/request", OPEN, async (request, reply) => {
    const { email } = parseRequest(requestSchema, request.body);
    const askedAt = now();
    const { waitMs } = await store.signInCodes.update(email, (state) =>
      reserveMail(state, askedAt),
    );
    if (waitMs > 0) throw tooManyCodes(waitMs);

    const code = newSignInCode();
    try {
      await mailer.sendSignInCode(email, code);
    } catch (cause) {
      await store.signInCodes.update(email, (state) => releaseMail(state, askedAt));
      throw new ApiError("mail_not_sent", { cause });
    }
    // Only now, so that a failed mail neither ends the old code nor buys five more guesses.
    const hash = hashSignInCode(settings.authSecret, email, code);
    await store.signInCodes.update(email, (state) => replaceCode(state, hash, now()));
    return reply.code(204).send();
  });

  app.post("/auth/otp/verify", OPEN, async (request): Promise<SignedIn> => {
    const { email, code } = parseRequest(verifySchema, request.body);
    const hash = hashSignInCode(settings.authSecret, email, code);
    const outcome = await store.signInCodes.update(email, (state) => tryCode(state, hash, now()));
    if (outcome !== "accepted") throw new ApiError(outcome);

    const { token, tokenHash } = newSessionToken();
    return signedIn(store, token, await store.accounts.signIn(newAccount(email, now()), tokenHash));
  });
}
