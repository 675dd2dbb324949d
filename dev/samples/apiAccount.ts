import { randomUUID } from "node:crypto";

import type { SignedIn, User } from "@/protocol/auth";
import type { CardValues, ShareField } from "@/protocol/card";
import type { Change } from "@/protocol/changes";
import { MAIN_CODE_ID, switchId, type Code } from "@/protocol/codes";
import { LIMITS } from "@/protocol/limits";
import type { Person, PersonFields } from "@/protocol/person";
import type { PullReply, PushReply } from "@/protocol/sync";
import { blankPerson } from "@/utils/people/fields";

import type { MailCatcher } from "../launcher/mailCatcher";

type Method = "GET" | "POST" | "DELETE";
type SyncRecord = Pick<Change, "type" | "id" | "payload">;

async function call<Reply>(
  method: Method,
  url: string,
  body?: object,
  token?: string,
): Promise<Reply> {
  const reply = await fetch(url, {
    method,
    headers: {
      ...(body && { "content-type": "application/json" }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!reply.ok) throw new Error(`${method} ${url} gave ${reply.status}: ${await reply.text()}`);
  return (reply.status === 204 ? undefined : await reply.json()) as Reply;
}

/** An account that is filled and read through the server's public routes, with no app. */
export class ApiAccount {
  readonly user: User;
  private readonly serverUrl: string;
  private readonly token: string;

  private constructor(serverUrl: string, { user, token }: SignedIn) {
    this.serverUrl = serverUrl;
    this.user = user;
    this.token = token;
  }

  /** Uses up one of the address's sign-in codes. */
  static async signIn(serverUrl: string, mail: MailCatcher, email: string): Promise<ApiAccount> {
    const [code] = await Promise.all([
      mail.nextCode(email),
      call("POST", `${serverUrl}/auth/otp/request`, { email }),
    ]);
    return new ApiAccount(
      serverUrl,
      await call("POST", `${serverUrl}/auth/otp/verify`, { email, code }),
    );
  }

  get email(): string {
    return this.user.email;
  }

  request<Reply>(method: Method, path: string, body?: object): Promise<Reply> {
    return call(method, this.serverUrl + path, body, this.token);
  }

  /** Sets these values, and switches on the fields in `shared`. */
  fillCard(
    values: CardValues,
    shared: ShareField[] = [],
    codeId: string = MAIN_CODE_ID,
  ): Promise<void> {
    return this.push([
      ...Object.entries(values).map(([id, value]): SyncRecord => ({
        type: "card",
        id,
        payload: { value },
      })),
      ...shared.map((field): SyncRecord => ({
        type: "share",
        id: switchId(codeId, field),
        payload: { on: true },
      })),
    ]);
  }

  /** Makes a further code, with the fields in `shared` switched on. */
  async addCode(name: string, shared: ShareField[] = []): Promise<Code & { id: string }> {
    const id = randomUUID();
    const { code } = await this.request<{ code: Code }>("POST", `/codes/${id}`, {
      action: "create",
      name,
    });
    await this.fillCard({}, shared, id);
    return { ...code, id };
  }

  addPeople(people: Partial<Person>[]): Promise<void> {
    return this.push(
      people.map(({ id = randomUUID(), ...fields }) => ({
        type: "person",
        id,
        payload: { ...blankPerson("manual"), ...fields },
      })),
    );
  }

  /** Everyone in the server's copy of the book. */
  async people(): Promise<Person[]> {
    const people: Person[] = [];
    let page: PullReply | undefined;
    do {
      page = await this.pull(page?.cursor ?? 0);
      for (const { type, id, deleted, payload } of page.changes) {
        if (type === "person" && !deleted) people.push({ id, ...(payload as PersonFields) });
      }
    } while (page.more);
    return people;
  }

  async cardToken(): Promise<string> {
    return (await this.pull(0)).cardToken.token;
  }

  private pull(since: number): Promise<PullReply> {
    return this.request("GET", `/sync/pull?since=${since}`);
  }

  private async push(records: SyncRecord[]): Promise<void> {
    for (let start = 0; start < records.length; start += LIMITS.pushChanges) {
      const changes = records.slice(start, start + LIMITS.pushChanges).map((record): Change => ({
        ...record,
        updatedAt: new Date().toISOString(),
        deleted: false,
      }));
      const { results } = await this.request<PushReply>("POST", "/sync/push", { changes });
      const rejected = results.find(({ status }) => status === "rejected");
      if (rejected) throw new Error(`The server rejected a ${rejected.type}: ${rejected.message}`);
    }
  }
}
