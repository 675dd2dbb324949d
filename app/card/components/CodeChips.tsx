import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip, showToast, useToastedAction } from "@/components";
import { SPACE, TOUCH_SIZE } from "@/constants/theme";
import { useCodes } from "@/hooks/useCodes";
import { useAccount } from "@/hooks/useServices";
import { MOST_CODES, TOO_MANY_CODES_MESSAGE } from "@/protocol/codes";

import { NewCodeDialog } from "./NewCodeDialog";

/** Changes between the user's codes, and makes a new one. With one code there is only the latter. */
export function CodeChips(): ReactElement {
  const account = useAccount();
  const { codes, chosen } = useCodes();
  const [isNaming, setNaming] = useState(false);
  const choose = useToastedAction((id: string) => account.codes.choose(id));
  const hasSeveral = codes.length > 1;

  const strip = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const chosenOffset = offsets[chosen?.id ?? ""] ?? 0;
  useEffect(() => strip.current?.scrollTo({ x: chosenOffset - TOUCH_SIZE }), [chosenOffset]);

  return (
    <View style={styles.row}>
      {hasSeveral && (
        <ScrollView
          ref={strip}
          horizontal
          role="radiogroup"
          aria-label="Your codes"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.chips}
        >
          {codes.map(({ id, name }) => (
            <View
              key={id}
              style={styles.chip}
              onLayout={({ nativeEvent: { layout } }) =>
                setOffsets((all) => ({ ...all, [id]: layout.x }))
              }
            >
              <Chip
                role="radio"
                label={name}
                selected={id === chosen?.id}
                onPress={() => choose(id)}
              />
            </View>
          ))}
        </ScrollView>
      )}
      <View>
        <Chip
          icon="add"
          label={hasSeveral ? "New" : "New code"}
          aria-label="New code"
          onPress={() =>
            codes.length < MOST_CODES ? setNaming(true) : showToast(TOO_MANY_CODES_MESSAGE, "info")
          }
        />
      </View>
      {isNaming && <NewCodeDialog onMade={choose} onClose={() => setNaming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm, marginVertical: -SPACE.xs },
  strip: { flexGrow: 0 },
  chip: { maxWidth: 150 },
  chips: { gap: SPACE.sm },
});
