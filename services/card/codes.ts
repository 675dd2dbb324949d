import type { StoreApi } from "zustand/vanilla";

import type { CardValues, ShareField } from "@/protocol/card";
import {
  codeNameSchema,
  hasEnded,
  MAIN_CODE_ID,
  type Code,
  type CodeRequest,
} from "@/protocol/codes";
import { switchesOn } from "@/protocol/sharing";
import { parseInput, UserError } from "@/utils/errors";
import { readWords } from "@/utils/forms/contactText";
import { isSame } from "@/utils/same";
import { fold } from "@/utils/text/fold";

import type { Api } from "../api/api";
import { isFinal, Unreachable } from "../errors";
import type { Records } from "../storage/records";
import { KnownCodes, type CodesState, type CodeTask, type OwnCode } from "./knownCodes";
import type { OwnCard } from "./ownCard";

const REMOVED_MESSAGE = "This code has been removed.";
const CHANGED_ELSEWHERE_MESSAGE = "This code was just changed on another phone. Try again.";

interface CodesParts {
  api: Api;
  records: Records;
  card: OwnCard;
}

function ifUnreachable(message: string): (error: unknown) => never {
  return (error) => {
    throw error instanceof Unreachable ? new UserError(message, { cause: error }) : error;
  };
}

function withoutTask(tasks: CodeTask[], unwanted: CodeTask): CodeTask[] {
  return tasks.filter((task) => !isSame(task, unwanted));
}

/** The user's own codes. Only the server makes, changes or removes one. */
export class Codes {
  readonly store: StoreApi<CodesState>;

  private constructor(
    private readonly parts: CodesParts,
    private readonly known: KnownCodes,
  ) {
    this.store = known.store;
  }

  static async open(parts: CodesParts): Promise<Codes> {
    return new Codes(parts, await KnownCodes.open(parts.records));
  }

  get all(): OwnCode[] {
    return this.store.getState().codes;
  }

  /** The user's changes that the server has not confirmed. */
  get pendingCount(): number {
    return this.store.getState().tasks.filter(({ request }) => request.action !== "markShown")
      .length;
  }

  get(id: string): OwnCode | undefined {
    return this.all.find((code) => code.id === id);
  }

  isOwnToken(token: string): boolean {
    return this.all.some((code) => code.token === token);
  }

  /** The time by which a code ends: the server's, as last heard. */
  now(): number {
    return this.parts.records.clock.now();
  }

  /** Picks the code that My card shows on this phone. */
  choose(chosenId: string): Promise<void> {
    return this.known.remember(() => ({ chosenId }));
  }

  /** Notes that a token has been on screen, and has the next sync tell the user's other phones. */
  markShown({ id: codeId, token, shown }: Pick<OwnCode, "id" | "token" | "shown">): Promise<void> {
    const task: CodeTask = { codeId, request: { action: "markShown", token } };
    return this.known.remember(({ unanswered, unshownTokens }) => ({
      unanswered: shown ? unanswered : [...withoutTask(unanswered, task), task],
      unshownTokens: unshownTokens.filter((other) => other !== token),
    }));
  }

  /** The first set-up. A card with no name has had no code to show. */
  async setUpCard(values: CardValues, shared: readonly ShareField[]): Promise<void> {
    const { card } = this.parts;
    const main = this.get(MAIN_CODE_ID);
    if (main && !card.values.displayName) await this.markUnshown(main);
    await card.setUp(values, shared);
  }

  /** Makes a code with these fields on. Trying again with the same `id` makes no second one. */
  async create(id: string, typedName: string, shared: readonly ShareField[] = []): Promise<void> {
    const name = this.readName(id, typedName);
    await this.parts.api.cards
      .readCode(id)
      .catch(ifUnreachable("You need a connection to make a code."));
    const code = await this.submit(id, { action: "create", name });
    if (!code) throw new UserError(REMOVED_MESSAGE);
    await this.markUnshown(code);
    await this.parts.card.save({ switches: switchesOn(shared) }, id);
    if (code.name !== name) await this.rename(id, name);
  }

