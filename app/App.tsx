import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { ErrorBoundary, ToastHost } from "@/components";
import { FONTS } from "@/constants/theme";
import { SchemeProvider } from "@/context/SchemeProvider";
import { AccountContext, ServicesProvider } from "@/context/ServicesContext";
import { useServices } from "@/hooks/useServices";
import type { Device } from "@/types/device";

import { Navigator } from "./navigation/Navigator";
import { SignInScreen, UnopenedBookScreen } from "./sign-in";

const FONT_FILES = {
  [FONTS.regular]: require("../assets/fonts/Inter-Regular.ttf"),
  [FONTS.semiBold]: require("../assets/fonts/Inter-SemiBold.ttf"),
  [FONTS.extraBold]: require("../assets/fonts/Inter-ExtraBold.ttf"),
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Whatever the session calls for. The splash screen stays up until that is known. */
function SessionScreens(): ReactElement | null {
  const { session, appearance } = useServices();
  const state = useStore(session.store);
  const { choice } = useStore(appearance.store);
  // If a font fails to load, the system's own takes its place.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = (fontsLoaded || fontError !== null) && state.status !== "starting";

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <SchemeProvider choice={choice}>
      <ErrorBoundary>
        {state.status === "signedOut" && <SignInScreen endedFor={state.endedFor} />}
        {state.status === "broken" && <UnopenedBookScreen reason={state.message} />}
        {state.status === "signedIn" && (
          <AccountContext key={state.account.user.id} value={state.account}>
            <Navigator />
          </AccountContext>
        )}
        <ToastHost />
      </ErrorBoundary>
    </SchemeProvider>
  );
}

export function App({ device }: { device: Device }): ReactElement {
  return (
    <ServicesProvider device={device}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <SessionScreens />
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesProvider>
  );
}
