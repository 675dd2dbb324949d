import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useDevice } from "@/hooks/useServices";

/** Opens the person whose reminder was tapped. Mount it once the navigator is ready. */
export function ReminderOpener(): null {
  const { notifier } = useDevice();
  const navigation = useNavigation();
  useEffect(
    () => notifier.onOpened((personId) => navigation.navigate("PersonDetail", { personId })),
    [navigation, notifier],
  );
  return null;
}
