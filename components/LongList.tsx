import { useIsFocused } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { Suspense, use, useLayoutEffect, useRef, type ReactElement, type Ref } from "react";
import { Platform, ScrollView, View, type ScrollViewProps, type ViewProps } from "react-native";

// Holding the top row still would hide one that has just been added above it.
const FREE_POSITION = { disabled: true };
const NEVER = new Promise<never>(() => undefined);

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

/** A scroll that ends once the screen is covered reads as one to the top, so it is left out. */
function Scroller({ onScroll, ...view }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      scrollEventThrottle={16}
      {...view}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
      }}
    />
  );
}

function List<Item>(props: Props<Item>): ReactElement {
  // In a browser a covered screen has no size, and the list would try to fill it with every row.
  // Suspending freezes it, place and all, until the screen is back.
  if (!useIsFocused() && Platform.OS === "web") use(NEVER);
  return (
    <FlashList
      CellRendererComponent={Cell}
      renderScrollComponent={Scroller}
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/**
 * A list of any length, of which only the rows in view are drawn. FlashList changes its layout as
 * it renders, so its data must not come from `useDeferredValue`: use `useTrailing`.
 */
export function LongList<Item>(props: Props<Item>): ReactElement {
  return (
    <Suspense>
      <List {...props} />
    </Suspense>
  );
}
