import { z } from "zod";

import { SIGN_IN_CODE_MINUTES, signInEmailSchema, type SignedIn } from "@/protocol/auth";
import type { ServiceDevice } from "@/types/device";
import { parseInput } from "@/utils/errors";
import { logError } from "@/utils/logError";

import type { AuthRoutes } from "../api/authRoutes";
import { Refusal } from "../errors";

const STORAGE_KEY = "signInCodes";
const SIGN_IN_CODE_LIFE_MS = SIGN_IN_CODE_MINUTES * 60_000;

const attemptSchema = z.object({
  /** Lets a code work again after a try whose reply was lost. */
  id: z.string(),
  /** Oldest first. */
  mails: z.array(z.object({ email: z.string(), sentAt: z.number() })),
});

type Attempt = z.infer<typeof attemptSchema>;

/** A sign-in code that the user is to enter. */
export interface AwaitedSignInCode {
  /** As the server knows it. */
  email: string;
  /** Whether it was mailed just now. */
  isNew: boolean;
  /** The server's words for a mail that may not arrive. */
  notice?: string;
}

/** Whether a sign-in failed on a code that is old, used or out of tries. */
export function needsNewSignInCode(error: unknown): boolean {
  return error instanceof Refusal && error.code === "code_expired";
}

/** A code that reached the user without this phone hearing of it. */
export function codeInHand(typedEmail: string): AwaitedSignInCode {
  return { email: parseInput(signInEmailSchema, typedEmail), isNew: false };
}

/**
 * Asks for sign-in codes, and remembers over a restart which addresses have a good one. Asking
 * again would end that code, and use up one of the few mails that an address gets in an hour.
 */
export class SignInCodes {
  private attempt: Attempt;

  constructor(
    private readonly device: Pick<ServiceDevice, "clock" | "log" | "newId" | "storage">,
    private readonly auth: AuthRoutes,
  ) {
    this.attempt = { id: device.newId(), mails: [] };
  }

  load(): Promise<void> {
    return this.withStorage(async () => {
      const saved = await this.device.storage.get(STORAGE_KEY);
      if (!saved) return;
      this.attempt = attemptSchema.parse(JSON.parse(saved));
      await this.save(this.goodMails());
    });
  }

  /** The last code that was mailed, while it is good. */
  latest(): AwaitedSignInCode | undefined {
    const mail = this.goodMails().at(-1);
    return mail && codeInHand(mail.email);
  }

  /** Mails a code only if the address has no good one. */
  async findOrRequest(typedEmail: string): Promise<AwaitedSignInCode> {
    const code = codeInHand(typedEmail);
    return this.goodMails().some(({ email }) => email === code.email)
      ? code
      : this.request(code.email);
  }

  async request(typedEmail: string): Promise<AwaitedSignInCode> {
    const email = parseInput(signInEmailSchema, typedEmail);
    const { notice } = await this.auth.requestCode(email);
    await this.save([...this.mailsNotTo(email), { email, sentAt: this.device.clock.now() }]);
    return { email, isNew: true, notice };
  }

  async verify(email: string, code: string): Promise<SignedIn> {
    try {
      return await this.auth.verifyCode(email, code, this.attempt.id);
    } catch (error) {
      if (needsNewSignInCode(error)) await this.save(this.mailsNotTo(email));
      throw error;
    }
  }

  /** For when someone has signed in. */
  forgetAll(): Promise<void> {
    this.attempt.id = this.device.newId();
    return this.save([]);
  }

  private goodMails(): Attempt["mails"] {
    const now = this.device.clock.now();
    // The clock may have been set back since.
    return this.attempt.mails.filter(({ sentAt }) => Math.abs(now - sentAt) < SIGN_IN_CODE_LIFE_MS);
  }

  private mailsNotTo(email: string): Attempt["mails"] {
    return this.goodMails().filter((mail) => mail.email !== email);
  }

  private save(mails: Attempt["mails"]): Promise<void> {
    const { storage } = this.device;
    this.attempt.mails = mails;
    return this.withStorage(() =>
      mails.length > 0
        ? storage.set(STORAGE_KEY, JSON.stringify(this.attempt))
        : storage.remove(STORAGE_KEY),
    );
  }

  /** A code that can't be remembered still signs in, so a failure is only logged. */
  private withStorage(task: () => Promise<void>): Promise<void> {
    return task().catch((error) => logError(this.device.log, "remember a sign-in code", error));
  }
}
