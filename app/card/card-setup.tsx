import type { ReactElement } from "react";

import type { ScreenProps } from "../navigation/routes";
import { SetupForm } from "./components/SetupForm";
import { useFrequentSync } from "./useShowingCode";

export function CardSetupScreen({ navigation }: ScreenProps<"CardSetup">): ReactElement {
  useFrequentSync();
  return <SetupForm title="Set up your card" onDone={navigation.goBack} />;
}
