import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, FirstSync, Notice, Screen } from "@/components";
import { useCodes } from "@/hooks/useCodes";
import type { SharedCard } from "@/protocol/card";
import { plainCodeProblem } from "@/utils/export/plainCodeSize";
import { plainCodeOf } from "@/utils/export/vcard";

import type { ScreenProps } from "../navigation/routes";
import { CodeCover } from "./components/CodeCover";
import { CodePanel } from "./components/CodePanel";
import { CodePlate } from "./components/CodePlate";
import { Square } from "./components/Square";
import { useBrightScreen } from "./useShowingCode";

const LEAD = "Their camera offers to save";

interface Props {
  card: SharedCard;
  onOpenSettings: () => void;
}

function PlainCode({ card, onOpenSettings }: Props): ReactElement {
  const problem = plainCodeProblem(card);
  if (problem) {
    return (
      <CodePanel name={card.displayName} shared={null} lead={LEAD}>
        <CodeCover
          tone="warning"
          icon="resize-outline"
          title="Too much for a camera to read"
          message={problem}
        >
          <Button variant="secondary" label="Card settings" onPress={onOpenSettings} />
        </CodeCover>
      </CodePanel>
    );
  }
  return (
    <>
      <CodePanel name={card.displayName} shared={card} lead={LEAD}>
        <View role="img" aria-label="Your code for any camera">
          <Square>
            {(side) => <CodePlate content={plainCodeOf(card)} errorCorrection="L" width={side} />}
          </Square>
        </View>
      </CodePanel>
      <Notice
        tone="warning"
        icon="information-circle-outline"
        message="These details are in the picture itself, so Regenerate can't take them back."
      />
    </>
  );
}

/** The chosen code's fields as a vCard, which any phone's camera reads. */
export function PlainCodeScreen({ navigation }: ScreenProps<"PlainCode">): ReactElement {
  const { codes, chosen } = useCodes();
  useBrightScreen();
  const subtitle =
    codes.length > 1
      ? `Your ${chosen?.name} details, with no app or signal`
      : "No app or signal needed";
  return (
    <Screen back title="For any camera" subtitle={subtitle}>
      {chosen?.shared ? (
        <PlainCode
          card={chosen.shared}
          onOpenSettings={() => navigation.navigate("CardSettings", { codeId: chosen.id })}
        />
      ) : (
        <FirstSync awaited="card" />
      )}
    </Screen>
  );
}
