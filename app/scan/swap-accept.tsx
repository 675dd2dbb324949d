import type { ReactElement } from "react";

import { Screen, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount } from "@/hooks/useServices";
import { candidatesForCard } from "@/services/exchange/candidates";
import { metDateOf, receiptOf } from "@/services/exchange/swapInbox";

import type { ScreenProps } from "../navigation/routes";
import { HowMetField } from "./components/HowMetField";
import { KeepButton } from "./components/KeepButton";
import { ReceivedCard } from "./components/ReceivedCard";
import { useKeepDraft } from "./useKeepDraft";
import { keepPrompt, keptMessage } from "./wording";

export function SwapAcceptScreen({ navigation, route }: ScreenProps<"SwapAccept">): ReactElement {
  const { swap } = route.params;
  const { book, exchange, inbox } = useAccount();
  const { displayName } = swap.cardSnapshot;
  const draft = useKeepDraft({
    findCandidates: () => candidatesForCard(book, swap.cardSnapshot),
    metDate: metDateOf(swap),
  });
  const save = useAction(
    async () => {
      await exchange.occasion.markUsed();
      const personId = await inbox.accept(swap, draft.choices);
      navigation.replace("PersonDetail", { personId });
      showToast(keptMessage(displayName, draft));
    },
    { leavesScreen: true },
  );

  return (
    <Screen
      back
      title="Accept card"
      subtitle={keepPrompt(displayName, draft)}
      footer={<KeepButton draft={draft} save={save} />}
    >
      <ReceivedCard receipt={receiptOf(swap)} draft={draft} />
      <HowMetField draft={draft} />
    </Screen>
  );
}
