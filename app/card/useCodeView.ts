import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/useServices";
import type { ShareField } from "@/protocol/card";

export type CodeView =
  | { status: "live"; token: string }
  | { status: "covered"; stillShared: ShareField[]; showAnyway: () => void }
  | { status: "waitingForName" | "inDoubt" };

/** Whether the code may be shown: only while it does what the user believes that it does. */
export function useCodeView(): CodeView {
  const { card, code } = useAccount();
  const { onServer, stillShared } = useStore(card.store);
  const { live, inDoubt } = useStore(code.store);
  const [waived, setWaived] = useState<ShareField[]>([]);
  useFocusEffect(useCallback(() => () => setWaived([]), []));

  if (!live || !onServer.values.displayName) return { status: "waitingForName" };
  if (inDoubt) return { status: "inDoubt" };
  if (stillShared.some((field) => !waived.includes(field))) {
    return { status: "covered", stillShared, showAnyway: () => setWaived(stillShared) };
  }
  return { status: "live", token: live.token };
}
