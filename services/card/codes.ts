import type { StoreApi } from "zustand/vanilla";

import type { ShareField } from "@/protocol/card";
import { codeNameSchema, hasEnded, MAIN_CODE_ID, type Code } from "@/protocol/codes";
import { switchesOn } from "@/protocol/sharing";
import { parseInput, UserError } from "@/utils/errors";
import { readWords } from "@/utils/forms/contactText";
import { fold } from "@/utils/text/fold";

import type { Api } from "../api/api";
import type { Records } from "../storage/records";
import { CodeRequests } from "./codeRequests";
import { KnownCodes, type CodesState, type OwnCode } from "./knownCodes";
import type { OwnCard } from "./ownCard";

const ENDED_MESSAGE = "This code has already ended. Get a new one on My card.";
const CHANGED_ELSEWHERE_MESSAGE = "This code was just changed on another phone. Try again.";

interface CodesParts {
  api: Api;
  records: Records;
  card: OwnCard;
}

function unlessRemoved(code: Code | null): Code {
  if (!code) throw new UserError("This code has been removed.");
  return code;
}

/** The user's own codes. Only the server makes, changes or removes one. */
export class Codes {
  readonly store: StoreApi<CodesState>;
  private readonly requests: CodeRequests;

  private constructor(
    private readonly parts: CodesParts,
    private readonly known: KnownCodes,
  ) {
    this.store = known.store;
    this.requests = new CodeRequests(parts.api, known);
  }

  static async open(parts: CodesParts): Promise<Codes> {
    return new Codes(parts, await KnownCodes.open(parts.records));
  }

  get all(): OwnCode[] {
    return this.store.getState().codes;
  }

  /** The user's changes that the server has not confirmed. */
  get pendingCount(): number {
    return this.store.getState().tasks.length;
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

  /**
   * Makes a code with these fields on. They are picked before its token exists, so nobody can hold
   * it yet. Trying again with the same `id` makes no second code.
   */
  async create(id: string, typedName: string, shared: readonly ShareField[] = []): Promise<void> {
    const name = this.readName(id, typedName);
    const code = await this.requests.submit(id, "make a code", () => ({ action: "create", name }));
    if (unlessRemoved(code).name !== name) await this.rename(id, name);
    const { card } = this.parts;
    // A switch-off made while the reply travelled stands.
    const wanted = shared.filter((field) => card.forCode(id).card.switches[field] !== false);
    await card.save({ switches: switchesOn(wanted) }, id);
  }

  async rename(id: string, typedName: string): Promise<void> {
    const name = this.readName(id, typedName);
    const code = await this.requests.submit(id, "rename a code", (held) => ({
      action: "rename",
      revision: unlessRemoved(held).revision,
      name,
    }));
    if (unlessRemoved(code).name !== name) throw new UserError(CHANGED_ELSEWHERE_MESSAGE);
  }

  async setEnd(id: string, endsAt: string | null): Promise<void> {
    const code = await this.requests.submit(id, "change when a code stops working", (held) => ({
      action: "setEnd",
      revision: unlessRemoved(held).revision,
      endsAt,
    }));
    if (unlessRemoved(code).endsAt === endsAt) return;
    throw new UserError(code?.ended ? ENDED_MESSAGE : CHANGED_ELSEWHERE_MESSAGE);
  }

  /** Resolves only when the old token is known to be dead. */
  async regenerate(id: string = MAIN_CODE_ID): Promise<void> {
    await this.requests
      .submit(id, "regenerate", (held) => ({
        action: "regenerate",
        token: unlessRemoved(held).token,
      }))
      .then(unlessRemoved);
  }

  async remove(id: string): Promise<void> {
    await this.requests.submit(id, "remove a code", () => ({ action: "remove" }));
  }

  /** A sync round's step. It makes no request unless something is unsettled. */
  async deliver(): Promise<void> {
    await this.requests.sendUnanswered();
    // Once My card says that a code has ended, the server must write that down too.
    for (const code of this.all) {
      if (!code.ended && hasEnded(code, this.now())) await this.requests.fetch(code.id);
    }
  }

  private readName(id: string, typed: string): string {
    const name = parseInput(codeNameSchema, readWords(typed));
    const namesake = this.all.find((code) => code.id !== id && fold(code.name) === fold(name));
    if (namesake) throw new UserError(`You already have a code called ${namesake.name}.`);
    return name;
  }
}
