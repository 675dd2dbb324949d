import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { PALETTES } from "@/constants/theme";
import type { ThemeChoice } from "@/services/appearance";

import { SchemeContext } from "./SchemeContext";

interface Props {
  choice: ThemeChoice;
  children: ReactNode;
}

/** Applies the System / Light / Dark choice to the app, the status bar and the window behind. */
export function SchemeProvider({ choice, children }: Props): ReactElement {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = choice === "system" ? systemScheme : choice;

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].sheet);
  }, [scheme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </SchemeContext>
  );
}
