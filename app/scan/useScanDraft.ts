import { useState } from "react";

import { useNow } from "@/hooks/useNow";
import { useAccount } from "@/hooks/useServices";
import type { SharedCard } from "@/protocol/card";
import { candidatesForCard } from "@/services/exchange/candidates";
import type { ScanChoices } from "@/services/exchange/scanWriter";
import { localIsoDate } from "@/utils/dates/dates";
import { fullName } from "@/utils/people/fields";

import { isValidName } from "./components/NameField";
import { useFailedScans, type FailedScans } from "./useFailedScans";
import { useKeepDraft, type KeepDraft } from "./useKeepDraft";
import { usePersonWithToken } from "./usePersonWithToken";
import { useSwapDraft, type SwapDraft } from "./useSwapDraft";

interface ScanDraft {
  draft: KeepDraft;
  swap: SwapDraft;
  failed: FailedScans;
  name: { value: string; isEdited: boolean; isValid: boolean; set: (name: string) => void };
  choices: ScanChoices;
  /** What to keep if the code is refused. Nothing, unless the user has written something. */
  typed: ScanChoices | undefined;
  isTooLong: boolean;
}

/** The user's answers about an Evermet code, whose card may still be on its way. */
export function useScanDraft(token: string, card: SharedCard | undefined): ScanDraft {
  const { book, exchange } = useAccount();
  const known = usePersonWithToken(token);
  const [waiting] = useState(() => exchange.waitingScanOf(token));
  const [typedName, setName] = useState<string>();
  const shownName = typedName ?? (waiting?.name || (known ? fullName(known) : ""));
  const failed = useFailedScans(card?.displayName ?? shownName.trim());
  const draft = useKeepDraft({
    findCandidates: () => (card ? candidatesForCard(book, card) : { known, matches: [] }),
    metDate: localIsoDate(useNow()),
    earlier: failed.resumed ?? waiting,
  });
  const swap = useSwapDraft(waiting ?? exchange.occasion.current());
  const name = {
    value: shownName,
    isEdited: !!typedName,
    isValid: isValidName(typedName ?? ""),
    set: setName,
  };

  const choices = { ...draft.choices, ...swap.choice, name: typedName };
  const hasLine = draft.isEdited && choices.howMet.trim() !== "";
  const withLine = hasLine ? choices : { ...choices, ...draft.offered };
  return {
    draft,
    swap,
    failed,
    name,
    choices,
    typed: hasLine || name.isEdited ? withLine : undefined,
    isTooLong: !name.isValid || (hasLine && draft.howMetError !== undefined),
  };
}
