import { once } from "node:events";
import { request, type ClientRequest } from "node:http";
import { text } from "node:stream/consumers";

import { nested } from "../badInput";
import { signIn, type Caller, type Reachable } from "../caller";
import { people, times } from "../changes";
import { DEFAULT_LIMITS } from "../environment";
import { nodeCommand } from "../serverProcess";
import type { Deployment, Instance } from "./deployment";

/** A server process with the default limits and a small heap, which reports its peak memory. */
export function startCapped(deployment: Deployment) {
  return deployment.start(
    { ...DEFAULT_LIMITS, NODE_OPTIONS: "--max-old-space-size=256" },
    nodeCommand("server/main.ts").toSpliced(-1, 0, "--import", `${__dirname}/peakMemory.ts`),
  );
}

export async function stopForPeakMegabytes({ process }: Instance) {
  await process.stop();
  return Number(process.output.match(/Peak memory: (\d+) MB/)?.[1]);
}

export const jsonOf = (body: object) => Buffer.from(JSON.stringify(body));

export const fullPush = jsonOf({ changes: people(500) });
export const largestPush = jsonOf({ changes: people(305, { notes: "李".repeat(2000) }) });
export const nestedPush = Buffer.from(`{"changes":[${nested(999_000)}]}`);

/** A POST on a connection of its own, whose body is sent as slowly as the test likes. */
export class Upload {
  /** The error's code, or else the status, or "dropped" if the connection ended without a reply. */
  readonly outcome: Promise<string | number>;
  isOver = false;
  private readonly request: ClientRequest;
  private sent = 0;

  constructor(
    url: string,
    { token }: Pick<Caller, "token">,
    private readonly body: Buffer,
  ) {
    const headers = {
      connection: "keep-alive",
      "content-type": "application/json",
      "content-length": body.length,
      ...(token && { authorization: `Bearer ${token}` }),
    };
    this.request = request(url, { method: "POST", agent: false, headers }).on("error", () => {});
    this.outcome = once(this.request, "response")
      .then(async ([reply]) => JSON.parse(await text(reply)).code ?? reply.statusCode)
      .catch(() => "dropped")
      .finally(() => this.hangUp());
  }

  /** Sends the next bytes, by default all the rest, and waits until they have left. */
  send(bytes = Infinity) {
    const part = this.body.subarray(this.sent, (this.sent += bytes));
    return Promise.race([new Promise((done) => this.request.write(part, done)), this.outcome]);
  }

  async finish() {
    await this.send();
    return this.outcome;
  }

  hangUp() {
    this.isOver = true;
    this.request.destroy();
  }
}

/** Signs this many people up from one IP address, twenty at a time. */
export async function signUpCrowd(server: Reachable, size: number) {
  const members = [];
  while (members.length < size) {
    const group = times(Math.min(20, size - members.length), () => signIn(server));
    members.push(...(await Promise.all(group)));
  }
  return members;
}

/** Repeats `work`, one run after another, until `load` has ended. */
export async function repeatDuring<T>(load: Promise<unknown>, work: () => Promise<T>) {
  let hasEnded = false;
  void Promise.allSettled([load]).then(() => (hasEnded = true));
  const results = [];
  // The bound keeps a bystander under their own rate limit.
  do results.push(await work());
  while (!hasEnded && results.length < 500);
  return results;
}
