import { useWindowDimensions } from "react-native";

const ROOMY_WIDTH = 360;

/** Whether lines are short, on a small phone or with large text. */
export function useIsNarrow(roomyWidth: number = ROOMY_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < roomyWidth;
}
