import type { Display } from "@/types/system";

import { controls } from "./controls";

function setHolds(count: number): void {
  controls.brightnessHolds = count;
  document.body.classList.toggle("bright", count > 0);
}

setHolds(0);

/** The phone's outline glows while the screen is held bright. */
export const display: Display = {
  holdBright() {
    setHolds(controls.brightnessHolds + 1);
    return () => setHolds(controls.brightnessHolds - 1);
  },
};
