import { useAction } from "@/hooks/useAction";
import { messageOf } from "@/utils/errors";

import { showToast } from "./Toast";

/** An action with no place of its own to show a failure, so a toast tells of it. */
export function useToastedAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  return useAction((...args: Args) =>
    perform(...args).catch((error: unknown) => showToast(messageOf(error), "danger")),
  ).run;
}
