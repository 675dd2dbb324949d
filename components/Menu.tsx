import { useRef, type ReactElement } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Badge } from "./Badge";
import { Icon, IconDisc, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Row } from "./Row";
import { Text } from "./Text";

const ROWS_ABOVE_CHECKED = 3;

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  badge?: string;
  /** Set it on every item of a menu that picks one value. */
  checked?: boolean;
  destructive?: boolean;
  onPress: () => void;
}

interface Props {
  visible: boolean;
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

/** A sheet of choices. Keep it mounted, since an item acts after the sheet has closed. */
export function Menu({ visible, title, items, onClose }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const list = useRef<ScrollView>(null);
  const waiting = useRef<MenuItem>(undefined);

  function choose(item: MenuItem): void {
    onClose();
    // iOS drops a share sheet or a dialog that is opened while another is still closing.
    if (Platform.OS === "ios" && item.checked === undefined) waiting.current = item;
    else item.onPress();
  }

  function showChecked(_width: number, contentHeight: number): void {
    const rowsAbove = items.findIndex(({ checked }) => checked) - ROWS_ABOVE_CHECKED;
    if (rowsAbove <= 0) return;
    list.current?.scrollTo({ y: (contentHeight / items.length) * rowsAbove, animated: false });
  }

  function runWaiting(): void {
    waiting.current?.onPress();
    waiting.current = undefined;
  }

  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      onPressOutside={onClose}
      onDismiss={runWaiting}
    >
      <View style={[styles.sheet, { backgroundColor: palette.card }]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
        </View>
        <ScrollView
          ref={list}
          onContentSizeChange={showChecked}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.md }}
        >
          {items.map((item) => (
            <Row
              key={item.label}
              role={item.checked === undefined ? "button" : "radio"}
              aria-checked={item.checked}
              leading={
                item.icon && (
                  <IconDisc name={item.icon} tone={item.destructive ? "danger" : "info"} />
                )
              }
              titleColor={item.destructive ? "danger" : undefined}
              title={item.label}
              subtitle={item.description}
              accessory={accessoryOf(item)}
              onPress={() => choose(item)}
            />
          ))}
        </ScrollView>
      </View>
    </Overlay>
  );
}

function accessoryOf({ checked, badge }: MenuItem): ReactElement | undefined {
  if (checked) return <Icon name="checkmark" size={22} color="primary" />;
  return badge ? <Badge label={badge} /> : undefined;
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 440,
    maxHeight: "85%",
    marginTop: "auto",
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACE.md,
    paddingStart: SPACE.lg,
    paddingEnd: SPACE.xs,
  },
  title: { flex: 1 },
});
