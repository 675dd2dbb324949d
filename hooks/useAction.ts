import { useRef, useState } from "react";

import { messageOf } from "@/utils/errors";

export interface Action<Args extends unknown[]> {
  /** Does nothing while an earlier run is under way, and never rejects. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  /** Why the last run failed, in words for the user. */
  error: string | undefined;
  clearError: () => void;
}

export interface ActionOptions {
  /** Stays busy after it succeeds. A screen that is sliding away can still be tapped. */
  leavesScreen?: boolean;
}

export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => unknown,
  { leavesScreen = false }: ActionOptions = {},
): Action<Args> {
  // State alone would let two taps in one frame through.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(undefined);
    try {
      await perform(...args);
      if (leavesScreen) return;
    } catch (failure) {
      setError(messageOf(failure));
    }
    running.current = false;
    setBusy(false);
  }

  return { run, busy, error, clearError: () => setError(undefined) };
}
