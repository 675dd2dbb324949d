import { signInEmailSchema } from "@/protocol/auth";
import type { Mailer } from "@/server/mailer";

export function createMemoryMailer(): { mailer: Mailer; lastCodeFor(email: string): string } {
  const codes = new Map<string, string>();
  return {
    mailer: {
      async sendSignInCode(address, code) {
        codes.set(address, code);
        return "accepted";
      },
    },
    lastCodeFor(email) {
      const code = codes.get(signInEmailSchema.parse(email));
      if (!code) throw new Error(`No code was mailed to ${email}.`);
      return code;
    },
  };
}
