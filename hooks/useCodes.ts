import { useEffect, useReducer } from "react";
import { useStore } from "zustand";

import type { SharedCard } from "@/protocol/card";
import { hasEnded } from "@/protocol/codes";
import { shareCard } from "@/protocol/sharing";
import type { OwnCode } from "@/services/card/knownCodes";

import { useAccount, useDevice } from "./useServices";

/** A far end is waited for in steps, since a sync can correct the clock in the meantime. */
const LONGEST_WAIT_MS = 10_000;

export interface CodeWithCard extends OwnCode {
  hasEnded: boolean;
  /** What it hands over, as set on this phone. Null until the card has a name. */
  shared: SharedCard | null;
  isOnlyOne: boolean;
  /** What follows "your": "Work code", or just "code" for someone who has only one. */
  label: string;
}

interface Codes {
  /** Main first. Empty until this phone has fetched the card. */
  codes: CodeWithCard[];
  /** The one that My card shows. */
  chosen: CodeWithCard | undefined;
  /** The card has been fetched, and has no name yet. */
  needsSetup: boolean;
}

/** Draws the screen again when the next of these codes ends. */
function useRedrawAtEnd(codes: OwnCode[], now: number): void {
  const { clock, foreground } = useDevice();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const waits = codes.flatMap(({ endsAt, ended }) =>
    endsAt && !ended ? Date.parse(endsAt) - now : [],
  );
  const wait = Math.min(LONGEST_WAIT_MS, ...waits.filter((ms) => ms > 0));
  useEffect(() => (waits.length > 0 ? clock.after(wait, redraw) : undefined));
  // Timers stand still while the app is in the background.
  useEffect(() => foreground.subscribe(() => redraw()), [foreground]);
}

export function useCodes(): Codes {
  const account = useAccount();
  const { values, forCode } = useStore(account.card.store);
  const state = useStore(account.codes.store);
  const now = account.codes.now();
  const isOnlyOne = state.codes.length === 1;
  const codes = state.codes.map((code) => ({
    ...code,
    hasEnded: hasEnded(code, now),
    shared: shareCard(account.user.id, forCode(code.id).card),
    isOnlyOne,
    label: isOnlyOne ? "code" : `${code.name.replace(/ code$/i, "")} code`,
  }));
  useRedrawAtEnd(codes, now);
  return {
    codes,
    chosen: codes.find(({ id }) => id === state.chosenId),
    needsSetup: codes.length > 0 && !values.displayName,
  };
}
