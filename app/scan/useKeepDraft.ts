import { useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useAccount, useDevice } from "@/hooks/useServices";
import type { SharedCard } from "@/protocol/card";
import type { Person } from "@/protocol/person";
import { checkHowMet, lookAlikesOf, type KeepChoices } from "@/services/exchange/placement";
import { messageOf } from "@/utils/errors";
import { dateSuggestion } from "@/utils/people/meeting";

export interface KeepDraft {
  lookAlikes: Person[];
  /** The entry that saving would update. */
  target: Person | undefined;
  choices: KeepChoices;
  isEdited: boolean;
  howMetError: string | undefined;
  chooseTarget: (id: string | undefined) => void;
  setHowMet: (howMet: string) => void;
}

function errorIn(howMet: string): string | undefined {
  try {
    checkHowMet(howMet);
    return undefined;
  } catch (error) {
    return messageOf(error);
  }
}

/** What the user has answered so far about a card that they are about to keep. */
export function useKeepDraft(
  card: SharedCard | undefined,
  metDate: string,
  earlierLine?: string,
): KeepDraft {
  const { book } = useAccount();
  const { languageTag } = useDevice().locale;
  const known = useStore(book.store, () => card && book.withCardOwner(card.ownerId));
  const lookAlikes = useStore(
    book.store,
    useShallow(() => (card && !known ? lookAlikesOf(book, card) : [])),
  );
  const [intoId, chooseTarget] = useState<string>();
  const [typed, setTyped] = useState<KeepChoices>();

  const target = known ?? lookAlikes.find(({ id }) => id === intoId);
  const suggestion = dateSuggestion(metDate, languageTag);
  const offered: KeepChoices =
    earlierLine && earlierLine !== suggestion
      ? { howMet: earlierLine }
      : { howMet: target?.howMet || suggestion };
  const line = typed ?? offered;
  return {
    lookAlikes,
    target,
    choices: { ...line, intoId, isSuggestion: line.howMet.trim() === suggestion },
    isEdited: line.howMet !== offered.howMet,
    howMetError: errorIn(line.howMet),
    chooseTarget,
    setHowMet: (howMet) => setTyped({ ...line, howMet }),
  };
}
