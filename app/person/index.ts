import type { FlowScreens } from "../navigation/routes";
import { CombineWithScreen } from "./combine-with";
import { PersonDetailScreen } from "./person-detail";
import { PersonEditScreen } from "./person-edit";

export const personScreens = {
  PersonDetail: PersonDetailScreen,
  PersonEdit: PersonEditScreen,
  CombineWith: CombineWithScreen,
} satisfies FlowScreens;
