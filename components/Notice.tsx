import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE, TONES, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { Icon, TONE_ICONS, type IconName } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const LIVE_ROLES = {
  info: undefined,
  success: "status",
  warning: "status",
  danger: "alert",
} as const;

interface Props {
  message: string;
  title?: string;
  /** A screen reader announces a notice of any tone but "info" when it appears. */
  tone?: Tone;
  icon?: IconName;
  actions?: readonly { label: string; onPress: () => void }[];
}

export function Notice({ message, title, tone = "info", icon, actions = [] }: Props): ReactElement {
  const palette = usePalette();
  const { ink, ground } = TONES[tone];
  const role = LIVE_ROLES[tone];
  const textColor = tone === "info" ? "text" : ink;
  useAnnouncement(role && [title, message].filter(Boolean).join(". "));

  return (
    <View style={[styles.notice, { backgroundColor: palette[ground] }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={ink} />
      <View style={styles.body}>
        <View role={role}>
          {!!title && (
            <Text variant="secondaryStrong" color={textColor}>
              {title}
            </Text>
          )}
          <Text variant="secondary" color={textColor}>
            {message}
          </Text>
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Tappable key={label} onPress={onPress}>
                <Text variant="secondaryStrong" color={ink} style={styles.action}>
                  {label}
                </Text>
              </Tappable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: SPACE.md, borderRadius: RADIUS.control },
  body: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.xl, marginBottom: -10 },
  action: { textDecorationLine: "underline" },
});
