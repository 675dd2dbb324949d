import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useDevice } from "@/hooks/useServices";
import { PRIVACY_PAGE_PATH } from "@/protocol/links";

import { Tappable } from "./Tappable";
import { Text } from "./Text";
import { useToastedAction } from "./useToastedAction";

/** Opens the server's page about what it keeps, and how to delete that. */
export function PrivacyLink(): ReactElement {
  const { links, serverUrl } = useDevice();
  const open = useToastedAction(() => links.open(serverUrl + PRIVACY_PAGE_PATH));
  return (
    <Tappable role="link" onPress={open} style={styles.link}>
      <Text variant="secondaryStrong" color="primary">
        Privacy policy
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: "center" },
});
