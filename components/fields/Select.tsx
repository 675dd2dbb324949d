import { useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "../Icon";
import { Menu } from "../Menu";
import { Tappable } from "../Tappable";
import { Text } from "../Text";
import { INPUT_BOX } from "./Input";

interface Props<Value> {
  /** What a screen reader calls it. */
  label: string;
  /** Above its menu, if not the label. */
  title?: string;
  /** Shown while the value is empty. */
  placeholder?: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A box that opens a menu of values. It shows the chosen one's icon, or else its label. */
export function Select<Value>({
  label,
  title = label,
  placeholder,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const empty = value === "";
  const colors = { backgroundColor: palette.card, borderColor: palette.border };
  const items = options.map((option) => ({
    ...option,
    checked: option === chosen,
    onPress: () => onChange(option.value),
  }));

  function show(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <>
      <Tappable
        aria-label={chosen ? `${label}: ${chosen.label}` : label}
        aria-expanded={open}
        onPress={show}
        style={[styles.box, colors, style]}
      >
        {chosen?.icon ? (
          <Icon name={chosen.icon} color="primary" />
        ) : (
          <Text color={empty ? "muted" : "text"} numberOfLines={1} style={styles.value}>
            {empty ? placeholder : chosen?.label}
          </Text>
        )}
        <Icon name="chevron-down" size={16} color="muted" />
      </Tappable>
      <Menu visible={open} title={title} items={items} onClose={() => setOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    ...INPUT_BOX,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingEnd: SPACE.sm,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
