import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Icon, Panel, Row } from "@/components";
import { useCodes } from "@/hooks/useCodes";
import { useIsNarrow } from "@/hooks/useIsNarrow";

export function CardInvitation(): ReactElement | null {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  if (!useCodes().needsSetup) return null;
  return (
    <Panel>
      <Row
        icon={isNarrow ? undefined : "qr-code-outline"}
        title="Set up your card"
        subtitle="So that others can save you"
        accessory={<Icon name="chevron-forward" color="muted" />}
        onPress={() => navigation.navigate("CardSetup")}
      />
    </Panel>
  );
}
