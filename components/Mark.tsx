import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Rect } from "react-native-svg";

import { FIXED_COLORS } from "@/constants/theme";

/** Evermet's two linked rings. */
export function Mark({ size = 64 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={16} fill={FIXED_COLORS.brand} />
        <G fill="none" stroke={FIXED_COLORS.white} strokeWidth={4}>
          <Circle cx={25} cy={32} r={12} />
          <Circle cx={39} cy={32} r={12} />
        </G>
      </Svg>
    </View>
  );
}
