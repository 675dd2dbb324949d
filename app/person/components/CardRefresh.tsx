import type { ReactElement } from "react";

import { Button, ErrorNotice, Notice, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount, useDevice } from "@/hooks/useServices";
import type { Person } from "@/protocol/person";
import { Refusal } from "@/services/errors";
import { cardDifferencesOf } from "@/utils/card/cardDifferences";
import { formatCount } from "@/utils/text/count";

function RefreshButton({ person }: { person: Person }): ReactElement {
  const { book, exchange } = useAccount();
  const { languageTag } = useDevice().locale;
  const refresh = useAction(async () => {
    const { length } = await exchange.refresh(person.id);
    const differences = cardDifferencesOf(book.get(person.id) ?? person, languageTag);
    const onCard = Object.values(differences).filter(Boolean).join(", ");
    const news = [
      length > 0 && `Updated ${formatCount(length, "detail", languageTag)} from their card.`,
      onCard && `Their card says ${onCard}. What you wrote stays.`,
    ].filter(Boolean);
    showToast(news.join(" ") || "Already up to date.", onCard ? "info" : "success");
  });
  const { failure } = refresh;

  return (
    <>
      {failure instanceof Refusal && failure.code === "card_not_found" ? (
        <Notice
          tone="warning"
          message={`${failure.message} Scan their new one to get their latest details.`}
        />
      ) : (
        <ErrorNotice message={refresh.error} />
      )}
      <Button
        variant="secondary"
        icon="refresh-outline"
        label="Refresh from card"
        busy={refresh.busy}
        onPress={refresh.run}
      />
    </>
  );
}

/** Refresh for an entry whose code was scanned, and for one from a swap the reason that it has none. */
export function CardRefresh({ person }: { person: Person }): ReactElement | null {
  if (person.cardToken) return <RefreshButton person={person} />;
  if (!person.linkedCardOwnerId) return null;
  return (
    <Notice message="A card sent back comes without a code, so it can't be refreshed. Scan their code to get later changes." />
  );
}
