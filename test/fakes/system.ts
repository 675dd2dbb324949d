import type { TextFile } from "@/types/sharing";
import type { Logger } from "@/types/system";

export function createFakeStore() {
  const values = new Map<string, string>();
  return {
    values,
    get: async (key: string) => values.get(key) ?? null,
    set: async (key: string, value: string) => void values.set(key, value),
    remove: async (key: string) => void values.delete(key),
    keys: async () => [...values.keys()],
  };
}

export function createFakeSignal<T>(value: T) {
  const listeners = new Set<(value: T) => void>();
  return {
    current: () => value,
    subscribe(listener: (value: T) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    forgetListeners: () => listeners.clear(),
    set(next: T) {
      if (next === value) return;
      value = next;
      for (const listener of listeners) listener(next);
    },
  };
}

/** Time that moves, and timers that fire, only when `advance` is called. */
export function createFakeClock(startMs: number) {
  let elapsed = 0;
  const timers = new Set<{ due: number; task: () => void }>();
  return {
    now: () => startMs + elapsed,
    elapsed: () => elapsed,
    after(delayMs: number, task: () => void) {
      const timer = { due: elapsed + delayMs, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advance(ms: number) {
      elapsed += ms;
      for (const timer of [...timers]) {
        if (timer.due <= elapsed && timers.delete(timer)) timer.task();
      }
    },
    /** Lets time pass without firing a timer, as in the background. */
    skip(ms: number) {
      elapsed += ms;
    },
    /** Sets the wall clock, as a user might. Timers don't notice. */
    set(nowMs: number) {
      startMs = nowMs - elapsed;
    },
  };
}

export function createFakeLogger() {
  const entries: Parameters<Logger>[0][] = [];
  const log: Logger = (entry) => void entries.push(entry);
  return Object.assign(log, { entries });
}

export function createFakeShareSheet() {
  const files: TextFile[] = [];
  return {
    files,
    shareText: async () => undefined,
    sharePicture: async () => undefined,
    shareFile: async (file: TextFile) => void files.push(file),
    clearFiles: async () => void files.splice(0),
  };
}
