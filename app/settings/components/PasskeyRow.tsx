import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button, Row } from "@/components";
import { SPACE } from "@/constants/theme";
import { useDevice } from "@/hooks/useServices";
import type { ListedPasskey } from "@/protocol/auth";
import { formatFullDate, localDate } from "@/utils/dates/dates";

interface Props {
  passkey: ListedPasskey;
  onRemove: () => void;
}

export function PasskeyRow({ passkey: { createdAt, lastUsedAt }, onRemove }: Props): ReactElement {
  const { languageTag } = useDevice().locale;
  const dayOf = (time: string): string => formatFullDate(localDate(Date.parse(time)), languageTag);
  // 1.0.0 noted neither when a passkey was added nor when it was used.
  const added = createdAt ? dayOf(createdAt) : "earlier";
  return (
    <Row
      title={`Added ${added}`}
      subtitle={lastUsedAt ? `Last used ${dayOf(lastUsedAt)}` : createdAt && "Not used yet"}
      control={
        <Button
          variant="plain"
          label="Remove"
          aria-label={`Remove the passkey added ${added}`}
          onPress={onRemove}
          style={styles.remove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  remove: { paddingHorizontal: SPACE.sm },
});
