import { useState } from "react";

import { useCodes, type CodeWithCard } from "@/hooks/useCodes";
import { MAIN_CODE_ID } from "@/protocol/codes";

interface SwapChoice {
  sendBack: boolean;
  codeId: string;
}

export interface SwapDraft {
  /** Exactly what the screen shows, which is all that may be sent. */
  choice: SwapChoice;
  /** The codes to pick from. None until this phone has fetched the card. */
  codes: CodeWithCard[];
  code: CodeWithCard | undefined;
  change: (choice: SwapChoice) => void;
}

/** Whether to send the user's card back, and from which of their codes. */
export function useSwapDraft(preset: SwapChoice | undefined): SwapDraft {
  const { codes: all, chosen } = useCodes();
  const [picked, change] = useState<SwapChoice>();
  const wanted = picked ?? (preset?.sendBack ? preset : undefined);

  const live = all.filter(({ hasEnded }) => !hasEnded);
  const codes = live.length > 0 ? live : all;
  const code = codes.find(({ id }) => id === (wanted?.codeId ?? chosen?.id)) ?? codes[0];
  // Another code may share more, so none is sent in place of one that was removed or has ended.
  const sendBack = !!code?.shared && code.id === wanted?.codeId && wanted.sendBack;
  const choice = { sendBack, codeId: code?.id ?? MAIN_CODE_ID };
  return { choice, codes, code, change };
}
