import { LIMITS } from "@/protocol/limits";
import { recordKey } from "@/server/rules/push";
import type { Store } from "@/server/store";

import type { Tables } from "./tables";

export function recordStore(tables: Tables): Store["records"] {
  const { accounts, accountOf, write } = tables;
  return {
    async push(userId, changes, plan) {
      const account = accountOf(userId);
      const planned = plan({
        counter: account.counter,
        livingPeople: account.livingPeople,
        stamps: changes.flatMap((change) => account.records.get(recordKey(change))?.change ?? []),
        pendingSwapIds: account.inbox.map(({ id }) => id),
      });
      for (const change of planned.writes) write(account, change);
      account.livingPeople = planned.livingPeople;
      const answered = new Set(planned.swapAnswers.map(({ id }) => id));
      account.inbox = account.inbox.filter(({ id }) => !answered.has(id));
      for (const field of planned.switchedOff) {
        for (const swap of [...accounts.values()].flatMap(({ inbox }) => inbox)) {
          if (swap.senderId === userId) delete swap.snapshot[field];
        }
      }
      return planned;
    },
    async pull(userId, since) {
      const { records, counter, cardToken } = accountOf(userId);
      const page: string[] = [];
      let bytes = 0;
      let cursor = counter;
      for (const { seq, change } of records.values()) {
        if (seq <= since) continue;
        const json = JSON.stringify(change);
        bytes += Buffer.byteLength(json);
        if (page.length === LIMITS.pullChanges || bytes > LIMITS.pullBytes) break;
        page.push(json);
        cursor = seq;
      }
      return { changesJson: `[${page.join()}]`, cursor, more: cursor < counter, cardToken };
    },
  };
}
