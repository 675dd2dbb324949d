import { z } from "zod";

import { signedInSchema, type SignedIn } from "@/protocol/auth";
import type { PasskeyOptions } from "@/types/passkeys";

import { noContent, type Connection } from "./connection";

const passkeyOptionsSchema = z.looseObject({ challenge: z.base64url() });

type PasskeyStep = "register" | "login";

/** Signing in and out, and deleting the account. */
export class AuthRoutes {
  constructor(private readonly connection: Connection) {}

  requestCode(email: string): Promise<void> {
    return this.connection.post("/auth/otp/request", noContent, { email });
  }

  verifyCode(email: string, code: string): Promise<SignedIn> {
    return this.connection.post("/auth/otp/verify", signedInSchema, { email, code });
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

  signOut(scope?: { others: true }): Promise<void> {
    return this.connection.post("/auth/sign-out", noContent, scope);
  }

  deleteAccount(): Promise<void> {
    return this.connection.send("DELETE", "/account", noContent);
  }
}
