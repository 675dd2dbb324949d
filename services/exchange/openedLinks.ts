import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { cardTokenSchema } from "@/protocol/card";
import type { Device } from "@/types/device";
import { isCardLink, tokenInCode } from "@/utils/card/link";
import { logError } from "@/utils/logError";

import { TaskQueue } from "../storage/taskQueue";

const STORAGE_KEY = "openedLinks";
const MOST_LINKS = 10;

const savedSchema = z.array(cardTokenSchema);

interface OpenedLinksState {
  /** Oldest first. */
  tokens: string[];
  /** A link of ours came without a whole token, and the user has not been told yet. */
  hasBrokenLink: boolean;
}

/**
 * The card links that opened the app. Each is saved until the user has dealt with its card, so that
 * it outlasts a sign-up, a restart and an ended session.
 */
export class OpenedLinks {
  readonly store = createStore<OpenedLinksState>(() => ({ tokens: [], hasBrokenLink: false }));
  private readonly storageQueue = new TaskQueue();

  constructor(private readonly device: Pick<Device, "links" | "log" | "serverUrl" | "storage">) {}

  async start(): Promise<void> {
    const { links, storage } = this.device;
    links.subscribe((url) => void this.hold(url));
    await this.withStorage(async () => {
      const saved = savedSchema.parse(JSON.parse((await storage.get(STORAGE_KEY)) ?? "[]"));
      this.show((tokens) => [...saved, ...tokens]);
    });
    await this.hold((await links.initial()) ?? "");
  }

  forget(token: string): Promise<void> {
    this.show((tokens) => tokens.filter((held) => held !== token));
    return this.save();
  }

  forgetBrokenLink(): void {
    this.store.setState({ hasBrokenLink: false });
  }

  private async hold(url: string): Promise<void> {
    const { serverUrl } = this.device;
    if (!isCardLink(url, serverUrl)) return;
    const token = tokenInCode(url, serverUrl);
    if (!token) return this.store.setState({ hasBrokenLink: true });
    this.show((tokens) => [...tokens, token]);
    await this.save();
  }

  private show(change: (tokens: string[]) => string[]): void {
    this.store.setState(({ tokens }) => ({
      tokens: [...new Set(change(tokens))].slice(-MOST_LINKS),
    }));
  }

  private save(): Promise<void> {
    const { storage } = this.device;
    return this.withStorage(() => {
      const { tokens } = this.store.getState();
      return tokens.length > 0
        ? storage.set(STORAGE_KEY, JSON.stringify(tokens))
        : storage.remove(STORAGE_KEY);
    });
  }

  /** A link that can't be saved still opens, so a failure is only logged. */
  private withStorage(task: () => Promise<void>): Promise<void> {
    return this.storageQueue
      .run(task)
      .catch((error: unknown) => logError(this.device.log, "keep an opened link", error));
  }
}
