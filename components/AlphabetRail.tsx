import type { FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, useState, type ReactElement, type RefObject } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { RADIUS, SHADOWS, SPACE, TOUCH_SIZE, TYPE_SCALE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { sectionsOf } from "@/utils/text/alphabet";

import { Text } from "./Text";

/** A shorter list is quicker to scroll. */
const SHORTEST_LIST = 60;
const LETTER_HEIGHT = TYPE_SCALE.captionStrong.fontSize + 1;
/** The letters stand in the screen's gutter, and the rest of a thumb's width is over the list. */
const REACH = { left: TOUCH_SIZE - SPACE.xl };

interface Props<Item> {
  /** In the order of the alphabet. */
  items: readonly Item[];
  list: RefObject<FlashListRef<Item> | null>;
}

/** An A–Z index down the right edge of its parent. A tap or a slide jumps the list to a letter. */
export function AlphabetRail<Item extends { sortKey: string }>({
  items,
  list,
}: Props<Item>): ReactElement | null {
  const palette = usePalette();
  const sections = useMemo(() => sectionsOf(items), [items]);
  const [room, setRoom] = useState(0);
  const [place, setPlace] = useState(0);
  const [isHeld, setHeld] = useState(false);
  const top = useRef(0);
  if (items.length < SHORTEST_LIST || sections.length < 2) return null;

  // Where the letters don't all fit, only some are drawn. A slide still passes through each.
  const step = Math.ceil((sections.length * LETTER_HEIGHT) / Math.max(room, LETTER_HEIGHT));
  const drawn = sections.filter((_, index) => index % step === 0);
  const height = Math.min(room, sections.length * SPACE.xl);
  const heading = sections[place]?.heading;

  function jumpTo(wanted: number): void {
    const next = Math.max(0, Math.min(sections.length - 1, wanted));
    if (isHeld && next === place) return;
    setPlace(next);
    void list.current?.scrollToIndex({ index: sections[next]?.index ?? 0, animated: false });
  }

  function follow({ nativeEvent }: GestureResponderEvent): void {
    jumpTo(Math.floor(((nativeEvent.pageY - top.current) / height) * sections.length));
  }

  function hold(event: GestureResponderEvent): void {
    top.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    follow(event);
    setHeld(true);
  }

  return (
    <View style={styles.edge} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <View style={[styles.gutter, { backgroundColor: palette.sheet }]} />
      {isHeld && (
        <View aria-hidden style={[styles.bubble, { backgroundColor: palette.primary }]}>
          <Text variant="headline" color="onPrimary" allowFontScaling={false}>
            {heading}
          </Text>
        </View>
      )}
      <View
        accessible
        role="slider"
        aria-label="Jump to a letter"
        aria-valuemin={0}
        aria-valuemax={sections.length - 1}
        aria-valuenow={place}
        aria-valuetext={heading}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          jumpTo(place + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        hitSlop={REACH}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={hold}
        onResponderMove={follow}
        onResponderRelease={() => setHeld(false)}
        onResponderTerminate={() => setHeld(false)}
        style={[styles.rail, { height }]}
      >
        {drawn.map((section) => (
          <Text
            key={section.index}
            variant="captionStrong"
            color="primary"
            centered
            style={styles.letter}
            allowFontScaling={false}
          >
            {section.heading}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    position: "absolute",
    top: SPACE.xs,
    bottom: SPACE.xs,
    right: 0,
    minWidth: TOUCH_SIZE,
    flexDirection: "row",
    justifyContent: "flex-end",
    alignItems: "center",
    gap: SPACE.xl,
    pointerEvents: "box-none",
  },
  // Hides what scrolls sideways under the letters, such as Book's chips.
  gutter: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: 0,
    width: SPACE.lg,
    pointerEvents: "none",
  },
  rail: {
    width: SPACE.xl,
    paddingLeft: SPACE.xl - SPACE.lg,
    justifyContent: "space-around",
    overflow: "hidden",
    pointerEvents: "box-only",
    userSelect: "none",
  },
  letter: { lineHeight: LETTER_HEIGHT },
  bubble: {
    width: 2 * SPACE.xxl,
    height: 2 * SPACE.xxl,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    boxShadow: SHADOWS.floating,
  },
});
