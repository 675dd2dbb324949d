import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { FIXED_COLORS } from "@/constants/theme";

const { brand, white } = FIXED_COLORS;

// The quarter of each ring that passes over the other.
const CROSSINGS = "M-17 -26a26 26 0 0 1 26 26M17 26a26 26 0 0 1 -26 -26";

/** Evermet's two linked rings, as on the app's icon. */
export function Mark({ size = 64 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-68 -68 136 136">
        <Rect x={-68} y={-68} width={136} height={136} rx={34} fill={brand} />
        <G fill="none" stroke={white} strokeWidth={10}>
          <Circle cx={-17} r={26} />
          <Circle cx={17} r={26} />
          <Path d={CROSSINGS} stroke={brand} strokeWidth={16} />
          <Path d={CROSSINGS} strokeLinecap="round" />
        </G>
      </Svg>
    </View>
  );
}
