import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useAccount } from "./useServices";

/** Asks for a sync whenever the screen comes into view, so that the user acts on fresh data. */
export function useSyncOnFocus(): void {
  const { sync } = useAccount();
  useFocusEffect(useCallback(() => sync.soon(), [sync]));
}
