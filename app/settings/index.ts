import type { FlowScreens } from "../navigation/routes";
import { AccountScreen } from "./account";
import { ExportScreen } from "./export";
import { RemindersScreen } from "./reminders";

export { ReminderOpener } from "./components/ReminderOpener";

export const settingsScreens: FlowScreens = {
  Reminders: RemindersScreen,
  Export: ExportScreen,
  Account: AccountScreen,
};
