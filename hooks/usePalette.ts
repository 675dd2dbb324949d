import { useContext } from "react";

import { PALETTES, type Palette } from "@/constants/theme";
import { SchemeContext } from "@/context/SchemeContext";

export function usePalette(): Palette {
  return PALETTES[useContext(SchemeContext)];
}
