import { useState } from "react";

import { isFinal } from "@/services/errors";
import { messageOf } from "@/utils/errors";
import { logError } from "@/utils/logError";

import { useDevice } from "./useServices";

export interface Action<Args extends unknown[]> {
  /** Does nothing while an earlier run is under way, and never rejects. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  /** Why the last run failed, in words for the user. */
  error: string | undefined;
  /** What it threw, for a screen that branches on the kind. */
  failure: unknown;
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
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const { log } = useDevice();

  async function run(...args: Args): Promise<void> {
    if (busy) return;
    setBusy(true);
    setFailure(undefined);
    try {
      await perform(...args);
      if (leavesScreen) return;
    } catch (thrown) {
      if (!isFinal(thrown)) logError(log, "action", thrown);
      setFailure(thrown ?? null);
    }
    setBusy(false);
  }

  const error = failure === undefined ? undefined : messageOf(failure);
  return { run, busy, error, failure, clearError: () => setFailure(undefined) };
}
