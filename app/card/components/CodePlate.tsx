import type { ReactElement } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { FIXED_COLORS, RADIUS } from "@/constants/theme";
import { cardLink } from "@/utils/card/link";

// Every card link has the same length, so every code has the same number of modules.
const CODE_MODULES = 29;
// The standard asks for four. The rest allows for a blurred edge.
const QUIET_ZONE_MODULES = 4.25;

/** The code, black on white in both themes, with the margin that cameras need. */
export function CodePlate({ token, width }: { token: string; width: number }): ReactElement {
  // Whole pixels keep grey seams from showing between the modules.
  const toPixel = (size: number): number => Math.floor(size * PixelRatio.get()) / PixelRatio.get();
  const size = CODE_MODULES * toPixel(width / (CODE_MODULES + 2 * QUIET_ZONE_MODULES));
  return (
    <View style={[styles.plate, { width, height: width, padding: toPixel((width - size) / 2) }]}>
      <QRCode
        value={cardLink(token)}
        ecl="M"
        size={size}
        color={FIXED_COLORS.black}
        backgroundColor={FIXED_COLORS.white}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { borderRadius: RADIUS.card, backgroundColor: FIXED_COLORS.white },
});
