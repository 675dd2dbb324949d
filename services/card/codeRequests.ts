import type { Code, CodeRequest } from "@/protocol/codes";
import { UserError } from "@/utils/errors";
import { isSame } from "@/utils/same";

import type { Api } from "../api/api";
import { isFinal, Offline, Unreachable } from "../errors";
import type { CodeTask, KnownCodes } from "./knownCodes";

function without(tasks: CodeTask[], unwanted: CodeTask): CodeTask[] {
  return tasks.filter((task) => !isSame(task, unwanted));
}

/** Sends changes of codes. One that got no answer may still arrive, so it is sent until it gets one. */
export class CodeRequests {
  /** The tasks that a screen is waiting for, which a sync round need not send as well. */
  private readonly awaited = new Set<CodeTask>();

  constructor(
    private readonly api: Api,
    private readonly known: KnownCodes,
  ) {}

  async fetch(codeId: string): Promise<Code | null> {
    const code = await this.api.cards.readCode(codeId);
    // A code that is yet to be made is not a removed one.
    if (code) await this.known.takeReply(codeId, code);
    return code;
  }

  async sendUnanswered(): Promise<void> {
    for (const task of this.known.store.getState().tasks) {
      if (!this.awaited.has(task)) await this.send(task);
    }
  }

  /** Gives the code as it is afterwards. `purpose` ends the sentence "You need a connection to". */
  async submit(
    codeId: string,
    purpose: string,
    requestFor: (held: Code | null) => CodeRequest,
  ): Promise<Code | null> {
    // Asking first keeps a good code on screen when there is simply no connection.
    const held = await this.sendUnanswered()
      .then(() => this.fetch(codeId))
      .catch((cause: unknown) => {
        throw cause instanceof Offline
          ? new UserError(`You need a connection to ${purpose}.`, { cause })
          : cause;
      });
    const task = { codeId, request: requestFor(held) };
    this.awaited.add(task);
    try {
      await this.known.remember(({ unanswered }) => ({
        unanswered: [...without(unanswered, task), task],
      }));
      return await this.sendWithOneRetry(task);
    } finally {
      this.awaited.delete(task);
    }
  }

  private async sendWithOneRetry(task: CodeTask): Promise<Code | null> {
    try {
      return await this.send(task).catch((error: unknown) =>
        error instanceof Unreachable ? this.send(task) : Promise.reject(error),
      );
    } catch (cause) {
      if (isFinal(cause)) throw cause;
      const what =
        cause instanceof Offline ? "The connection dropped." : "This isn't confirmed yet.";
      // A sync can make the code, but only `Codes.create` sets its switches.
      const next =
        task.request.action === "create"
          ? "Try again, or the code will be made with everything off."
          : "Evermet will finish this as soon as it can.";
      throw new UserError(`${what} ${next}`, { cause });
    }
  }

  private async send(task: CodeTask): Promise<Code | null> {
    try {
      const code = await this.api.cards.changeCode(task.codeId, task.request);
      await this.known.takeReply(task.codeId, code, task);
      return code;
    } catch (error) {
      if (isFinal(error)) {
        await this.known.remember(({ unanswered }) => ({ unanswered: without(unanswered, task) }));
      }
      throw error;
    }
  }
}
