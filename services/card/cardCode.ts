import type { StoreApi } from "zustand/vanilla";

import type { LiveToken } from "@/protocol/card";
import { UserError } from "@/utils/errors";

import type { Api } from "../api/api";
import { Unreachable } from "../errors";
import type { BookFile } from "../storage/bookFile";
import { StoredValue } from "../storage/storedValue";

interface CardCodeState {
  /** Null until this phone has fetched the whole card. */
  live: LiveToken | null;
  /** A regenerate got no answer, so `live` may be dead and must not be shown. */
  inDoubt: boolean;
}

/** The token behind the user's own code. Only the server makes one. */
export class CardCode {
  readonly store: StoreApi<CardCodeState>;
  private regenerating: Promise<void> | undefined;
  private regenerateAttempts = 0;

  private constructor(
    private readonly saved: StoredValue<CardCodeState>,
    private readonly api: Api,
    private readonly outbox: { cursor: number },
  ) {
    this.store = saved.store;
  }

  static async open(file: BookFile, api: Api, outbox: { cursor: number }): Promise<CardCode> {
    const saved = await StoredValue.load<CardCodeState>(file, "code", {
      live: null,
      inDoubt: false,
    });
    return new CardCode(saved, api, outbox);
  }

  /**
   * Call this before asking the server, and hand its answer to the result. An answer can't bring
   * an older token back, and settles a doubt only if it was asked for after the doubt arose.
   */
  expectToken(): (answer: LiveToken) => Promise<void> {
    const askedAfter = this.regenerating ? undefined : this.regenerateAttempts;
    return (answer) => this.accept(answer, askedAfter === this.regenerateAttempts);
  }

  isOwnToken(token: string): boolean {
    return token === this.saved.value.live?.token;
  }

  /** Resolves only when the old code is known to be dead. */
  regenerate(): Promise<void> {
    this.regenerateAttempts += 1;
    this.regenerating ??= this.replaceToken().finally(() => (this.regenerating = undefined));
    return this.regenerating;
  }

  private async replaceToken(): Promise<void> {
    // Asking first keeps a good code on screen when there is simply no connection.
    const before = await this.askServer(
      "You need a connection to regenerate. Your current code still works.",
    );
    await this.saved.update({ inDoubt: true });
    const after = await this.api.cards
      .regenerate()
      .catch(() =>
        this.askServer("The connection dropped. Your code is hidden until Evermet can check it."),
      );
    await this.accept(after, true);
    if (after.token === before.token) {
      throw new UserError("Your code didn't change, so old codes still work. Try again.");
    }
  }

  private async askServer(ifUnreachable: string): Promise<LiveToken> {
    try {
      return (await this.api.sync.pull(this.outbox.cursor)).cardToken;
    } catch (error) {
      throw error instanceof Unreachable ? new UserError(ifUnreachable) : error;
    }
  }

  private accept(answer: LiveToken, settlesDoubt: boolean): Promise<void> {
    return this.saved.update(({ live, inDoubt }) => ({
      live: live && live.createdAt > answer.createdAt ? live : answer,
      inDoubt: inDoubt && !settlesDoubt,
    }));
  }
}
