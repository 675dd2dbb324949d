import { randomUUID } from "node:crypto";

import type { FastifyInstance } from "fastify";
import { z } from "zod";

import { signInEmailSchema, type SignedIn } from "@/protocol/auth";

import type { Context } from "../context";
import { ApiError, parseRequest } from "../errors";
import { OPEN } from "../http/guard";
import { isAddressRefused } from "../mailer";
import { newAccount } from "../rules/newAccount";
import {
  MINUTE_MS,
  releaseMail,
  replaceSignInCode,
  reserveMail,
  trySignInCode,
  type SignInCodeRefusal,
} from "../rules/signInCodes";
import { hashSignInCode, newSignInCode } from "../secrets";
import { signedIn } from "./signedIn";

const requestSchema = z.object({ email: signInEmailSchema });
const verifySchema = requestSchema.extend({
  code: z.string().transform((code) => code.replace(/[\s-]/g, "")),
  attemptId: z.guid().toLowerCase().default(randomUUID),
});

const UNCONFIRMED_MESSAGE =
  "The email is taking longer than usual. If it arrives, its code will work.";

function refusalOf(refusal: SignInCodeRefusal): ApiError {
  switch (refusal) {
    case "wrong":
      return new ApiError("code_wrong");
    case "expired":
      return new ApiError("code_expired");
    case "outOfTries":
      return new ApiError("code_expired", { message: "Too many wrong tries. Ask for a new code." });
  }
}

function mailNotSent(cause: Error): ApiError {
  const message = "We couldn't send email to this address. Check it and try again.";
  return new ApiError("mail_not_sent", { cause, ...(isAddressRefused(cause) && { message }) });
}

function tooManyMails(waitMs: number): ApiError {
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
    if (waitMs > 0) throw tooManyMails(waitMs);

    const code = newSignInCode();
    const delivery = await mailer.sendSignInCode(email, code).catch(async (error: Error) => {
      await store.signInCodes.update(email, (state) => releaseMail(state, askedAt));
      throw mailNotSent(error);
    });
    // Only now, so that a failed mail neither ends the old code nor buys five more guesses.
    const hash = hashSignInCode(settings.authSecret, email, code);
    await store.signInCodes.update(email, (state) => replaceSignInCode(state, hash, now()));
    if (delivery === "accepted") return reply.code(204).send();

    request.log.warn("The SMTP server did not confirm a mail");
    return reply.code(202).send({ message: UNCONFIRMED_MESSAGE });
  });

  // Twice the codes that one IP address can ask for, since people mistype them.
  const verifyOptions = { config: { open: true, rateLimitFactor: 2 } };
  app.post("/auth/otp/verify", verifyOptions, (request): Promise<SignedIn> => {
    const { email, code, attemptId } = parseRequest(verifySchema, request.body);
    const hash = hashSignInCode(settings.authSecret, email, code);
    return signedIn(store, async (tokenHash) => {
      const outcome = await store.accounts.signIn(newAccount(email, now()), tokenHash, (state) =>
        trySignInCode(state, { hash, attemptId }, now()),
      );
      if (typeof outcome === "string") throw refusalOf(outcome);
      return outcome;
    });
  });
}
