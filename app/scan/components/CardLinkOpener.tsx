import { StackActions, useNavigation, type NavigationState } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import { showToast } from "@/components";
import { useServices } from "@/hooks/useServices";
import { NOT_A_CARD_MESSAGE } from "@/utils/card/link";

function tokensOnStack(stack: NavigationState | undefined): string[] {
  return (stack?.routes ?? []).flatMap(({ name, params = {} }) =>
    name === "ScanResult" && "token" in params ? String(params.token) : [],
  );
}

/**
 * Gives each opened card link one Scan result, where nothing is saved or sent without a tap, and
 * forgets the link once the user has left that screen.
 */
export function CardLinkOpener(): null {
  const navigation = useNavigation();
  const { openedLinks } = useServices();
  const { tokens, hasBrokenLink } = useStore(openedLinks.store);

  useEffect(() => {
    let shown = tokensOnStack(navigation.getState());
    return navigation.addListener("state", () => {
      const before = shown;
      shown = tokensOnStack(navigation.getState());
      for (const token of before) if (!shown.includes(token)) void openedLinks.forget(token);
    });
  }, [navigation, openedLinks]);

  useEffect(() => {
    for (const token of tokens) {
      if (tokensOnStack(navigation.getState()).includes(token)) continue;
      navigation.dispatch(StackActions.push("ScanResult", { token }));
    }
  }, [navigation, tokens]);

  useEffect(() => {
    if (!hasBrokenLink) return;
    openedLinks.forgetBrokenLink();
    showToast(NOT_A_CARD_MESSAGE, "danger");
  }, [hasBrokenLink, openedLinks]);

  return null;
}
