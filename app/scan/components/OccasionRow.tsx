import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button, Icon, Panel, Row, useIsCramped, useToastedAction } from "@/components";
import { SPACE } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useAccount } from "@/hooks/useServices";
import type { Occasion } from "@/services/exchange/exchangeState";

import { useOccasion } from "../useOccasion";
import { useSwapDraft, type SwapDraft } from "../useSwapDraft";

function describeSwap(occasion: Occasion, { choice, code }: SwapDraft): string {
  if (!choice.sendBack) return occasion.sendBack ? "no longer sends your card back" : "";
  return `sends your ${code?.isOnlyOne ? "card" : code?.label} back`;
}

function describeOccasion(occasion: Occasion, swap: SwapDraft, isBrief: boolean): string {
  const details = isBrief ? [] : [occasion.metPlace, ...occasion.tags].filter(Boolean);
  const words = describeSwap(occasion, swap);
  if (details.length === 0) return words.replace(/^./, (initial) => initial.toUpperCase());
  return [...details, words].filter(Boolean).join(" · ");
}

/** The occasion that is on, or the way to start one. */
export function OccasionRow(): ReactElement {
  const navigation = useNavigation();
  const { exchange } = useAccount();
  const occasion = useOccasion();
  const swap = useSwapDraft(occasion);
  const isNarrow = useIsNarrow();
  const isCramped = useIsCramped();
  const end = useToastedAction(() => exchange.occasion.end());

  return (
    <Panel>
      <Row
        icon={isNarrow ? undefined : "flag-outline"}
        title={occasion?.howMet ?? "Start an occasion"}
        subtitle={
          occasion ? describeOccasion(occasion, swap, isCramped) : "For meeting many people"
        }
        lines={isCramped ? 2 : 3}
        accessory={!occasion && <Icon name="chevron-forward" color="muted" />}
        control={
          occasion && <Button variant="plain" label="End" onPress={end} style={styles.end} />
        }
        onPress={() => navigation.navigate("Occasion")}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  end: { paddingHorizontal: SPACE.md },
});
