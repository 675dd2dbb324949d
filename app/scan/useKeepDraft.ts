import { useState } from "react";
import { useStore } from "zustand";

import { useAccount, useDevice } from "@/hooks/useServices";
import type { Person } from "@/protocol/person";
import type { Candidates } from "@/services/exchange/candidates";
import type { ScanChoices } from "@/services/exchange/scanWriter";
import type { PendingScan } from "@/services/exchange/exchangeState";
import { checkHowMet, type KeepChoices } from "@/services/exchange/bookEntry";
import type { Match } from "@/utils/identity/matches";
import { dateSuggestion } from "@/utils/people/meeting";

import { errorIn } from "./errorIn";
import { useOccasion } from "./useOccasion";

type Line = Omit<KeepChoices, "intoId">;

interface Subject {
  /** Called again whenever the book changes. */
  findCandidates: () => Candidates;
  metDate: string;
  /** A saved scan of the same person, whose line is offered. */
  earlier?: PendingScan;
}

export interface KeepDraft {
  matches: Match[];
  /** The entry that saving would update. */
  target: Person | undefined;
  choices: KeepChoices & Pick<ScanChoices, "earlierScanId">;
  /** The line that the box holds until the user types. */
  offered: Pick<Line, "howMet" | "isSuggestion">;
  metDate: string;
  isEdited: boolean;
  howMetError: string | undefined;
  /** Null chooses a new person. */
  chooseTarget: (id: string | null) => void;
  /** Without a line, it goes back to the offered one. */
  setHowMet: (howMet: string | undefined) => void;
}

function lineOfEntry({ howMet, howMetSuggested }: Person): Line | undefined {
  return howMet ? { howMet, isSuggestion: howMetSuggested } : undefined;
}

/** What the user has answered so far about someone whom they are about to keep. */
export function useKeepDraft({ findCandidates, metDate, earlier }: Subject): KeepDraft {
  const { languageTag } = useDevice().locale;
  const occasion = useOccasion();
  useStore(useAccount().book.store);
  const { known, matches, likely } = findCandidates();
  const [intoId = likely?.id, chooseTarget] = useState<string | null>();
  const [typed, setHowMet] = useState<string>();

  const target = known ?? matches.find(({ person }) => person.id === intoId)?.person;
  // Whoever writes over a failed scan's line means someone else, so that scan keeps it.
  const isOverwritten =
    earlier && !earlier.isSuggestion && typed?.includes(earlier.howMet) === false;
  const resumed = isOverwritten ? undefined : earlier;
  const suggestion = {
    howMet: dateSuggestion(resumed?.metDate ?? metDate, languageTag),
    isSuggestion: true,
  };
  const offered: Line =
    (resumed?.isSuggestion ? undefined : resumed) ??
    occasion ??
    (target && lineOfEntry(target)) ??
    suggestion;
  const howMet = typed ?? offered.howMet;
  const isEdited = howMet !== offered.howMet;
  return {
    matches,
    target,
    choices: {
      howMet,
      isSuggestion: offered.isSuggestion && !isEdited,
      metPlace: offered.metPlace,
      tags: offered.tags,
      intoId: target?.id,
      earlierScanId: resumed?.id,
    },
    offered: { howMet: offered.howMet, isSuggestion: offered.isSuggestion },
    metDate,
    isEdited,
    howMetError: errorIn(howMet, checkHowMet),
    chooseTarget,
    setHowMet,
  };
}
