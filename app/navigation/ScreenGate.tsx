import {
  CommonActions,
  StackActions,
  useIsFocused,
  useNavigation,
  useRoute,
  type Route,
} from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { useStore } from "zustand";

import { showToast } from "@/components";
import { useHasSessionEnded } from "@/hooks/useHasSessionEnded";
import { useServices } from "@/hooks/useServices";

interface Props {
  route: Route<string>;
  children: ReactElement;
}

function explain(): void {
  showToast("This phone was signed out. Finish here, then sign in again.", "info");
}

/** Closes whatever covers its screen. */
function StayInFront(): null {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) return explain();
    const { type, routes = [] } = navigation.getState() ?? {};
    const screensAbove = routes.length - 1 - routes.findIndex((route) => route.key === key);
    if (type === "tab") navigation.dispatch(CommonActions.navigate(name));
    else if (screensAbove < routes.length) navigation.dispatch(StackActions.pop(screensAbove));
  }, [isFocused, key, name, navigation]);

  return null;
}

function ScreenGate({ route, children }: Props): ReactElement {
  const hasEnded = useHasSessionEnded();
  const { forms } = useStore(useServices().session.openForms.store);
  const hasForm = forms.some(({ screenKey }) => screenKey === route.key);
  // Each tab has a gate of its own.
  const isDrawn = !hasEnded || hasForm || route.name === "Tabs";
  return (
    <>
      {isDrawn && children}
      {hasEnded && forms.at(-1)?.screenKey === route.key && <StayInFront />}
    </>
  );
}

/**
 * A navigator's `screenLayout`. Once the server has ended the session, only screens with an open
 * form are drawn, however another is reached, and the newest form stays in front.
 */
export function gateScreen({ route, children }: Props): ReactElement {
  return <ScreenGate route={route}>{children}</ScreenGate>;
}

/** A listener for tab presses, which would give up a form that is on a tab without a question. */
export function useTabGate(): (press: { preventDefault(): void }) => void {
  const hasEnded = useHasSessionEnded();
  return (press) => {
    if (!hasEnded) return;
    press.preventDefault();
    explain();
  };
}