  async rename(id: string, typedName: string): Promise<void> {
    const name = this.readName(id, typedName);
    const { revision } = await this.fetchToChange(id, "You need a connection to rename a code.");
    const code = await this.submit(id, { action: "rename", revision, name });
    if (code?.name !== name) throw new UserError(CHANGED_ELSEWHERE_MESSAGE);
  }

  async setEnd(id: string, endsAt: string | null): Promise<void> {
    const { revision } = await this.fetchToChange(
      id,
      "You need a connection to change when a code stops working.",
    );
    const code = await this.submit(id, { action: "setEnd", revision, endsAt });
    if (code?.endsAt === endsAt) return;
    throw new UserError(
      code?.ended ? "This code has already ended. Renew it on My card." : CHANGED_ELSEWHERE_MESSAGE,
    );
  }

  /** Resolves only when the old token is known to be dead. */
  async regenerate(id: string = MAIN_CODE_ID): Promise<void> {
    const { token } = await this.fetchToChange(
      id,
      "You need a connection to regenerate. Your code hasn't changed.",
    );
    if (!(await this.submit(id, { action: "regenerate", token })))
      throw new UserError(REMOVED_MESSAGE);
  }

  async remove(id: string): Promise<void> {
    await this.fetch(id).catch(ifUnreachable("You need a connection to remove a code."));
    await this.submit(id, { action: "remove" });
  }

  /** A sync round's step. It makes no request unless something is unsettled. */
  async deliver(): Promise<void> {
    for (const task of this.store.getState().tasks) await this.send(task);
    // Once My card says that a code has ended, the server must write that down too.
    for (const code of this.all)
      if (!code.ended && hasEnded(code, this.now())) await this.fetch(code.id);
  }

  private readName(id: string, typed: string): string {
    const name = parseInput(codeNameSchema, readWords(typed));
    const namesake = this.all.find((code) => code.id !== id && fold(code.name) === fold(name));
    if (namesake) throw new UserError(`You already have a code called ${namesake.name}.`);
    return name;
  }

  private markUnshown({ token }: Code): Promise<void> {
    return this.known.remember(({ unshownTokens }) => ({
      unshownTokens: [...unshownTokens.filter((other) => this.isOwnToken(other)), token],
    }));
  }

  private async fetch(id: string): Promise<Code | null> {
    const code = await this.parts.api.cards.readCode(id);
    await this.known.takeReply(id, code);
    return code;
  }

  /** Asking first keeps a good code on screen when there is simply no connection. */
  private async fetchToChange(id: string, ifOffline: string): Promise<Code> {
    const code = await this.deliver()
      .then(() => this.fetch(id))
      .catch(
        ifUnreachable(
          this.get(id)?.inDoubt
            ? "You need a connection. Your last change to this code is still waiting."
            : ifOffline,
        ),
      );
    if (!code) throw new UserError(REMOVED_MESSAGE);
    return code;
  }

  /** A request that got no answer may still arrive, so it is repeated until its result is known. */
  private async submit(codeId: string, request: CodeRequest): Promise<Code | null> {
    const task = { codeId, request };
    await this.known.remember(({ unanswered }) => ({
      unanswered: [...withoutTask(unanswered, task), task],
    }));
    return this.send(task)
      .catch((error: unknown) =>
        error instanceof Unreachable ? this.send(task) : Promise.reject(error),
      )
      .catch(
        ifUnreachable("The connection dropped. Evermet will finish this as soon as you're online."),
      );
  }

  private async send(task: CodeTask): Promise<Code | null> {
    try {
      const code = await this.parts.api.cards.changeCode(task.codeId, task.request);
      await this.known.takeReply(task.codeId, code, task);
      return code;
    } catch (error) {
      if (isFinal(error))
        await this.known.remember(({ unanswered }) => ({
          unanswered: withoutTask(unanswered, task),
        }));
      throw error;
    }
  }
}
