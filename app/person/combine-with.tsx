import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Screen, SearchField } from "@/components";
import { SPACE } from "@/constants/theme";
import { useAccount } from "@/hooks/useServices";
import { useTrailing } from "@/hooks/useTrailing";
import { fullName } from "@/utils/people/fields";

import type { ScreenProps } from "../navigation/routes";
import { EntryPicker } from "./components/EntryPicker";
import { PersonMissing } from "./components/PersonMissing";

export function CombineWithScreen({ navigation, route }: ScreenProps<"CombineWith">): ReactElement {
  const { personId } = route.params;
  const { book } = useAccount();
  const person = useStore(book.store, ({ loaded }) => (loaded ? book.get(personId) : undefined));
  const [query, setQuery] = useState("");
  const appliedQuery = useTrailing(query);
  if (!person) return <PersonMissing />;

  return (
    <Screen
      back
      title="Combine with…"
      subtitle={`Another entry for ${fullName(person)}`}
      scroll={false}
      contentStyle={styles.content}
    >
      <View style={styles.pinned}>
        <SearchField
          label="Search for the other entry"
          placeholder="Search your book"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <EntryPicker
        person={person}
        query={appliedQuery}
        onPick={(combineWithId) => navigation.navigate("PersonEdit", { personId, combineWithId })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.xs, paddingHorizontal: 0, paddingBottom: 0 },
  pinned: { paddingHorizontal: SPACE.lg },
});
