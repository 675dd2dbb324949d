import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Notice } from "@/components";
import { useServices } from "@/hooks/useServices";

/** Tells someone who came by a card link that signing in leads on to it. */
export function WaitingCardNotice(): ReactElement | null {
  const count = useStore(useServices().openedLinks.store, ({ tokens }) => tokens.length);
  if (count === 0) return null;
  return (
    <Notice
      icon="id-card-outline"
      message={
        count === 1
          ? "A card is waiting. It opens once you have signed in."
          : `${count} cards are waiting. They open once you have signed in.`
      }
    />
  );
}
