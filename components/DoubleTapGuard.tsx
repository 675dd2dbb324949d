import { type ReactElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { useIsSettled } from "@/hooks/useIsSettled";

interface Props {
  /** What the controls do now. The wait begins again when it changes. */
  action: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** For controls that appear where another was just tapped: the rest of a double tap misses them. */
export function DoubleTapGuard({ action, style, children }: Props): ReactElement {
  const pointerEvents = useIsSettled(action) ? "auto" : "none";
  return <View style={[style, { pointerEvents }]}>{children}</View>;
}
