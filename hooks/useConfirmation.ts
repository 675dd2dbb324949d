import { useState } from "react";

import { useAction, type ActionOptions } from "./useAction";

interface Confirmation {
  ask: () => void;
  /** Spread these on the `Dialog` that puts the question. */
  dialog: {
    visible: boolean;
    busy: boolean;
    error: string | undefined;
    onConfirm: () => void;
    onCancel: () => void;
  };
}

/** An action that is asked about first. The question stays open, with the reason, if it fails. */
export function useConfirmation(
  perform: () => Promise<void>,
  options?: ActionOptions,
): Confirmation {
  const [visible, setVisible] = useState(false);
  const { run, busy, error, clearError } = useAction(async () => {
    await perform();
    setVisible(false);
  }, options);

  function ask(): void {
    clearError();
    setVisible(true);
  }

  return {
    ask,
    dialog: { visible, busy, error, onConfirm: run, onCancel: () => setVisible(false) },
  };
}
