import type { Change } from "@/protocol/changes";
import { bytesOf, LIMITS } from "@/protocol/limits";
import { recordKey } from "@/protocol/recordTypes";
import type { Store } from "@/server/store";

import { mainTokenOf } from "./cards";
import { inboxVersionOf, pendingSwapIds, settleSwaps } from "./swaps";
import type { Tables } from "./tables";

const isPerson = ({ type }: Change) => type === "person";

/** As many of the first rows as fit, and at least one. */
function fitted(rows: { seq: number; change: Change }[], bytes: number) {
  let sum = 0;
  const page = rows
    .slice(0, LIMITS.pullChanges)
    .filter(
      ({ change }, index) => (sum <= bytes && (sum += bytesOf(change)) <= bytes) || index === 0,
    );
  const json = JSON.stringify(page.map(({ change }) => change));
  return { json, cutAt: page.length < rows.length ? page.at(-1)!.seq : undefined };
}

export function recordStore(tables: Tables): Store["records"] {
  const { accountOf, recordsOf, write } = tables;
  return {
    async push(userId, changes, plan) {
      const account = accountOf(userId);
      const { counter, livingPeople, bookBytes, epoch } = account;
      const held = [
        ...changes
          .filter(isPerson)
          .flatMap((one) => account.records.get(recordKey(one))?.change ?? []),
        ...(changes.every(isPerson) ? [] : recordsOf(userId).filter((one) => !isPerson(one))),
      ];
      const planned = plan({
        counter,
        epoch,
        livingPeople,
        bookBytes,
        held: held.map((one) => ({
          ...one,
          payloadBytes: one.payload ? bytesOf(one.payload) : null,
        })),
        pendingSwapIds: pendingSwapIds(
          tables,
          userId,
          changes.map(({ id }) => id),
        ),
      });
      for (const { type, id, updatedAt, version, payloadJson } of planned.writes) {
        const payload = JSON.parse(payloadJson ?? "null");
        write(account, { type, id, updatedAt, version, deleted: !payload, payload } as Change);
      }
      account.livingPeople = planned.livingPeople;
      account.bookBytes = planned.bookBytes;
      settleSwaps(tables, userId, planned);
      return planned;
    },
    async pull(userId, { since, bytes, deletedSince, people }) {
      const { records, counter, epoch } = accountOf(userId);
      const wanted = [...records.values()].filter(
        ({ seq, change }) =>
          seq > since && (!isPerson(change) || (people && (!change.deleted || seq > deletedSince))),
      );
      const { json, cutAt } = fitted(wanted, bytes);
      return {
        changesJson: json,
        cursor: cutAt ?? counter,
        counter,
        epoch,
        inboxVersion: inboxVersionOf(tables, userId),
        cardToken: mainTokenOf(tables, userId),
      };
    },
    async read(userId, keys, bytes) {
      const { records } = accountOf(userId);
      return fitted(
        keys.flatMap((key) => records.get(recordKey(key)) ?? []),
        bytes,
      ).json;
    },
    async startEpoch(userId, epoch) {
      accountOf(userId).epoch = epoch;
    },
  };
}
