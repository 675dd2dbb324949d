import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Text } from "../Text";

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
});
