import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Notice, showToast, useToastedAction } from "@/components";
import { useAccount } from "@/hooks/useServices";
import type { DuplicatePair } from "@/services/book/bookIndex";
import { isWaiting, type OutgoingSwap, type PendingScan } from "@/services/exchange/exchangeState";
import { fullName } from "@/utils/people/fields";

import { useNameUnderCode } from "../useNameUnderCode";
import { WaitingScans } from "./WaitingScans";

function CombineOffer({ kept, other, sameCard }: DuplicatePair): ReactElement {
  const navigation = useNavigation();
  const { book } = useAccount();
  const keepBoth = useToastedAction(() => book.edit(other, { ...other, resemblesId: undefined }));
  const combine = {
    label: "Combine",
    onPress: () =>
      navigation.navigate("PersonEdit", { personId: kept.id, combineWithId: other.id }),
  };
  return (
    <Notice
      icon="git-merge-outline"
      message={
        sameCard
          ? `${fullName(kept)} is in your book twice.`
          : `${fullName(other)}, added from a scan, has the same phone or email as ${fullName(kept)}.`
      }
      actions={sameCard ? [combine] : [combine, { label: "Keep both", onPress: keepBoth }]}
    />
  );
}

interface QueuedProps<Item> {
  item: Item;
  onRemove: () => void;
}

function FailedScan({ item, onRemove }: QueuedProps<PendingScan>): ReactElement {
  const navigation = useNavigation();
  const name = useNameUnderCode(item.token);
  const result = name ? `didn't update ${name}` : "added nobody";
  const cardBack = item.sendBack ? ", and your card wasn't sent back" : "";
  const dismiss = { label: "Dismiss", onPress: onRemove };
  const addByHand = {
    label: "Add by hand",
    onPress: () => navigation.navigate("PersonEdit", { failedScanId: item.id }),
  };
  return (
    <Notice
      tone="warning"
      title={item.howMet}
      message={`This scan ${result}${cardBack}. ${item.failure?.message}`}
      actions={name ? [dismiss] : [addByHand, dismiss]}
    />
  );
}

function UnsentCard({ item, onRemove }: QueuedProps<OutgoingSwap>): ReactElement {
  const { failure, recipientName } = item;
  const { exchange, sync } = useAccount();
  const cancel = useToastedAction(async () => {
    await exchange.dismiss(item.id);
    showToast("No more tries. A card that already got through stays theirs.", "info");
  });
  const isStalled = useStore(sync.store, ({ problem }) => problem !== null);
  if (failure) {
    return (
      <Notice
        tone="warning"
        title={`Your card didn't reach ${recipientName}`}
        message={failure.message}
        actions={[{ label: "Dismiss", onPress: onRemove }]}
      />
    );
  }
  if (!isStalled) {
    return <Notice icon="time-outline" message={`Sending your card to ${recipientName}…`} />;
  }
  return (
    <Notice
      icon="time-outline"
      message={`Your card goes to ${recipientName} when you're online.`}
      actions={[{ label: "Cancel", onPress: cancel }]}
    />
  );
}

/** What exchanges have left for the user to see in Book. */
export function ExchangeNotices(): ReactElement {
  const { book, exchange } = useAccount();
  const { scans, swaps } = useStore(exchange.store);
  const duplicate = useStore(book.store, ({ duplicates }) => duplicates[0]);
  const remove = useToastedAction((id: string) => exchange.dismiss(id));
  const waiting = scans.filter(isWaiting);
  const failed = scans.filter((scan) => !isWaiting(scan));

  return (
    <>
      {failed.map((item) => (
        <FailedScan key={item.id} item={item} onRemove={() => remove(item.id)} />
      ))}
      {swaps.map((item) => (
        <UnsentCard key={item.id} item={item} onRemove={() => remove(item.id)} />
      ))}
      {duplicate && <CombineOffer {...duplicate} />}
      {waiting.length > 0 && <WaitingScans scans={waiting} />}
    </>
  );
}
