import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE, TOUCH_SIZE, TYPE_SCALE } from "@/constants/theme";

import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Input } from "./Input";

interface Props {
  /** What a screen reader calls it. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: Props): ReactElement {
  const filled = input.value !== "";
  return (
    <View style={styles.field}>
      <Input
        role="searchbox"
        aria-label={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[styles.input, filled && styles.filled]}
        {...input}
      />
      <View style={styles.lens}>
        <Icon name="search" size={19} color="muted" />
      </View>
      {filled && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="muted"
          size={20}
          onPress={() => input.onChangeText("")}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  input: { paddingLeft: 38, fontSize: TYPE_SCALE.secondary.fontSize },
  filled: { paddingRight: TOUCH_SIZE },
  lens: { position: "absolute", left: SPACE.md, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});
