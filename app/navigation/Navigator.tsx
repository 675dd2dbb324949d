import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useContext, useMemo, useState, type ComponentType, type ReactElement } from "react";

import { PALETTES, type ColorScheme } from "@/constants/theme";
import { SchemeContext } from "@/context/SchemeContext";
import { useHasSessionEnded } from "@/hooks/useHasSessionEnded";

import { cardScreens } from "../card";
import { importScreens } from "../import";
import { personScreens } from "../person";
import { CardLinkOpener, scanScreens } from "../scan";
import { ReminderOpener, settingsScreens } from "../settings";
import type { FlowScreens, StackRoutes } from "./routes";
import { gateScreen } from "./ScreenGate";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREENS: FlowScreens = {
  Tabs,
  ...personScreens,
  ...cardScreens,
  ...scanScreens,
  ...importScreens,
  ...settingsScreens,
};

function navigationTheme(scheme: ColorScheme): Theme {
  const { primary, sheet, card, text, border, danger } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { primary, background: sheet, card, text, border, notification: danger },
  };
}

/** The signed-in app: the three tabs, and a stack of every other screen above them. */
export function Navigator(): ReactElement {
  const scheme = useContext(SchemeContext);
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  const hasEnded = useHasSessionEnded();
  const [ready, setReady] = useState(false);

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        initialRouteName="Tabs"
        screenLayout={gateScreen}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackRoutes}
            component={screen as ComponentType}
          />
        ))}
      </Stack.Navigator>

      {ready && !hasEnded && <ReminderOpener />}
      {ready && !hasEnded && <CardLinkOpener />}
    </NavigationContainer>
  );
}
