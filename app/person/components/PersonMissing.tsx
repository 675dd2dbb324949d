import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button, EmptyState, LoadingState, Screen } from "@/components";
import { useAccount } from "@/hooks/useServices";

/** Stands in for a person who is gone, or whom a book that is still opening has not reached. */
export function PersonMissing(): ReactElement {
  const navigation = useNavigation();
  const loaded = useStore(useAccount().book.store, (state) => state.loaded);
  return (
    <Screen back title="Person">
      {loaded ? (
        <EmptyState
          icon="person-remove-outline"
          title="No longer in your book"
          message="This person was deleted, here or on another of your phones."
        >
          <Button
            label="Go to your book"
            onPress={() => navigation.navigate("Tabs", { screen: "Book" }, { pop: true })}
          />
        </EmptyState>
      ) : (
        <LoadingState message="Opening your book…" />
      )}
    </Screen>
  );
}
