import type { ReactElement, ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { FIXED_COLORS } from "@/constants/theme";

interface Props {
  visible: boolean;
  label: string;
  /** The system's back button or escape gesture. */
  onClose: () => void;
  onPressOutside: () => void;
  /** Called once it has faded out. Android never calls it. */
  onGone?: () => void;
  children: ReactNode;
}

/** The dimmed layer that a dialog or a menu stands on, ending where the keyboard begins. */
export function Overlay({
  visible,
  label,
  onClose,
  onPressOutside,
  onGone,
  children,
}: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={visible}
      onRequestClose={() => onClose()}
      onDismiss={onGone}
    >
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.scrim}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onPressOutside()}
          style={StyleSheet.absoluteFill}
        />
        {children}
        {/* Takes the second half of a double tap while the layer fades out. */}
        {!visible && (
          <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
        )}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "center", backgroundColor: FIXED_COLORS.scrim },
});
