import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { DoubleTapShield, ErrorBoundary, ToastHost } from "@/components";
import { FONTS } from "@/constants/theme";
import { SchemeProvider } from "@/context/SchemeProvider";
import { AccountContext, ServicesProvider } from "@/context/ServicesContext";
import { useAccount, useDevice, useServices } from "@/hooks/useServices";
import type { Services } from "@/services";
import type { SessionPhase } from "@/services/session/phase";
import type { Device } from "@/types/device";

import { Navigator } from "./navigation/Navigator";
import { SignInScreen, UnopenedBookScreen, UnsentChangesScreen } from "./sign-in";

const FONT_FILES = {
  [FONTS.regular]: require("../assets/fonts/Inter-Regular.ttf"),
  [FONTS.semiBold]: require("../assets/fonts/Inter-SemiBold.ttf"),
  [FONTS.extraBold]: require("../assets/fonts/Inter-ExtraBold.ttf"),
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

function SignedInScreens(): ReactElement {
  const { held } = useAccount();
  return useStore(held.store, () => held.count > 0) ? <UnsentChangesScreen /> : <Navigator />;
}

function SessionScreens(state: SessionPhase): ReactElement | null {
  switch (state.status) {
    case "starting":
      return null;
    case "signedOut":
      return <SignInScreen ending={state.ending} unsent={state.unsent} />;
    case "broken":
      return <UnopenedBookScreen reason={state.message} />;
    case "signedIn":
      return (
        <AccountContext key={state.account.user.id} value={state.account}>
          <SignedInScreens />
        </AccountContext>
      );
  }
}

/** The splash screen stays up until there is a screen to show and fonts to show it in. */
function Root(): ReactElement {
  const { session, appearance } = useServices();
  const { log } = useDevice();
  const state = useStore(session.store);
  const { choice } = useStore(appearance.store);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // If a font fails to load, the system's own takes its place.
  const ready = (fontsLoaded || fontError !== null) && state.status !== "starting";

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <SchemeProvider choice={choice}>
      <ErrorBoundary log={log}>{ready && <SessionScreens {...state} />}</ErrorBoundary>
      <ToastHost />
      <DoubleTapShield />
    </SchemeProvider>
  );
}

/**
 * The entry point starts the services. Android mounts the app afresh when the text size or the
 * language changes, in a runtime that lives on, and a book must have only one session.
 */
export function App({ device, services }: { device: Device; services: Services }): ReactElement {
  return (
    <ServicesProvider device={device} services={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Root />
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesProvider>
  );
}
