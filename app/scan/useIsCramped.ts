import { useIsNarrow } from "@/hooks/useIsNarrow";

const WIDTH_FOR_CAMERA_AND_WORDS = 280;

/** Whether large text would crowd the camera off Scan. */
export function useIsCramped(): boolean {
  return useIsNarrow(WIDTH_FOR_CAMERA_AND_WORDS);
}
