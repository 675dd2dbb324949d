import type { ReactElement, ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { ErrorNotice } from "./ErrorNotice";
import { IconDisc, type IconName } from "./Icon";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  /** Adds the warning sign, and makes the confirming button red. */
  destructive?: boolean;
  confirmLabel: string;
  confirmDisabled?: boolean;
  onConfirm: () => void;
  cancelLabel?: string;
  onCancel: () => void;
  busy?: boolean;
  error?: string;
  /** Shown under the message, such as a field. */
  children?: ReactNode;
}

/** Asks one question. A tap outside does not close it, so nothing typed in it is lost that way. */
export function Dialog({
  visible,
  title,
  message,
  destructive,
  icon = destructive ? "warning" : undefined,
  confirmLabel,
  confirmDisabled,
  onConfirm,
  cancelLabel = "Cancel",
  onCancel,
  busy,
  error,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + SPACE.sm, marginBottom: insets.bottom + SPACE.sm };

  const colors = { backgroundColor: palette.card, borderColor: palette.border };

  function cancel(): void {
    if (!busy) onCancel();
  }

  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={cancel}
      staysOpenOnBlur={!destructive}
      onPressOutside={Keyboard.dismiss}
    >
      <View style={[styles.dialog, margins, colors]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.header}>
            {icon && <IconDisc name={icon} tone={destructive ? "warning" : "info"} />}
            <Text role="heading" variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
          </View>
          {!!message && (
            <Text variant="secondary" color="muted">
              {message}
            </Text>
          )}
          {children}
          <ErrorNotice message={error} />
          <ButtonRow>
            <Button variant="secondary" label={cancelLabel} disabled={busy} onPress={cancel} />
            <Button
              variant={destructive ? "danger" : "primary"}
              label={confirmLabel}
              busy={busy}
              disabled={confirmDisabled}
              onPress={onConfirm}
            />
          </ButtonRow>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: "center",
    width: "92%",
    maxWidth: 350,
    borderWidth: 1,
    borderRadius: RADIUS.dialog,
    overflow: "hidden",
  },
  content: { gap: 14, padding: 19 },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  title: { flex: 1 },
});
