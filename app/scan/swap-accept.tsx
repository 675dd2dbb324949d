import type { ReactElement } from "react";

import { CardFace, Screen, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount } from "@/hooks/useServices";
import { receiptOf } from "@/services/exchange/swapInbox";
import { localIsoDate } from "@/utils/dates/dates";

import type { ScreenProps } from "../navigation/routes";
import { BookMatch } from "./components/BookMatch";
import { HowMetField } from "./components/HowMetField";
import { KeepButton } from "./components/KeepButton";
import { keepPrompt, keptMessage } from "./keepWords";
import { useKeepDraft } from "./useKeepDraft";

export function SwapAcceptScreen({ navigation, route }: ScreenProps<"SwapAccept">): ReactElement {
  const { swap } = route.params;
  const { inbox } = useAccount();
  const draft = useKeepDraft(swap.cardSnapshot, localIsoDate(Date.parse(swap.createdAt)));
  const save = useAction(
    async () => {
      const personId = await inbox.accept(swap, draft.choices);
      showToast(keptMessage(draft));
      navigation.replace("PersonDetail", { personId });
    },
    { leavesScreen: true },
  );

  return (
    <Screen
      back
      title="Accept card"
      subtitle={keepPrompt(swap.cardSnapshot, draft)}
      footer={<KeepButton draft={draft} save={save} />}
    >
      <CardFace card={swap.cardSnapshot} />
      <BookMatch receipt={receiptOf(swap)} draft={draft} />
      <HowMetField draft={draft} />
    </Screen>
  );
}
