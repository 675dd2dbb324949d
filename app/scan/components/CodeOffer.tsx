import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, IconButton, Panel, Text } from "@/components";
import { SHADOWS, SPACE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { NOT_A_CARD_MESSAGE } from "@/utils/card/link";

interface Props {
  /** What the code holds, as a sentence. */
  summary: string;
  onAdd: () => void;
  onClose: () => void;
}

/** Offers to add from another app's code. */
export function CodeOffer({ summary, onAdd, onClose }: Props): ReactElement {
  useAnnouncement(`${NOT_A_CARD_MESSAGE} ${summary}`);
  return (
    <Panel padded style={styles.offer}>
      <View style={styles.head}>
        <View role="status" style={styles.words}>
          <Text variant="secondary" color="muted">
            {NOT_A_CARD_MESSAGE}
          </Text>
          <Text variant="bodyStrong" numberOfLines={3}>
            {summary}
          </Text>
        </View>
        <IconButton
          icon="close"
          label="Close"
          color="muted"
          onPress={onClose}
          style={styles.close}
        />
      </View>
      <Button label="Add from this code" onPress={onAdd} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  offer: { boxShadow: SHADOWS.floating },
  head: { flexDirection: "row", alignItems: "flex-start" },
  words: { flex: 1 },
  close: { marginTop: -SPACE.md, marginEnd: -SPACE.md },
});
