import { createTransport } from "nodemailer";

import { SIGN_IN_CODE_MINUTES } from "@/protocol/auth";

/** An unconfirmed mail was handed over whole and got no answer, so it may well arrive. */
export type Delivery = "accepted" | "unconfirmed";

export interface Mailer {
  /** Rejects only if the mail can't arrive. */
  sendSignInCode(address: string, code: string): Promise<Delivery>;
}

/** Short of the ten seconds that the app waits, so that the user hears the real reason. */
const DEADLINE_MS = 7000;

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

/** Whether a mail failed because the SMTP server will never take its address. */
export function isAddressRefused({ command, responseCode = 0 }: SmtpError): boolean {
  return command === "RCPT TO" && responseCode >= 500;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  return {
    sendSignInCode(address: string, code: string): Promise<Delivery> {
      let wasHandedOver = false;
      // Nodemailer reads a message to its end only once the SMTP server has asked for it.
      const transport = createTransport(url).use("stream", ({ message }, done) => {
        message.processFunc((stream) => stream.once("end", () => (wasHandedOver = true)));
        done();
      });
      const sending = transport.sendMail({
        from,
        to: { name: "", address },
        subject: "Your Evermet sign-in code",
        text: [
          `Your Evermet sign-in code is ${code}`,
          "",
          `It works once, within ${SIGN_IN_CODE_MINUTES} minutes.`,
          "If you didn't ask for it, you can ignore this email.",
        ].join("\n"),
        signal: AbortSignal.timeout(DEADLINE_MS),
      });
      return sending.then(
        () => "accepted",
        (error: SmtpError) => {
          if (wasHandedOver && !error.responseCode) return "unconfirmed";
          throw error;
        },
      );
    },
  };
}
