import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, type ReactElement, type Ref } from "react";
import { View, type ViewProps } from "react-native";

// Holding the top row still would hide one that has just been added above it.
const NO_SCROLL_ANCHOR = { disabled: true };

type Props<Item> = Omit<FlashListProps<Item>, "stickyHeaderIndices"> & {
  ref?: Ref<FlashListRef<Item>>;
};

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

/**
 * A list of any length, of which only the rows in view are drawn. FlashList changes its layout as
 * it renders, so its data must not come from `useDeferredValue`: use `useTrailing`.
 */
export function LongList<Item>(props: Props<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      scrollEventThrottle={16}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
