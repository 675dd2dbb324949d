import { EventEmitter, once } from "node:events";
import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

import { SIGN_IN_CODE_LENGTH } from "@/protocol/auth";

import { LOOPBACK, portOf } from "./ports";

const CODE = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface CaughtCode {
  email: string;
  code: string;
  at: Date;
}

export interface MailCatcher {
  smtpUrl: string;
  events: EventEmitter<{ code: [CaughtCode] }>;
  /** The code in the next mail to this address. Call it before asking for one. */
  nextCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

/** A real SMTP server that delivers nothing, and reports the sign-in code of each mail. */
export async function startMailCatcher(): Promise<MailCatcher> {
  const events: MailCatcher["events"] = new EventEmitter();
  const waiting = new Map<string, (code: string) => void>();

  async function receive(message: Readable, email: string): Promise<void> {
    const code = (await PostalMime.parse(await buffer(message))).text?.match(CODE)?.[0];
    if (!code) throw new Error("This mail holds no sign-in code.");
    events.emit("code", { email, code, at: new Date() });
    waiting.get(email)?.(code);
    waiting.delete(email);
  }

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(message, { envelope }, done) {
      receive(message, envelope.rcptTo[0]?.address ?? "").then(() => done(), done);
    },
  });
  // A sender that hangs up is no reason to stop catching mail.
  smtp.on("error", (error) => console.error(`Mail catcher: ${error.message}`));
  await once(smtp.listen(0, LOOPBACK), "listening");

  return {
    smtpUrl: `smtp://${LOOPBACK}:${portOf(smtp.server)}`,
    events,
    nextCode: (email) => new Promise((resolve) => waiting.set(email, resolve)),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
