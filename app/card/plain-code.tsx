import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, Notice, Screen } from "@/components";
import { SPACE } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import type { SharedCard } from "@/protocol/card";
import { plainCodeProblem } from "@/utils/export/plainCodeSize";
import { plainCodeOf } from "@/utils/export/vcard";

import type { ScreenProps } from "../navigation/routes";
import { CodeCover } from "./components/CodeCover";
import { CodeGone } from "./components/CodeGone";
import { CodePanel } from "./components/CodePanel";
import { CodePlate } from "./components/CodePlate";
import { Square } from "./components/Square";
import { useOpenedCode } from "./useOpenedCode";
import { useBrightScreen } from "./useShowingCode";

function PlainCode({ card }: { card: SharedCard }): ReactElement {
  const problem = plainCodeProblem(card);
  const marginHorizontal = useIsNarrow() ? 0 : SPACE.md;
  return (
    <>
      <CodePanel
        name={card.displayName}
        shared={problem ? null : card}
        lead="Their camera offers to save"
      >
        {problem ? (
          <CodeCover
            tone="warning"
            icon="resize-outline"
            title="Too much for a camera to read"
            message={problem}
          />
        ) : (
          <View
            accessible
            role="img"
            aria-label="Your code for any camera"
            style={{ marginHorizontal }}
          >
            <Square>
              {(side) => <CodePlate content={plainCodeOf(card)} errorCorrection="L" width={side} />}
            </Square>
          </View>
        )}
      </CodePanel>
      {!problem && (
        <Notice
          tone="warning"
          icon="information-circle-outline"
          message="These details are in the picture itself, so Regenerate can't take them back."
        />
      )}
    </>
  );
}

/** The chosen code's fields as a vCard, which any phone's camera reads. */
export function PlainCodeScreen({ navigation }: ScreenProps<"PlainCode">): ReactElement {
  const code = useOpenedCode();
  useBrightScreen();
  const subtitle =
    code && !code.isOnlyOne
      ? `Your ${code.label}, with no app or signal`
      : "No app or signal needed";
  return (
    <Screen back title="For any camera" subtitle={subtitle}>
      {code?.shared ? (
        <>
          <PlainCode card={code.shared} />
          <Button
            variant="secondary"
            icon="options-outline"
            label="Card settings"
            onPress={() => navigation.navigate("CardSettings", { codeId: code.id })}
          />
        </>
      ) : (
        <CodeGone />
      )}
    </Screen>
  );
}
