import type { StoreApi } from "zustand/vanilla";

import type { CardValues, ShareField } from "@/protocol/card";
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

function living(code: Code | null): Code {
  if (!code) throw new UserError("This code has been removed.");
  return code;
}

/** The user's own codes. Only the server makes, changes or removes one. */
export class Codes {
  readonly store: StoreApi<CodesState>;
  private readonly requests: CodeRequests;
  /** Made or set up on this phone since its launch, and not shown here. */
  private readonly unshownTokens = new Set<string>();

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

  /** False only where this phone is sure that the code has never been shown or shared. */
  mayBeInOtherHands({ id, token, shown }: OwnCode): boolean {
    // Until the server has the card's name, no phone shows a code.
    const hasName = !!this.parts.card.forCode(id).onServer.values.displayName;
    return shown || (hasName && !this.unshownTokens.has(token));
  }

  /** Notes that a token has been on screen, and has the next sync tell the user's other phones. */
  async markShown({ id, token, shown }: Pick<OwnCode, "id" | "token" | "shown">): Promise<void> {
    this.unshownTokens.delete(token);
    if (!shown) await this.requests.queue({ codeId: id, request: { action: "markShown", token } });
  }

  /** The first set-up. A card with no name has had no code to show. */
  async setUpCard(values: CardValues, shared: readonly ShareField[]): Promise<void> {
    await this.parts.card.setUp(values, shared);
    for (const { token } of this.all) this.unshownTokens.add(token);
  }

  /** Makes a code with these fields on. Trying again with the same `id` makes no second one. */
  async create(id: string, typedName: string, shared: readonly ShareField[] = []): Promise<void> {
    const name = this.readName(id, typedName);
    const code = await this.requests.submit(id, "make a code", () => ({ action: "create", name }));
    this.unshownTokens.add(living(code).token);
    await this.parts.card.save({ switches: switchesOn(shared) }, id);
    if (code?.name !== name) await this.rename(id, name);
  }

  async rename(id: string, typedName: string): Promise<void> {
    const name = this.readName(id, typedName);
    const code = await this.requests.submit(id, "rename a code", (held) => ({
      action: "rename",
      revision: living(held).revision,
      name,
    }));
    if (living(code).name !== name) throw new UserError(CHANGED_ELSEWHERE_MESSAGE);
  }

  async setEnd(id: string, endsAt: string | null): Promise<void> {
    const code = await this.requests.submit(id, "change when a code stops working", (held) => ({
      action: "setEnd",
      revision: living(held).revision,
      endsAt,
    }));
    if (living(code).endsAt === endsAt) return;
    throw new UserError(code?.ended ? ENDED_MESSAGE : CHANGED_ELSEWHERE_MESSAGE);
  }

  /** Resolves only when the old token is known to be dead. */
  async regenerate(id: string = MAIN_CODE_ID): Promise<void> {
    await this.requests
      .submit(id, "regenerate", (held) => ({ action: "regenerate", token: living(held).token }))
      .then(living);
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
