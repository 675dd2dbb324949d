import { strictEqual } from "node:assert";

import { signedInSchema, type SignedIn, type User } from "@/protocol/auth";
import type { Change } from "@/protocol/changes";
import { ERROR_STATUS, errorReplySchema, type ErrorCode } from "@/protocol/errors";
import { swapsReplySchema } from "@/protocol/swaps";
import { pullReplySchema, pushReplySchema } from "@/protocol/sync";
import type { HttpReply, HttpRequest, Transport } from "@/types/system";

import { cardValue } from "./changes";

interface Answer extends Pick<HttpReply, "status" | "headers"> {
  text: string;
  body: any;
  /** The error's code, or else the status. */
  outcome: ErrorCode | number;
}

export interface Reachable {
  transport: Transport;
  lastCodeFor(email: string): string;
}

/** Calls the API as a phone would, and holds every reply to the rules that all replies share. */
export class Caller {
  constructor(
    readonly transport: Transport,
    readonly token?: string,
  ) {}

  /** `route` is like "GET /swaps". A body that is a string is sent as it is. */
  async call(route: string, body?: unknown, headers: Record<string, string> = {}): Promise<Answer> {
    const [method, path] = route.split(" ") as [HttpRequest["method"], string];
    const reply = await this.transport(path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
        ...headers,
      },
      body: typeof body === "string" ? body : JSON.stringify(body),
      signal: new AbortController().signal,
    });
    const text = await reply.text();
    const parsed = text ? JSON.parse(text) : undefined;
    const code = reply.status >= 400 ? errorReplySchema.strict().parse(parsed).code : undefined;
    if (code) strictEqual(reply.status, ERROR_STATUS[code]);
    strictEqual(reply.headers.get("cache-control"), "no-store");
    const { status } = reply;
    return { status, headers: reply.headers, text, body: parsed, outcome: code ?? status };
  }

  async outcome(...request: Parameters<Caller["call"]>) {
    return (await this.call(...request)).outcome;
  }
}

/** A caller with a session. */
export class Member extends Caller {
  readonly user: User;

  constructor(
    transport: Transport,
    readonly signedIn: SignedIn,
  ) {
    super(transport, signedIn.token);
    this.user = signedIn.user;
  }

  /** The same session, through another server process. */
  via({ transport }: Pick<Reachable, "transport">) {
    return new Member(transport, this.signedIn);
  }

  /** Gives each change's status. */
  async push(...changes: unknown[]) {
    const { body } = await this.call("POST /sync/push", { changes });
    return pushReplySchema.parse(body).results.map(({ status }) => status);
  }

  async pull(since = 0) {
    return pullReplySchema.parse((await this.call(`GET /sync/pull?since=${since}`)).body);
  }

  /** All of the user's records, or those of one type, through as many pages as it takes. */
  async records(type?: Change["type"]) {
    const changes: Change[] = [];
    for (let cursor = 0, more = true; more;) {
      const page = await this.pull(cursor);
      changes.push(...page.changes.filter((change) => !type || change.type === type));
      ({ cursor, more } = page);
    }
    return changes;
  }

  async cardToken() {
    return (await this.pull()).cardToken.token;
  }

  async scan(owner: Member) {
    return this.call(`GET /cards/${await owner.cardToken()}`);
  }

  async sendCardTo(recipient: Member, id?: string) {
    return this.outcome(`POST /cards/${await recipient.cardToken()}/swap`, id && { id });
  }

  async swaps() {
    return swapsReplySchema.parse((await this.call("GET /swaps")).body).swaps;
  }

  /** All that the server shows of a small account. */
  async view() {
    const { changes, cursor, more, cardToken } = await this.pull();
    return {
      page: { changes, cursor, more, cardToken },
      card: (await this.scan(this)).body,
      swaps: await this.swaps(),
    };
  }
}

let addresses = 0;

export const newAddress = () => `member${++addresses}@example.com`;

export async function signIn(server: Reachable, email = newAddress()): Promise<Member> {
  const visitor = new Caller(server.transport);
  strictEqual(await visitor.outcome("POST /auth/otp/request", { email }), 204);
  const code = server.lastCodeFor(email);
  const { body } = await visitor.call("POST /auth/otp/verify", { email, code });
  return new Member(server.transport, signedInSchema.parse(body));
}

/** A new account whose card has this name, and whatever else `changes` give it. */
export async function signUp(server: Reachable, name: string, ...changes: Change[]) {
  const member = await signIn(server);
  await member.push(cardValue("displayName", name), ...changes);
  return member;
}

/** A code of the right shape that is not this one. */
export const otherCodeThan = (code: string) => (code === "000000" ? "111111" : "000000");
