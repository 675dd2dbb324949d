import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Tappable, Text } from "@/components";
import { SPACE } from "@/constants/theme";

interface Props {
  label: string;
  "aria-label"?: string;
  onPress: () => void;
}

export function TextAction({ label, ...rest }: Props): ReactElement {
  return (
    <Tappable style={styles.action} {...rest}>
      <Text variant="secondaryStrong" color="primary">
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACE.sm },
});
