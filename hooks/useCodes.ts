import { useStore } from "zustand";

import type { SharedCard } from "@/protocol/card";
import { MAIN_CODE_ID } from "@/protocol/codes";
import { shareCard } from "@/protocol/sharing";

import { useAccount } from "./useServices";

export interface CodeWithCard {
  id: string;
  name: string;
  hasEnded: boolean;
  /** What it hands over, as set on this phone. Null until the card has a name. */
  shared: SharedCard | null;
}

interface Codes {
  /** Main first. Empty until this phone has fetched the card. */
  codes: CodeWithCard[];
  /** The one that My card shows. */
  chosen: CodeWithCard | undefined;
  /** The card has been fetched, and has no name yet. */
  needsSetup: boolean;
}

export function useCodes(): Codes {
  const { user, card, code } = useAccount();
  const shared = shareCard(user.id, useStore(card.store).forCode(MAIN_CODE_ID).card);
  const { live } = useStore(code.store);
  const codes = live ? [{ id: MAIN_CODE_ID, name: "Main", hasEnded: false, shared }] : [];
  return { codes, chosen: codes[0], needsSetup: codes.length > 0 && !shared };
}
