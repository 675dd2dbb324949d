import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import { showToast } from "@/components";
import { useServices } from "@/hooks/useServices";
import { NOT_A_CARD_MESSAGE, tokenInCode } from "@/utils/card/link";

/** Leads a card link to Scan result, where nothing is saved or sent without a tap. */
export function CardLinkOpener(): null {
  const navigation = useNavigation();
  const { openedLink } = useServices();
  const url = useStore(openedLink, (state) => state.url);

  useEffect(() => {
    if (!url) return;
    openedLink.setState({ url: null });
    const token = tokenInCode(url);
    if (token) navigation.dispatch(StackActions.push("ScanResult", { token }));
    else showToast(NOT_A_CARD_MESSAGE, "danger");
  }, [navigation, openedLink, url]);

  return null;
}
