import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Chip } from "@/components";
import { SPACE } from "@/constants/theme";

import type { Filter } from "../useBookFilter";

interface Props {
  tags: readonly string[];
  filter: Filter;
  onChange: (change: Partial<Filter>) => void;
}

export function FilterChips({ tags, filter, onChange }: Props): ReactElement {
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      data={tags}
      keyExtractor={(tag) => tag}
      ListHeaderComponentStyle={styles.fixedChips}
      ListHeaderComponent={
        <>
          <Chip
            role="checkbox"
            label="Recently met"
            selected={filter.recentlyMet}
            onPress={() => onChange({ recentlyMet: !filter.recentlyMet })}
          />
          <Chip
            role="checkbox"
            label="Birthday this month"
            selected={filter.birthdayThisMonth}
            onPress={() => onChange({ birthdayThisMonth: !filter.birthdayThisMonth })}
          />
        </>
      }
      renderItem={({ item: tag }) => (
        <Chip
          role="checkbox"
          label={tag}
          selected={tag === filter.tag}
          onPress={() => onChange({ tag: tag === filter.tag ? undefined : tag })}
        />
      )}
      style={styles.list}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACE.lg },
  fixedChips: { flexDirection: "row", gap: SPACE.sm },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
