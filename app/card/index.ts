import type { FlowScreens } from "../navigation/routes";
import { CardSettingsScreen } from "./card-settings";
import { CardSetupScreen } from "./card-setup";
import { FullScreenCodeScreen } from "./full-screen-code";
import { PlainCodeScreen } from "./plain-code";

export { MyCardScreen } from "./my-card";

export const cardScreens: FlowScreens = {
  CardSettings: CardSettingsScreen,
  CardSetup: CardSetupScreen,
  FullScreenCode: FullScreenCodeScreen,
  PlainCode: PlainCodeScreen,
};
