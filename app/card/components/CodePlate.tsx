import { create } from "qrcode";
import { useMemo, type ReactElement } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { FIXED_COLORS, RADIUS } from "@/constants/theme";

// The standard asks for four. The rest allows for a blurred edge.
const QUIET_ZONE_MODULES = 4.25;

interface Props {
  content: string;
  width: number;
  /** "L" gives larger modules, which a long text needs more than it needs error correction. */
  errorCorrection?: "L" | "M";
}

/** A code, black on white in both themes, with the margin that cameras need. */
export function CodePlate({ content, width, errorCorrection = "M" }: Props): ReactElement {
  const modules = useMemo(
    () => create(content, { errorCorrectionLevel: errorCorrection }).modules.size,
    [content, errorCorrection],
  );
  // Whole pixels keep grey seams from showing between the modules.
  const toPixel = (size: number): number => Math.floor(size * PixelRatio.get()) / PixelRatio.get();
  const size = modules * toPixel(width / (modules + 2 * QUIET_ZONE_MODULES));
  return (
    <View style={[styles.plate, { width, height: width, padding: toPixel((width - size) / 2) }]}>
      <QRCode
        value={content}
        ecl={errorCorrection}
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
