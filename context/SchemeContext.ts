import { createContext } from "react";

import type { ColorScheme } from "@/constants/theme";

/** The scheme that everything inside is drawn in. */
export const SchemeContext = createContext<ColorScheme>("light");
