import { useState, type ReactElement } from "react";

import { Screen } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAccount } from "@/hooks/useServices";

import type { ScreenProps } from "../navigation/routes";
import { AwaitedCard } from "./components/AwaitedCard";
import { FailedScanChoice } from "./components/FailedScanChoice";
import { HowMetField } from "./components/HowMetField";
import { KeepButton } from "./components/KeepButton";
import { NameField } from "./components/NameField";
import { ReceivedCard } from "./components/ReceivedCard";
import { RefusedCode } from "./components/RefusedCode";
import { SendBackRow } from "./components/SendBackRow";
import { useAfterKeep } from "./useAfterKeep";
import { useCardLookup } from "./useCardLookup";
import { useScanDraft } from "./useScanDraft";
import { keepPrompt, keptMessage, waitingOutcome } from "./wording";

export function ScanResultScreen({ route }: ScreenProps<"ScanResult">): ReactElement {
  const { token } = route.params;
  const { exchange } = useAccount();
  const lookup = useCardLookup(token);
  const scanned = lookup.status === "found" ? lookup.scanned : undefined;
  const { draft, swap, failed, name, choices, typed, isTooLong } = useScanDraft(
    token,
    scanned?.card,
  );
  // A card that comes once the user is typing goes under the boxes, so as not to push them away.
  const [isLate, setLate] = useState(false);
  if (!scanned && (draft.isEdited || name.isEdited) && !isLate) setLate(true);

  const prompt = keepPrompt(scanned?.card.displayName ?? "", draft);
  useAnnouncement(scanned && prompt);
  const { scansNext, leave } = useAfterKeep();
  const save = useAction(
    async () => {
      if (!scanned) {
        await exchange.queue(token, choices);
        return leave("Scan saved. Their card follows.");
      }
      const personId = await exchange.keep(scanned, choices);
      const kept = keptMessage(scanned.card.displayName, draft);
      leave(choices.sendBack ? `${kept} Your card is on its way.` : kept, personId);
    },
    { leavesScreen: true },
  );

  if (lookup.status === "refused" && !isTooLong) {
    return (
      <RefusedCode token={token} failure={lookup.failure} typed={save.busy ? undefined : typed} />
    );
  }

  const isStalled = lookup.status === "offline" || lookup.status === "unavailable";
  const card = scanned && <ReceivedCard receipt={scanned} draft={draft} />;
  return (
    <Screen
      back
      title="Scan result"
      subtitle={isStalled ? waitingOutcome(draft.target, lookup.status === "offline") : prompt}
      footer={<KeepButton draft={draft} save={save} scansNext={scansNext} name={name} />}
    >
      {card && !isLate ? (
        card
      ) : (
        <>
          <AwaitedCard status={lookup.status} />
          <NameField optional value={name.value} onChangeText={name.set} />
        </>
      )}
      <HowMetField draft={draft} />
      <FailedScanChoice failed={failed} draft={draft} />
      <SendBackRow swap={swap} />
      {isLate && card}
    </Screen>
  );
}
