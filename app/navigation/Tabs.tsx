import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, Text, type IconName } from "@/components";
import { SPACE } from "@/constants/theme";

import { BookScreen } from "../book";
import { MyCardScreen } from "../card";
import { ScannerScreen } from "../scan";
import type { TabRoutes } from "./routes";
import { gateScreen, useTabGate } from "./ScreenGate";

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 60;

function tabOptions(
  label: string,
  icon: IconName,
  chosenIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? chosenIcon : icon} size={24} color={focused ? "primary" : "muted"} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant="captionStrong"
        color={focused ? "primary" : "muted"}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    ),
  };
}

export function Tabs(): ReactElement {
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;
  const tabPress = useTabGate();
  return (
    <Tab.Navigator
      screenLayout={gateScreen}
      screenListeners={{ tabPress }}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height, paddingTop: SPACE.xs },
      }}
    >
      <Tab.Screen
        name="Book"
        component={BookScreen}
        options={tabOptions("Book", "people-outline", "people")}
      />
      <Tab.Screen
        name="Scan"
        component={ScannerScreen}
        options={tabOptions("Scan", "scan-outline", "scan")}
      />
      <Tab.Screen
        name="MyCard"
        component={MyCardScreen}
        options={tabOptions("My card", "qr-code-outline", "qr-code")}
      />
    </Tab.Navigator>
  );
}
