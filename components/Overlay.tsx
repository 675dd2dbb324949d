import { NavigationContext } from "@react-navigation/native";
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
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
  /** The system's back button or escape gesture, or another screen opening over this one. */
  onClose: () => void;
  /** Under another screen it waits instead of closing, since it may hold typed text. */
  waits?: boolean;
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

/**
 * Closes an open layer when another screen covers its own, and tells whether to show it. One that
 * doesn't close waits out of sight.
 */
function useShownOnOwnScreen(isOpen: boolean, onClose?: () => void): boolean {
  // Absent for the screens that stand outside the navigator.
  const navigation = useContext(NavigationContext);
  const [isLeftBehind, setLeftBehind] = useState(false);
  if (isLeftBehind && !isOpen) setLeftBehind(false);
  const leave = useEffectEvent(() => {
    setLeftBehind(isOpen);
    if (isOpen) onClose?.();
  });
  useEffect(() => navigation?.addListener("blur", () => leave()), [navigation]);
  useEffect(() => navigation?.addListener("focus", () => setLeftBehind(false)), [navigation]);
  return isOpen && !isLeftBehind;
}

/** The dimmed layer that a dialog or a menu stands on, ending where the keyboard begins. */
export function Overlay({
  visible: isOpen,
  label,
  onClose,
  waits,
  onPressOutside,
  onGone,
  children,
}: Props): ReactElement {
  const visible = useShownOnOwnScreen(isOpen, waits ? undefined : onClose);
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
