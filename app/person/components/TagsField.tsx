import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Chip, Field } from "@/components";
import { SPACE } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useAccount } from "@/hooks/useServices";
import { tagKey, withTypedTags } from "@/utils/people/tags";
import { fold } from "@/utils/text/fold";

import { usePersonField } from "../usePersonField";

const MAX_SUGGESTIONS = 4;

export function TagsField(): ReactElement {
  const bookTags = useStore(useAccount().book.store, (state) => state.tags);
  const { value, onChange, error, ref } = usePersonField("tags");
  const { added, typing } = value;
  const add = useAction((text: string) =>
    onChange({ added: withTypedTags(added, text), typing: "" }),
  );

  const held = new Set(added.map(tagKey));
  const sought = fold(typing.trim());
  const suggestions = bookTags
    .filter((tag) => fold(tag).includes(sought) && !held.has(tagKey(tag)))
    .slice(0, MAX_SUGGESTIONS);

  function type(text: string): void {
    add.clearError();
    onChange({ added, typing: text });
  }

  return (
    <View>
      <Field
        ref={ref}
        label="Tags"
        placeholder="Add a tag"
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
        value={typing}
        error={error ?? add.error}
        onChangeText={type}
        onSubmitEditing={() => add.run(typing)}
      />
      <View style={styles.chips}>
        {added.map((tag) => (
          <Chip
            key={tag}
            selected
            icon="close"
            label={tag}
            aria-label={`Remove tag ${tag}`}
            onPress={() => onChange({ added: added.filter((other) => other !== tag), typing })}
          />
        ))}
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            icon="add"
            label={tag}
            aria-label={`Add tag ${tag}`}
            onPress={() => add.run(tag)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm, paddingTop: SPACE.xs },
});
