import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStore } from "@/types/storage";

import { StorageFailure } from "../errors";
import { TaskQueue } from "./taskQueue";

type ValueStore = Pick<KeyValueStore, "get" | "set">;

/** A small object kept under one key. Its store shows a change only once that is saved. */
export class StoredValue<T extends object> {
  private readonly queue = new TaskQueue();

  private constructor(
    private readonly storage: ValueStore,
    private readonly key: string,
    readonly store: StoreApi<T>,
  ) {}

  /** With nothing saved, `schema` is given `{}`, so it must have a default for each key. */
  static async open<T extends object>(
    storage: ValueStore,
    key: string,
    schema: z.ZodType<T>,
  ): Promise<StoredValue<T>> {
    const value = schema.parse(JSON.parse((await storage.get(key)) ?? "{}"));
    return new StoredValue(
      storage,
      key,
      createStore<T>(() => value),
    );
  }

  get value(): T {
    return this.store.getState();
  }

  update(change: Partial<T> | ((current: T) => Partial<T>)): Promise<void> {
    return this.queue.run(async () => {
      const next = {
        ...this.value,
        ...(typeof change === "function" ? change(this.value) : change),
      };
      const json = JSON.stringify(next);
      if (json === JSON.stringify(this.value)) return;
      await this.storage.set(this.key, json).catch(StorageFailure.raise);
      this.store.setState(next);
    });
  }
}
