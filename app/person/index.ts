import type { FlowScreens } from "../navigation/routes";
import { PersonDetailScreen } from "./person-detail";
import { PersonEditScreen } from "./person-edit";

export const personScreens = {
  PersonDetail: PersonDetailScreen,
  PersonEdit: PersonEditScreen,
} satisfies FlowScreens;
