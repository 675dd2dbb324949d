import { z } from "zod";

import { signedInSchema, type SignedIn } from "@/protocol/auth";
import {
  liveTokenSchema,
  sharedCardSchema,
  type LiveToken,
  type ShareField,
} from "@/protocol/card";
import {
  pullReplySchema,
  pushReplySchema,
  swapsReplySchema,
  type PullReply,
  type PushReply,
  type Swap,
} from "@/protocol/replies";
import type { ServiceDevice } from "@/types/device";
import type { PasskeyOptions } from "@/types/passkeys";
import type { HttpRequest } from "@/types/system";
import type { CardReceipt } from "@/utils/card/receive";
import { UserError } from "@/utils/errors";

import { Unreachable } from "../errors";
import { readReply, SessionEnded } from "./reply";

const TIMEOUT_MS = 10_000;

const noContent = z.void();
const passkeyOptionsSchema = z.looseObject({ challenge: z.base64url() });

type PasskeyStep = "register" | "login";

interface ApiSession {
  token: string;
  onEnded?: () => void;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Unreachable()));
  });
}

/** The server's routes. One instance speaks for one session, or for nobody. */
export class Api {
  /** Set once the server has said that the session is over. */
  ending: SessionEnded | undefined;
  private readonly inFlight = new Set<() => void>();
  private closed = false;

  constructor(
    private readonly device: Pick<ServiceDevice, "transport" | "clock">,
    private readonly session?: ApiSession,
  ) {}

  requestCode(email: string): Promise<void> {
    return this.post("/auth/otp/request", noContent, { email });
  }

  verifyCode(email: string, code: string): Promise<SignedIn> {
    return this.post("/auth/otp/verify", signedInSchema, { email, code });
  }

  passkeyOptions(step: PasskeyStep): Promise<PasskeyOptions> {
    return this.post(`/auth/passkey/${step}`, passkeyOptionsSchema, {});
  }

  registerPasskey(credential: object): Promise<void> {
    return this.post("/auth/passkey/register", noContent, { credential });
  }

  signInWithPasskey(credential: object): Promise<SignedIn> {
    return this.post("/auth/passkey/login", signedInSchema, { credential });
  }

  signOut(scope?: { others: true }): Promise<void> {
    return this.post("/auth/sign-out", noContent, scope);
  }

  deleteAccount(): Promise<void> {
    return this.send("DELETE", "/account", noContent);
  }

  /** Each change is JSON already, as it is stored. */
  push(changes: string[], since: number): Promise<PushReply> {
    const body = `{"since":${since},"changes":[${changes.join(",")}]}`;
    return this.send("POST", "/sync/push", pushReplySchema, body);
  }

  pull(since: number): Promise<PullReply> {
    return this.send("GET", `/sync/pull?since=${since}`, pullReplySchema);
  }

  /** The card is dated by the server's clock, as one sent back is, so that the two compare. */
  async resolveCard(token: string): Promise<CardReceipt> {
    const path = `/cards/${encodeURIComponent(token)}`;
    const { value: card, date } = await this.request("GET", path, sharedCardSchema);
    const takenAt = new Date(Date.parse(date ?? "") || this.device.clock.now());
    return { card, takenAt: takenAt.toISOString() };
  }

  regenerate(): Promise<LiveToken> {
    return this.post("/cards/regenerate", liveTokenSchema);
  }

  sendCardBack(token: string, id: string, fields: ShareField[]): Promise<void> {
    return this.post(`/cards/${encodeURIComponent(token)}/swap`, noContent, { id, fields });
  }

  async listSwaps(): Promise<Swap[]> {
    return (await this.send("GET", "/swaps", swapsReplySchema)).swaps;
  }

  /** Gives up on the requests in flight, and refuses later ones. */
  close(): void {
    this.closed = true;
    for (const giveUp of this.inFlight) giveUp();
  }

  private post<T>(path: string, schema: z.ZodType<T>, body?: object): Promise<T> {
    return this.send("POST", path, schema, body && JSON.stringify(body));
  }

  private async send<T>(
    method: HttpRequest["method"],
    path: string,
    schema: z.ZodType<T>,
    body?: string,
  ): Promise<T> {
    return (await this.request(method, path, schema, body)).value;
  }

  private async request<T>(
    method: HttpRequest["method"],
    path: string,
    schema: z.ZodType<T>,
    body?: string,
  ): Promise<{ value: T; date: string | null }> {
    if (this.closed) throw new Unreachable();
    const headers = {
      ...(body && { "Content-Type": "application/json" }),
      ...(this.session && { Authorization: `Bearer ${this.session.token}` }),
    };
    const controller = new AbortController();
    const giveUp = (): void => controller.abort();
    const cancelTimeout = this.device.clock.after(TIMEOUT_MS, giveUp);
    this.inFlight.add(giveUp);
    try {
      const { signal } = controller;
      const answer = this.device
        .transport(path, { method, headers, body, signal })
        .then(async (reply) => ({
          value: await readReply(reply, schema),
          date: reply.headers.get("Date"),
        }));
      // A body that stalls halfway must not outlast the timeout, whatever the transport does.
      return await Promise.race([answer, rejectOnAbort(signal)]);
    } catch (error) {
      if (error instanceof SessionEnded) {
        this.ending = error;
        this.session?.onEnded?.();
      }
      throw error instanceof UserError ? error : new Unreachable();
    } finally {
      cancelTimeout();
      this.inFlight.delete(giveUp);
    }
  }
}
