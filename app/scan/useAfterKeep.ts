import { StackActions, useNavigation } from "@react-navigation/native";

import { showToast } from "@/components";

import { useOccasion } from "./useOccasion";

interface AfterKeep {
  scansNext: boolean;
  /** Confirms the save and leaves. A scan that still waits has no `personId`. */
  leave: (message: string, personId?: string) => void;
}

/** Where Scan result leads: back to the camera at an occasion, and otherwise to what was saved. */
export function useAfterKeep(): AfterKeep {
  const navigation = useNavigation();
  const scansNext = useOccasion() !== undefined;

  function leave(message: string, personId?: string): void {
    navigation.dispatch(
      personId && !scansNext
        ? StackActions.replace("PersonDetail", { personId })
        : StackActions.popTo("Tabs", { screen: scansNext ? "Scan" : "Book" }),
    );
    showToast(message);
  }

  return { scansNext, leave };
}
