import { createStore } from "zustand/vanilla";

import type { KeyValueStore } from "@/types/storage";

import { StorageFailure } from "./errors";

const KEY = "appearance";

export type ThemeChoice = "system" | "light" | "dark";

/** The System / Light / Dark choice. It belongs to the phone, not to an account. */
export class Appearance {
  readonly store = createStore<{ choice: ThemeChoice }>(() => ({ choice: "system" }));

  constructor(private readonly storage: KeyValueStore) {}

  async load(): Promise<void> {
    const choice = await this.storage.get(KEY);
    if (choice === "light" || choice === "dark") this.store.setState({ choice });
  }

  async choose(choice: ThemeChoice): Promise<void> {
    await this.storage.set(KEY, choice).catch(StorageFailure.raise);
    this.store.setState({ choice });
  }
}
