import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { useDevice } from "@/hooks/useServices";

const DOUBLE_TAP_MS = 400;

interface Props {
  /** What the controls do now. The wait begins again when it changes. */
  action: string;
  children: ReactNode;
}

/** For controls that appear where another was just tapped: the rest of a double tap misses them. */
export function DoubleTapGuard({ action, children }: Props): ReactElement {
  const { clock } = useDevice();
  const [settled, setSettled] = useState<string>();
  useEffect(() => clock.after(DOUBLE_TAP_MS, () => setSettled(action)), [clock, action]);
  return <View style={{ pointerEvents: settled === action ? "auto" : "none" }}>{children}</View>;
}
