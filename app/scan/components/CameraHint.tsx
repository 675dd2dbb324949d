import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Tappable, Text } from "@/components";
import { FIXED_COLORS, RADIUS, SPACE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

interface Props {
  message: string;
  onOpenAgain?: () => void;
}

/** Says why the code in view doesn't open. */
export function CameraHint({ message, onOpenAgain }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.hint}>
      <Text role="alert" variant="secondaryStrong" color="onBrand" centered>
        {message}
      </Text>
      {onOpenAgain && (
        <Tappable onPress={onOpenAgain} style={styles.again}>
          <Text variant="secondaryStrong" color="onBrand" centered style={styles.link}>
            Open it again
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: "absolute",
    bottom: SPACE.lg,
    alignSelf: "center",
    maxWidth: "90%",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: FIXED_COLORS.viewfinder,
  },
  again: { marginVertical: -SPACE.sm },
  link: { textDecorationLine: "underline" },
});
