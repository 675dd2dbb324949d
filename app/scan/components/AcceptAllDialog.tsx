import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Dialog, Field, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount, useDevice } from "@/hooks/useServices";
import { TEXT_LIMITS } from "@/protocol/limits";
import { checkHowMet } from "@/services/exchange/bookEntry";
import { metDateOf } from "@/services/exchange/swapInbox";
import { dateSuggestion } from "@/utils/people/meeting";
import { formatCount } from "@/utils/text/count";

import { OccasionBadges } from "./OccasionBadges";

export function AcceptAllDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { exchange, inbox } = useAccount();
  const { languageTag } = useDevice().locale;
  const waiting = useStore(inbox.store, (state) => state.count);
  // The question counts the cards that arrive until it is answered.
  const [count = waiting, setCount] = useState<number>();
  const [occasion] = useState(() => exchange.occasion.current());
  const [typed, setTyped] = useState(occasion?.howMet ?? "");
  const cards = (amount: number): string => formatCount(amount, "card", languageTag);

  const accept = useAction(async () => {
    const howMet = typed.trim() && checkHowMet(typed);
    setCount(waiting);
    const accepted = await inbox.acceptAll((swap) => ({
      howMet: howMet || dateSuggestion(metDateOf(swap), languageTag),
      isSuggestion: !howMet,
      metPlace: occasion?.metPlace,
      tags: occasion?.tags,
    }));
    if (occasion) await exchange.occasion.markUsed();
    const left = inbox.store.getState().count;
    const outcomes = [
      accepted > 0 && `${cards(accepted)} accepted.`,
      left > 0 && `${cards(left)} left for you to check.`,
    ];
    showToast(outcomes.filter(Boolean).join(" ") || "No cards are waiting.");
    onClose();
  });

  return (
    <Dialog
      visible
      icon="checkmark-done"
      title={`Accept ${cards(count)}?`}
      message={
        accept.busy && waiting < count
          ? `${cards(count - waiting)} so far…`
          : "Possible matches of people in your book are left for you to check."
      }
      confirmLabel="Accept all"
      busy={accept.busy}
      onConfirm={accept.run}
      onCancel={onClose}
    >
      <Field
        label="How did you meet them?"
        placeholder="Optional"
        returnKeyType="done"
        limit={TEXT_LIMITS.howMet}
        value={typed}
        error={accept.error}
        onChange={accept.clearError}
        onChangeText={setTyped}
      />
      {occasion && <OccasionBadges occasion={occasion} />}
    </Dialog>
  );
}
