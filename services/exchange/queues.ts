import type { ShareField } from "@/protocol/card";
import type { CardReceipt } from "@/utils/card/receive";

export interface Queued {
  id: string;
  token: string;
  /** What was switched on at Save. A card back carries the name and at most these. */
  fields: ShareField[];
  /** Why it can never be done. It then stays, as a notice, until the user dismisses it. */
  failure?: string;
}

/** A scan whose card could not be fetched at the time. */
export interface PendingScan extends Queued {
  scannedAt: string;
  /** The day where the user stood, which a later time zone must not move. */
  metDate: string;
  howMet: string;
  isSuggestion?: boolean;
  sendBack: boolean;
}

/** The user's card on its way back to someone. Its id makes a retry harmless. */
export interface CardBack extends Queued {
  recipientId: string;
  recipientName: string;
}

export interface Queues {
  scans: PendingScan[];
  cardsBack: CardBack[];
}

export function isWaiting({ failure }: Queued): boolean {
  return failure === undefined;
}

export function waitingIn({ scans, cardsBack }: Queues): (PendingScan | CardBack)[] {
  return [...scans, ...cardsBack].filter(isWaiting);
}

export function without({ scans, cardsBack }: Queues, id: string | undefined): Queues {
  return {
    scans: scans.filter((scan) => scan.id !== id),
    cardsBack: cardsBack.filter((cardBack) => cardBack.id !== id),
  };
}

export function withCardBack(
  queues: Queues,
  { card, token }: Required<CardReceipt>,
  { id, fields }: Pick<Queued, "id" | "fields">,
): Queues {
  const others = queues.cardsBack.filter((other) => other.recipientId !== card.ownerId);
  const cardBack = {
    id,
    token,
    fields,
    recipientId: card.ownerId,
    recipientName: card.displayName,
  };
  return { ...queues, cardsBack: [...others, cardBack] };
}

export function withFailure({ scans, cardsBack }: Queues, id: string, failure: string): Queues {
  const mark = <T extends Queued>(item: T): T => (item.id === id ? { ...item, failure } : item);
  return { scans: scans.map(mark), cardsBack: cardsBack.map(mark) };
}
