import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button, ButtonRow, EmptyState, LoadingState } from "@/components";

export function EmptyBook(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="person-outline"
      title="Your book is empty"
      message="Start with someone you met lately. No other user can see who is in here."
    >
      <Button
        icon="add-circle-outline"
        label="Add person"
        onPress={() => navigation.navigate("PersonEdit")}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="scan-outline"
          label="Scan"
          onPress={() => navigation.navigate("Tabs", { screen: "Scan" })}
        />
        <Button
          variant="secondary"
          icon="download-outline"
          label="Import"
          onPress={() => navigation.navigate("Import")}
        />
      </ButtonRow>
    </EmptyState>
  );
}

interface NoMatchesProps {
  /** Whether the search has seen the whole book. */
  loaded: boolean;
  onClear: () => void;
}

export function NoMatches({ loaded, onClear }: NoMatchesProps): ReactElement {
  if (!loaded) return <LoadingState message="Searching…" />;
  return (
    <EmptyState
      icon="search-outline"
      title="No one matches"
      message="Try part of a name, a place or how you met, or turn a filter off."
    >
      <Button variant="plain" label="Show everyone" onPress={onClear} />
    </EmptyState>
  );
}
