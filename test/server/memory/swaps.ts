import { ApiError } from "@/server/errors";
import type { Store } from "@/server/store";

import type { Tables } from "./tables";

export function swapStore(tables: Tables): Store["swaps"] {
  const { partiesBySwapId, accountOf, cardOf, holderOf } = tables;
  return {
    async send({ id, senderId, recipientToken, createdAt }, snapshotOf) {
      const recipient = holderOf(recipientToken);
      if (!recipient) throw new ApiError("card_not_found");
      if (partiesBySwapId.has(id)) return;
      const snapshot = snapshotOf(cardOf(senderId));
      partiesBySwapId.set(id, [senderId, recipient.user.id]);
      recipient.inbox = recipient.inbox.filter((swap) => swap.senderId !== senderId);
      recipient.inbox.push({ id, senderId, createdAt, snapshot });
    },
    pendingFor: async (userId) => accountOf(userId).inbox,
  };
}
