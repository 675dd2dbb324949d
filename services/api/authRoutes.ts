import { z } from "zod";

import {
  signInCodeReplySchema,
  passkeysReplySchema,
  signedInSchema,
  userSchema,
  type ListedPasskey,
  type SignedIn,
} from "@/protocol/auth";
import type { PasskeyOptions } from "@/types/passkeys";

import { noContent, type Connection } from "./connection";
import { AccountDeleted, SessionEnded } from "./reply";

const passkeyOptionsSchema = z.looseObject({ challenge: z.base64url() });

type PasskeyStep = "register" | "login";

/** Signing in and out, and deleting the account. */
export class AuthRoutes {
  constructor(private readonly connection: Connection) {}

  /** Gives a notice to show instead of "sent" if the mail may not arrive. */
  async requestCode(email: string): Promise<{ notice?: string }> {
    const path = "/auth/otp/request";
    return {
      notice: (await this.connection.post(path, signInCodeReplySchema, { email }))?.message,
    };
  }

  /** A code that was spent by a call whose reply got lost works again under the same `attemptId`. */
  verifyCode(email: string, code: string, attemptId: string): Promise<SignedIn> {
    return this.connection.post("/auth/otp/verify", signedInSchema, { email, code, attemptId });
  }

  passkeyOptions(step: PasskeyStep): Promise<PasskeyOptions> {
    return this.connection.post(`/auth/passkey/${step}`, passkeyOptionsSchema, {});
  }

  registerPasskey(credential: object): Promise<void> {
    return this.connection.post("/auth/passkey/register", noContent, { credential });
  }

  signInWithPasskey(credential: object): Promise<SignedIn> {
    return this.connection.post("/auth/passkey/login", signedInSchema, { credential });
  }

  /** Oldest first. */
  async listPasskeys(): Promise<ListedPasskey[]> {
    return (await this.connection.send("GET", "/auth/passkeys", passkeysReplySchema)).passkeys;
  }

  removePasskey(id: string): Promise<void> {
    return this.connection.send("DELETE", `/auth/passkeys/${encodeURIComponent(id)}`, noContent);
  }

  signOut(scope?: { others: true }): Promise<void> {
    return this.connection.post("/auth/sign-out", noContent, scope);
  }

  deleteAccount(): Promise<void> {
    return this.connection.send("DELETE", "/account", noContent);
  }

  /** A session that has ended can ask too. Throws if the server gives no answer. */
  async wasAccountDeleted(): Promise<boolean> {
    try {
      await this.connection.send("GET", "/account", userSchema);
      return false;
    } catch (error) {
      if (error instanceof SessionEnded) return error instanceof AccountDeleted;
      throw error;
    }
  }
}
