import { useIsNarrow } from "@/hooks/useIsNarrow";

const UNCRAMPED_WIDTH = 280;

/** Whether large text would crowd out what a screen is for, such as the camera or a code. */
export function useIsCramped(): boolean {
  return useIsNarrow(UNCRAMPED_WIDTH);
}
