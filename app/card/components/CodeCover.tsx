import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Text, type IconName } from "@/components";
import { RADIUS, SPACE, TONES, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Stands where the code would be, and says why it is not there. */
export function CodeCover({ icon, tone, title, message, children }: Props): ReactElement {
  const { ink, ground } = TONES[tone];
  const backgroundColor = usePalette()[ground];
  // Square like the code, unless large text needs more room.
  const [minHeight, setMinHeight] = useState(0);
  useAnnouncement(title);
  return (
    <View
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.width)}
      style={[styles.cover, { minHeight, backgroundColor }]}
    >
      <Icon name={icon} size={36} color={ink} />
      <View role="status" style={styles.words}>
        <Text variant="bodyStrong" color={ink} centered>
          {title}
        </Text>
        <Text variant="secondary" centered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    marginHorizontal: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  words: { alignSelf: "stretch", gap: SPACE.xs },
});
