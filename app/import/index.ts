import type { FlowScreens } from "@/app/navigation/routes";

import { ImportScreen } from "./import";

export const importScreens: FlowScreens = { Import: ImportScreen };
