import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Notice, useToastedAction } from "@/components";
import { useAccount } from "@/hooks/useServices";
import type { DuplicatePair } from "@/services/book/bookIndex";
import { fullName } from "@/utils/people/fields";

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

/** What exchanges have left for the user to see in Book. */
export function ExchangeNotices(): ReactElement {
  const navigation = useNavigation();
  const { book, exchange, sync } = useAccount();
  const { scans, cardsBack } = useStore(exchange.store);
  const duplicate = useStore(book.store, ({ duplicates }) => duplicates[0]);
  const isStalled = useStore(sync.store, ({ problem }) => problem !== null);
  const dismiss = useToastedAction((id: string) => exchange.dismiss(id));
  const waiting = scans.filter(({ failure }) => !failure);

  return (
    <>
      {scans.map(
        ({ id, howMet, failure }) =>
          !!failure && (
            <Notice
              key={id}
              tone="warning"
              title={howMet}
              message={`This scan added nobody. ${failure}`}
              actions={[
                {
                  label: "Add by hand",
                  onPress: () => navigation.navigate("PersonEdit", { failedScanId: id }),
                },
                { label: "Dismiss", onPress: () => dismiss(id) },
              ]}
            />
          ),
      )}
      {cardsBack.map(({ id, recipientName, failure }) =>
        failure ? (
          <Notice
            key={id}
            tone="warning"
            title={`Your card didn't reach ${recipientName}`}
            message={failure}
            actions={[{ label: "Dismiss", onPress: () => dismiss(id) }]}
          />
        ) : (
          isStalled && (
            <Notice
              key={id}
              icon="time-outline"
              message={`Your card goes to ${recipientName} when you're online.`}
            />
          )
        ),
      )}
      {duplicate && <CombineOffer {...duplicate} />}
      {waiting.length > 0 && <WaitingScans scans={waiting} />}
    </>
  );
}
