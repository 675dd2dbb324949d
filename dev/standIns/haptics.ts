import type { Haptics } from "@/types/system";

import { controls } from "./controls";

controls.haptics = 0;

export const haptics: Haptics = {
  success() {
    controls.haptics += 1;
  },
};
