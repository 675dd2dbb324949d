import type { ReactElement } from "react";

import type { ScreenProps } from "../navigation/routes";
import { SetupForm } from "./components/SetupForm";

export function CardSetupScreen({ navigation }: ScreenProps<"CardSetup">): ReactElement {
  return <SetupForm title="Set up your card" onDone={navigation.goBack} />;
}
