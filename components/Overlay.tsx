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

import { DoubleTapShield, useSingleTap } from "./DoubleTapShield";

interface Props {
  visible: boolean;
  label: string;
  /** The system's back button or escape gesture, or another screen opening over this one. */
  onClose: () => void;
  /** Hides under another screen instead of closing, for a modal that may hold typed text. */
  staysOpenOnBlur?: boolean;
  onPressOutside: () => void;
  /** Called once the modal has faded out, except on Android. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** Tells a modal that another is open over it, such as a picker on a dialog. */
const CoverContext = createContext<((isCovered: boolean) => void) | null>(null);

const ShownContext = createContext<boolean | undefined>(undefined);

/** Whether the modal around the caller has appeared. Undefined outside a modal. */
export function useIsOverlayShown(): boolean | undefined {
  return useContext(ShownContext);
}

/**
 * Whether to show a modal. When its screen loses focus it is closed or, with no `onClose`, hidden
 * until that screen is back.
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

/** The modal with a dimmed backdrop that holds a dialog or a menu, ending where the keyboard begins. */
export function Overlay({
  visible: isOpen,
  label,
  onClose,
  staysOpenOnBlur,
  onPressOutside,
  onDismiss,
  children,
}: Props): ReactElement {
  const visible = useShownOnOwnScreen(isOpen, staysOpenOnBlur ? undefined : onClose);
  const [isCovered, setCovered] = useState(false);
  const coverModalBelow = useContext(CoverContext);
  useEffect(() => coverModalBelow?.(visible), [coverModalBelow, visible]);
  const [isShown, setShown] = useState(false);
  if (isShown && !visible) setShown(false);
  const pressOutside = useSingleTap(onPressOutside);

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
      onShow={() => setShown(true)}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.scrim}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={pressOutside}
          style={StyleSheet.absoluteFill}
        />
        <CoverContext value={setCovered}>
          <ShownContext value={isShown}>{children}</ShownContext>
        </CoverContext>
        {/* A modal that is fading out has had its answer, and takes no other. */}
        {!visible && (
          <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
        )}
        <DoubleTapShield />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "center", backgroundColor: FIXED_COLORS.scrim },
});
