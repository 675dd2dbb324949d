import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useStore } from "zustand";

import type { CodeWithCard } from "@/hooks/useCodes";
import { useAccount } from "@/hooks/useServices";
import type { ShareField } from "@/protocol/card";

export const IN_DOUBT_TITLE = "Checking which code is live";

export type CodeView =
  | { status: "live" | "waitingForName" | "inDoubt" | "ended" }
  | { status: "stillShared"; fields: ShareField[]; showAnyway: () => void };

/** Whether a code may be shown: only while it does what the user believes that it does. */
export function useCodeView(code: CodeWithCard): CodeView {
  const { onServer, stillShared } = useStore(useAccount().card.store).forCode(code.id);
  const [waived, setWaived] = useState<ShareField[]>([]);
  useFocusEffect(useCallback(() => () => setWaived([]), [setWaived]));

  if (code.inDoubt) return { status: "inDoubt" };
  if (code.hasEnded) return { status: "ended" };
  if (!onServer.values.displayName) return { status: "waitingForName" };
  if (stillShared.some((field) => !waived.includes(field))) {
    return { status: "stillShared", fields: stillShared, showAnyway: () => setWaived(stillShared) };
  }
  return { status: "live" };
}
