import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SHADOWS, SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: usePalette().border }]} />;
}

interface PanelProps extends ViewProps {
  /** For free content. Otherwise the children are rows, with a line between them. */
  padded?: boolean;
}

export function Panel({ padded, style, children, ...rest }: PanelProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[styles.panel, { backgroundColor: palette.card }, padded && styles.padded, style]}
      {...rest}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {!padded && index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface PanelSliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's share of a panel, for a long list that draws its rows one at a time. */
export function PanelSlice({ first, last, children }: PanelSliceProps): ReactElement {
  const ground = { backgroundColor: usePalette().card };
  return (
    <View style={[styles.slice, ground, first && styles.first, last && styles.last]}>
      {children}
      {!last && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.card, overflow: "hidden", boxShadow: SHADOWS.panel },
  padded: { padding: SPACE.lg, gap: SPACE.sm },
  divider: { height: 1 },
  slice: { overflow: "hidden" },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
