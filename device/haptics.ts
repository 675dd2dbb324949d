import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import type { Haptics } from "@/types/system";

export const haptics: Haptics = {
  success() {
    // A phone that can't vibrate has still scanned the code.
    notificationAsync(NotificationFeedbackType.Success).catch(() => {});
  },
};
