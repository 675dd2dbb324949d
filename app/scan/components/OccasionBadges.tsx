import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components";
import { SPACE } from "@/constants/theme";
import type { DatedMeeting } from "@/services/exchange/exchangeState";

interface Props {
  occasion: Pick<DatedMeeting, "metPlace" | "tags"> | undefined;
}

/** The place and tags that are saved with a how-met line. */
export function OccasionBadges({ occasion: { metPlace, tags = [] } = {} }: Props): ReactElement {
  return (
    <View style={styles.badges}>
      {!!metPlace && (
        <Badge icon="location-outline" label={metPlace} aria-label={`Place: ${metPlace}`} />
      )}
      {tags.map((tag) => (
        <Badge key={tag} icon="pricetag-outline" label={tag} aria-label={`Tag: ${tag}`} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
});
