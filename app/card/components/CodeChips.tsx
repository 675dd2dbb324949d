import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip, showToast, useToastedAction } from "@/components";
import { SPACE } from "@/constants/theme";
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
  const [stripWidth, setStripWidth] = useState(0);
  const [centres, setCentres] = useState<Record<string, number>>({});
  const scrollX = Math.max(0, (centres[chosen?.id ?? ""] ?? 0) - stripWidth / 2);
  useEffect(() => strip.current?.scrollTo({ x: scrollX }), [scrollX]);

  return (
    <>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
        style={styles.strip}
        contentContainerStyle={styles.row}
      >
        {hasSeveral && (
          <View role="radiogroup" aria-label="Your codes" style={styles.row}>
            {codes.map(({ id, name }) => (
              <View
                key={id}
                style={styles.chip}
                onLayout={({ nativeEvent: { layout } }) =>
                  setCentres((all) => ({ ...all, [id]: layout.x + layout.width / 2 }))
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
          </View>
        )}
        <Chip
          icon="add"
          label={hasSeveral ? "New" : "New code"}
          aria-label="New code"
          onPress={() =>
            codes.length < MOST_CODES ? setNaming(true) : showToast(TOO_MANY_CODES_MESSAGE, "info")
          }
        />
      </ScrollView>
      {isNaming && <NewCodeDialog onMade={choose} onClose={() => setNaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginVertical: -SPACE.xs },
  row: { flexDirection: "row", gap: SPACE.sm },
  // On the smallest phone, the chips beside the widest one still peek in.
  chip: { maxWidth: 240 },
});
