import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, Panel, Row, Switch } from "@/components";
import { SPACE } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { fieldsInWords, fieldsOf } from "@/utils/card/describe";

import type { SwapDraft } from "../useSwapDraft";

const LABEL = "Send my card back";

function describeSwap({ code }: SwapDraft): string {
  if (!code) return "Your card isn't here yet";
  if (!code.shared) return "Set up your card first";
  const fields = fieldsOf(code.shared);
  const words = fieldsInWords(["displayName", ...fields]);
  if (!code.isOnlyOne) return `${code.name}: ${fields.length > 0 ? words : "only your name"}`;
  return fields.length > 0 ? `Your ${words}` : "Only your name";
}

export function SendBackRow({ swap }: { swap: SwapDraft }): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { choice, code, codes, change } = swap;

  function toggle(sendBack: boolean): void {
    change({ ...choice, sendBack });
    if (sendBack && !code?.shared) navigation.navigate("CardSetup");
  }

  return (
    <Panel>
      <Row
        icon={isNarrow ? undefined : "swap-horizontal"}
        title={LABEL}
        subtitle={describeSwap(swap)}
        control={
          <Switch label={LABEL} value={choice.sendBack} disabled={!code} onChange={toggle} />
        }
      />
      {choice.sendBack && codes.length > 1 && (
        <View role="radiogroup" aria-label="Code to send" style={styles.codes}>
          {codes.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              selected={id === choice.codeId}
              onPress={() => change({ ...choice, codeId: id })}
            />
          ))}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  codes: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
});
