import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Notice, useToastedAction } from "@/components";
import { useAccount, useDevice } from "@/hooks/useServices";
import { toldApartFrom, type DuplicatePair } from "@/utils/identity/duplicates";
import { fullName } from "@/utils/people/fields";
import { formatCount } from "@/utils/text/count";

function describePair({ kept, other, cause }: DuplicatePair): string {
  const [name, otherName] = [fullName(kept), fullName(other)];
  if (cause === "sameCard") return `${name} is in your book twice.`;
  if (cause === "importedApart") return `${name} was imported on two phones.`;
  if (name === otherName) return `${name} may be in your book twice.`;
  return `${otherName} and ${name} may be the same person.`;
}

function PairNotice({ pair, others }: { pair: DuplicatePair; others: number }): ReactElement {
  const navigation = useNavigation();
  const { book } = useAccount();
  const { languageTag } = useDevice().locale;
  const { kept, other, cause } = pair;
  const keepBoth = {
    label: "Keep both",
    onPress: useToastedAction(() => book.edit(other, toldApartFrom(other, kept.id))),
  };
  const combine = {
    label: "Combine",
    onPress: () =>
      navigation.navigate("PersonEdit", { personId: kept.id, combineWithId: other.id }),
  };
  const rest = others > 0 ? ` ${formatCount(others, "more pair", languageTag)} to check.` : "";
  return (
    <Notice
      icon="git-merge-outline"
      message={describePair(pair) + rest}
      actions={cause === "sameCard" ? [combine] : [combine, keepBoth]}
    />
  );
}

/** Offers to combine entries that may be one person, a pair at a time. */
export function CombineOffer(): ReactElement | null {
  const pairs = useStore(useAccount().book.store, ({ duplicates }) => duplicates);
  return pairs[0] ? <PairNotice pair={pairs[0]} others={pairs.length - 1} /> : null;
}
