import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Modal, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { FIXED_COLORS } from "@/constants/theme";
import { useIsSettled } from "@/hooks/useIsSettled";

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

/** Tells a layer that another stands on it, such as a picker on a dialog. */
const CoverContext = createContext<((isCovered: boolean) => void) | null>(null);

/** Takes the second half of the double tap that opened the layer, or of the one that closed it. */
function FadeCover({ visible }: { visible: boolean }): ReactElement | null {
  const isSettled = useIsSettled(String(visible));
  if (visible && isSettled) return null;
  return <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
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
  const [isCovered, setCovered] = useState(false);
  const coverLayerBelow = useContext(CoverContext);
  useEffect(() => coverLayerBelow?.(visible), [coverLayerBelow, visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      aria-hidden={isCovered}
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
        <CoverContext value={setCovered}>{children}</CoverContext>
        <FadeCover visible={visible} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "center", backgroundColor: FIXED_COLORS.scrim },
});
