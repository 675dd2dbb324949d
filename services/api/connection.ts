import { z } from "zod";

import type { ServiceDevice } from "@/types/device";
import type { HttpRequest } from "@/types/system";
import { UserError } from "@/utils/errors";

import { Offline } from "../errors";
import { readReply, SessionEnded } from "./reply";

const TIMEOUT_MS = 10_000;

export const noContent = z.void();

export interface ApiSession {
  token: string;
  onEnded?: () => void;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Offline()));
  });
}

/** Requests to the server. One instance speaks for one session, or for nobody. */
export class Connection {
  /** Set once the server has said that the session is over. */
  ending: SessionEnded | undefined;
  private readonly inFlight = new Set<() => void>();
  private closed = false;

  constructor(
    private readonly device: Pick<ServiceDevice, "transport" | "clock">,
    private readonly session?: ApiSession,
  ) {}

  /** Gives up on the requests in flight, and refuses later ones. */
  close(): void {
    this.closed = true;
    for (const giveUp of this.inFlight) giveUp();
  }

  post<T>(path: string, schema: z.ZodType<T>, body?: object): Promise<T> {
    return this.send("POST", path, schema, body && JSON.stringify(body));
  }

  async send<T>(
    method: HttpRequest["method"],
    path: string,
    schema: z.ZodType<T>,
    body?: string,
  ): Promise<T> {
    return (await this.request(method, path, schema, body)).value;
  }

  async request<T>(
    method: HttpRequest["method"],
    path: string,
    schema: z.ZodType<T>,
    body?: string,
  ): Promise<{ value: T; servedAt: number }> {
    if (this.closed) throw new Offline();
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
          servedAt: Date.parse(reply.headers.get("Date") ?? "") || this.device.clock.now(),
        }));
      // A body that stalls halfway must not outlast the timeout, whatever the transport does.
      return await Promise.race([answer, rejectOnAbort(signal)]);
    } catch (error) {
      if (error instanceof SessionEnded) {
        this.ending = error;
        this.session?.onEnded?.();
      }
      throw error instanceof UserError ? error : new Offline(error);
    } finally {
      cancelTimeout();
      this.inFlight.delete(giveUp);
    }
  }
}
