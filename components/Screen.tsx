import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import { useContext, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { ToastScope, useToastsAbove } from "./Toast";

// The gap between the caret and the keyboard, which fits the rest of a field and its error.
const ROOM_UNDER_CARET = 56;

interface Props extends ScreenHeaderProps {
  /** Turn it off for content that fills the sheet or scrolls by itself, such as a long list. */
  scroll?: boolean;
  /** Pinned to the bottom, and lifted over the keyboard. */
  footer?: ReactNode;
  /** The content has the gutter around it and a gap between its blocks, unless this says not. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The frame of every screen: a tinted band with the title, over a rounded sheet. */
export function Screen({
  scroll = true,
  footer,
  contentStyle,
  children,
  ...header
}: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isInNavigator = useContext(NavigationContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);

  // A tab bar keeps clear of the home bar itself.
  const homeBar = tabBarHeight === undefined ? insets.bottom : 0;
  const tabBar = tabBarHeight === undefined ? 0 : tabBarHeight - insets.bottom;
  const pinned = footer ? footerHeight - homeBar : 0;
  useToastsAbove(tabBar + pinned);

  const sheetColor = { backgroundColor: palette.sheet };
  const gapAboveFooter = scroll ? SPACE.md : 0;
  const paddingBottom = footer ? gapAboveFooter : SPACE.lg + homeBar;
  const content = [styles.content, { paddingBottom }, contentStyle];

  return (
    <KeyboardAvoidingView
      enabled={!scroll}
      behavior="padding"
      keyboardVerticalOffset={-homeBar}
      style={[styles.fill, sheetColor]}
    >
      <View style={[styles.band, { backgroundColor: palette.band, paddingTop: insets.top }]}>
        <ScreenHeader {...header} />
      </View>
      <View style={[styles.sheet, sheetColor]}>
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={ROOM_UNDER_CARET + pinned}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={content}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, content]}>{children}</View>
        )}
      </View>
      {!!footer && (
        <KeyboardStickyView
          enabled={scroll}
          offset={{ opened: tabBarHeight ?? homeBar }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, sheetColor, { paddingBottom: SPACE.md + homeBar }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
      {isInNavigator && <ToastScope />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  band: { paddingBottom: RADIUS.card },
  sheet: {
    flex: 1,
    marginTop: -RADIUS.card,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: "hidden",
  },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
