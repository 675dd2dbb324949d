import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";

import { SPACE, TONES, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { Icon, IconDisc, type IconName } from "./Icon";
import { Text } from "./Text";

// On a shorter screen the picture would push the buttons out of sight.
const HEIGHT_FOR_PICTURE = 600;

/** Two cards on a disc, with an icon where the front one's portrait would be. */
function Illustration({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const palette = usePalette();
  const ink = palette[TONES[tone].ink];
  const ground = palette[TONES[tone].ground];
  const card = { x: 24, y: 32, width: 132, height: 76, rx: 14 };
  return (
    <View aria-hidden>
      <Svg width={180} height={136}>
        <Circle cx={90} cy={68} r={66} fill={ground} />
        <Circle cx={168} cy={18} r={5} fill={ink} opacity={0.35} />
        <Circle cx={10} cy={112} r={3.5} fill={ink} opacity={0.35} />
        <Rect {...card} fill={ink} transform="rotate(-9 70 70)" />
        <Rect {...card} fill={palette.card} stroke={palette.border} />
        <Circle cx={59} cy={70} r={23} fill={ground} />
        <Rect x={92} y={58} width={50} height={8} rx={4} fill={ink} />
        <Rect x={92} y={74} width={34} height={8} rx={4} fill={palette.border} />
      </Svg>
      <View style={styles.portrait}>
        <Icon name={icon} size={26} color={TONES[tone].ink} />
      </View>
    </View>
  );
}

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list, lacks a permission or has failed. */
export function EmptyState({ icon, tone = "info", title, message, children }: Props): ReactElement {
  const isShort = useWindowDimensions().height < HEIGHT_FOR_PICTURE;
  useAnnouncement(title);
  return (
    <View style={styles.state}>
      {isShort ? (
        <IconDisc name={icon} tone={tone} size={64} />
      ) : (
        <Illustration icon={icon} tone={tone} />
      )}
      <Text role="heading" variant="heading" centered style={styles.title}>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" centered style={styles.message}>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  portrait: {
    position: "absolute",
    left: 36,
    top: 47,
    width: 46,
    height: 46,
    alignItems: "center",
    justifyContent: "center",
  },
  title: { alignSelf: "stretch", marginTop: SPACE.sm },
  message: { alignSelf: "stretch" },
  actions: { alignSelf: "stretch", gap: SPACE.sm, marginTop: SPACE.md },
});
