import type { ReactElement } from "react";

import { CardFace } from "@/components";
import { receiveCard, type CardReceipt } from "@/utils/card/receive";

import type { KeepDraft } from "../useKeepDraft";
import { BookMatch } from "./BookMatch";

interface Props {
  receipt: CardReceipt;
  draft: KeepDraft;
}

export function ReceivedCard({ receipt, draft }: Props): ReactElement {
  return (
    <>
      <CardFace card={receipt.card} />
      <BookMatch draft={draft} preview={(person) => receiveCard(person, receipt)} />
    </>
  );
}
