import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { CARD_GRADIENT, RADIUS, SPACE } from "@/constants/theme";
import { useDevice } from "@/hooks/useServices";
import type { SharedCard } from "@/protocol/card";
import { sharedValues } from "@/protocol/sharing";
import { fieldsOf, labelOf, valueText } from "@/utils/card/describe";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface Props {
  card: SharedCard;
  style?: StyleProp<ViewStyle>;
}

/** A card as its receiver sees it: in the owner's preview, after a scan, and in the swap inbox. */
export function CardFace({ card, style }: Props): ReactElement {
  const { languageTag } = useDevice().locale;
  const values = sharedValues(card);
  return (
    <LinearGradient
      role="group"
      aria-label={`Card of ${card.displayName}`}
      colors={CARD_GRADIENT}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, style]}
    >
      <Text variant="heading" color="onBrand" style={styles.name}>
        {card.displayName}
      </Text>
      {fieldsOf(card).map((field) => {
        const { name, icon } = labelOf(field);
        return (
          <View key={field} accessible style={styles.line}>
            <View role="img" aria-label={name}>
              <Icon name={icon} size={16} color="onBrand" />
            </View>
            <Text variant="secondary" color="onBrand" style={styles.value}>
              {valueText(values, field, languageTag)}
            </Text>
          </View>
        );
      })}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.lg, borderRadius: RADIUS.card },
  // Keeps a right-to-left name over its details.
  name: { textAlign: "left" },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  value: { flexShrink: 1, minWidth: 0 },
});
