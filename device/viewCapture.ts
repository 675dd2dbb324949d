import { captureRef } from "react-native-view-shot";

import type { ViewCapture } from "@/types/system";

export const viewCapture: ViewCapture = {
  toPng: (view) => captureRef(view, { format: "png", result: "base64" }),
};
