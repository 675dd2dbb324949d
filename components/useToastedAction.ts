import { useState } from "react";

import { messageOf } from "@/utils/errors";

import { showToast } from "./Toast";

/**
 * An action with no place of its own to show a failure, so a toast tells of it. A call that repeats
 * one still under way is a double tap, and does nothing.
 */
export function useToastedAction<Args extends (string | number | boolean)[]>(
  perform: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  const [underWay] = useState(() => new Set<string>());

  return async (...args) => {
    const call = JSON.stringify(args);
    if (underWay.has(call)) return;
    underWay.add(call);
    try {
      await perform(...args);
    } catch (error) {
      showToast(messageOf(error), "danger");
    }
    underWay.delete(call);
  };
}
