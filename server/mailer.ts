import { once } from "node:events";

import { createTransport } from "nodemailer";

import { CODE_LIFETIME_MINUTES } from "./rules/signInCodes";

export interface Mailer {
  /** Rejects unless the mail was accepted for delivery. */
  sendSignInCode(address: string, code: string): Promise<void>;
}

/** Short of the ten seconds that the app waits, so that the user hears the real reason. */
const DEADLINE_MS = 7000;

/** Nodemailer's own timeouts are for each step, and a slow server has many steps. */
async function deadline(): Promise<never> {
  const signal = AbortSignal.timeout(DEADLINE_MS);
  await once(signal, "abort");
  throw signal.reason;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: DEADLINE_MS,
    greetingTimeout: DEADLINE_MS,
    socketTimeout: DEADLINE_MS,
  });
  return {
    async sendSignInCode(address: string, code: string): Promise<void> {
      const sending = transport.sendMail({
        from,
        to: { name: "", address },
        subject: "Your Evermet sign-in code",
        text: [
          `Your Evermet sign-in code is ${code}`,
          "",
          `It works once, within ${CODE_LIFETIME_MINUTES} minutes.`,
          "If you didn't ask for it, you can ignore this email.",
        ].join("\n"),
      });
      await Promise.race([sending, deadline()]);
    },
  };
}
