import { useIsFocused } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { Activity, useLayoutEffect, useRef, type ReactElement, type Ref } from "react";
import { Platform, View, type ViewProps } from "react-native";

// Holding the top row still would hide one that has just been added above it.
const FREE_POSITION = { disabled: true };

/**
 * A row's size can be reported after a search has removed or moved that row, and FlashList throws
 * on an index that it no longer has. This passes the report to the row's present handler, if any.
 */
function Cell({ onLayout, index: _index, ...view }: ViewProps & { index: number }): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...view} onLayout={(event) => report.current?.(event)} />;
}

/** A searchable list of any length. Only the rows in view are drawn. */
export function LongList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  // In a browser a covered screen has no size, and the list would try to fill it with every row.
  const sizeless = !useIsFocused() && Platform.OS === "web";
  return (
    <Activity mode={sizeless ? "hidden" : "visible"}>
      <FlashList
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={FREE_POSITION}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </Activity>
  );
}
