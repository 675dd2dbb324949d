import { useDevice } from "@/hooks/useServices";
import { isFinal } from "@/services/errors";
import { messageOf } from "@/utils/errors";
import { logError } from "@/utils/logError";

import { showToast } from "./Toast";

/** An action with no place of its own to show a failure, so a toast tells of it. */
export function useToastedAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<void> {
  const { log } = useDevice();
  return async (...args) => {
    try {
      await perform(...args);
    } catch (error) {
      if (!isFinal(error)) logError(log, "action", error);
      showToast(messageOf(error), "danger");
    }
  };
}
