import type { FlowScreens } from "../navigation/routes";
import { CardSettingsScreen } from "./card-settings";
import { FullScreenCodeScreen } from "./full-screen-code";

export { ValueDialog } from "./components/ValueDialog";
export { MyCardScreen } from "./my-card";

export const cardScreens: FlowScreens = {
  CardSettings: CardSettingsScreen,
  FullScreenCode: FullScreenCodeScreen,
};
