import { useState, type ReactElement } from "react";

import { Button, CardFace, EmptyState, Screen, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useNow } from "@/hooks/useNow";
import { useAccount } from "@/hooks/useServices";
import { localIsoDate } from "@/utils/dates/dates";

import type { ScreenProps } from "../navigation/routes";
import { AwaitedCard } from "./components/AwaitedCard";
import { BookMatch } from "./components/BookMatch";
import { HowMetField } from "./components/HowMetField";
import { KeepButton } from "./components/KeepButton";
import { SendBackRow } from "./components/SendBackRow";
import { keepPrompt, keptMessage } from "./keepWords";
import { useCardLookup } from "./useCardLookup";
import { useKeepDraft } from "./useKeepDraft";

export function ScanResultScreen({ navigation, route }: ScreenProps<"ScanResult">): ReactElement {
  const { token } = route.params;
  const { exchange } = useAccount();
  const lookup = useCardLookup(token);
  const scanned = lookup.status === "found" ? lookup.scanned : undefined;
  const [earlier] = useState(() => exchange.waitingScanOf(token));
  const [sendBack, setSendBack] = useState(earlier?.sendBack ?? false);
  const today = localIsoDate(useNow());
  const draft = useKeepDraft(scanned?.card, earlier?.metDate ?? today, earlier?.howMet);
  // A card that comes once the user is typing goes under the field, so as not to push it away.
  const [isLate, setLate] = useState(false);
  if (!scanned && draft.isEdited && !isLate) setLate(true);
  const prompt = keepPrompt(scanned?.card, draft);
  useAnnouncement(scanned && prompt);

  const save = useAction(
    async () => {
      const choices = { ...draft.choices, sendBack };
      if (!scanned) {
        await exchange.queue(token, choices);
        return navigation.popTo("Tabs", { screen: "Book" });
      }
      const personId = await exchange.keep(scanned, choices);
      showToast(keptMessage(draft) + (sendBack ? " Your card is on its way." : ""));
      navigation.replace("PersonDetail", { personId });
    },
    { leavesScreen: true },
  );

  if (lookup.status === "refused") {
    const isOwn = lookup.kind === "ownCode";
    const howMet = draft.isEdited ? draft.choices.howMet : undefined;
    return (
      <Screen back title="Scan result" subtitle="Nothing was added">
        <EmptyState
          icon={isOwn ? "person-outline" : "close-outline"}
          tone={isOwn ? "info" : "warning"}
          title={lookup.message}
          message={
            isOwn
              ? "Show it to someone else, and they can save your card."
              : "Ask them to open My card, and scan the code that it shows now."
          }
        >
          <Button
            icon="scan-outline"
            label="Scan another code"
            onPress={() => navigation.popTo("Tabs", { screen: "Scan" })}
          />
          {!isOwn && (
            <Button
              variant="secondary"
              label="Add by hand"
              onPress={() => navigation.replace("PersonEdit", { howMet })}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      back
      title="Scan result"
      subtitle={prompt}
      footer={<KeepButton draft={draft} save={save} />}
    >
      {scanned && !isLate ? (
        <>
          <CardFace card={scanned.card} />
          <BookMatch receipt={scanned} draft={draft} />
        </>
      ) : (
        <AwaitedCard status={lookup.status} name={scanned?.card.displayName} />
      )}
      <HowMetField draft={draft} />
      <SendBackRow value={sendBack} onChange={setSendBack} />
      {scanned && isLate && (
        <>
          <BookMatch receipt={scanned} draft={draft} />
          <CardFace card={scanned.card} />
        </>
      )}
    </Screen>
  );
}
