import { useState, type ReactElement } from "react";

import { Screen } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useNow } from "@/hooks/useNow";
import { useAccount } from "@/hooks/useServices";
import { candidatesForCard } from "@/services/exchange/candidates";
import { localIsoDate } from "@/utils/dates/dates";
import { fullName } from "@/utils/people/fields";

import type { ScreenProps } from "../navigation/routes";
import { AwaitedCard } from "./components/AwaitedCard";
import { FailedScanChoice } from "./components/FailedScanChoice";
import { HowMetField } from "./components/HowMetField";
import { KeepButton } from "./components/KeepButton";
import { isValidName, NameField } from "./components/NameField";
import { ReceivedCard } from "./components/ReceivedCard";
import { RefusedCode } from "./components/RefusedCode";
import { SendBackRow } from "./components/SendBackRow";
import { useAfterKeep } from "./useAfterKeep";
import { useCardLookup } from "./useCardLookup";
import { useFailedScans } from "./useFailedScans";
import { useKeepDraft } from "./useKeepDraft";
import { usePersonWithToken } from "./usePersonWithToken";
import { useSwapDraft } from "./useSwapDraft";
import { keepPrompt, keptMessage, waitingOutcome } from "./wording";

export function ScanResultScreen({ route }: ScreenProps<"ScanResult">): ReactElement {
  const { token } = route.params;
  const { book, exchange } = useAccount();
  const lookup = useCardLookup(token);
  const scanned = lookup.status === "found" ? lookup.scanned : undefined;
  const known = usePersonWithToken(token);
  const [waiting] = useState(() => exchange.waitingScanOf(token));
  const failed = useFailedScans(scanned?.card.displayName);
  const earlier = failed.resumed ?? waiting;
  const draft = useKeepDraft({
    findCandidates: () =>
      scanned ? candidatesForCard(book, scanned.card) : { known, matches: [] },
    metDate: localIsoDate(useNow()),
    earlier,
  });
  const swap = useSwapDraft(waiting ?? exchange.occasion.current());
  const [typedName, setName] = useState<string>();
  const name = typedName ?? (waiting?.name || (known ? fullName(known) : ""));
  const choices = { ...draft.choices, ...swap.choice, name: typedName };
  const isEdited = draft.isEdited || !!typedName;
  // A card that comes once the user is typing goes under the boxes, so as not to push them away.
  const [isLate, setLate] = useState(false);
  if (!scanned && isEdited && !isLate) setLate(true);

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

  if (lookup.status === "refused") {
    const typed = isEdited && !save.busy ? choices : undefined;
    return <RefusedCode token={token} failure={lookup.failure} typed={typed} />;
  }

  const card = scanned && <ReceivedCard receipt={scanned} draft={draft} />;
  const nameBox = { isEdited, isValid: isValidName(typedName ?? "") };
  return (
    <Screen
      back
      title="Scan result"
      subtitle={scanned || lookup.status === "fetching" ? prompt : waitingOutcome(known)}
      footer={<KeepButton draft={draft} save={save} scansNext={scansNext} name={nameBox} />}
    >
      {card && !isLate ? (
        card
      ) : (
        <>
          <AwaitedCard status={lookup.status} />
          <NameField optional value={name} onChangeText={setName} />
        </>
      )}
      <HowMetField draft={draft} />
      <FailedScanChoice failed={failed} draft={draft} />
      <SendBackRow swap={swap} />
      {isLate && card}
    </Screen>
  );
}
