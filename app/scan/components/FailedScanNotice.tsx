import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Dialog, Notice, useToastedAction } from "@/components";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useAccount } from "@/hooks/useServices";
import type { PendingScan } from "@/services/exchange/exchangeState";
import { canRetry, holdsTypedText } from "@/services/exchange/pendingScans";
import { fullName } from "@/utils/people/fields";

import { usePersonWithToken } from "../usePersonWithToken";
import { textOf, whereTextIsKept } from "../wording";

export function FailedScanNotice({ scan }: { scan: PendingScan }): ReactElement {
  const navigation = useNavigation();
  const { exchange } = useAccount();
  const known = usePersonWithToken(scan.token);
  const retry = useToastedAction(() => exchange.retry(scan.id));
  const dismiss = useToastedAction(() => exchange.dismiss(scan.id));
  const discard = useConfirmation(() => exchange.dismiss(scan.id));

  const isLineSaved = scan.lineKeptFor === "entry";
  const result = known ? `didn't update ${fullName(known)}'s details` : "added nobody";
  const sentences = [
    `This scan ${result}${scan.sendBack ? ", and your card wasn't sent back" : ""}.`,
    scan.failure?.message,
    isLineSaved && whereTextIsKept(scan),
  ];
  const actions = [
    canRetry(scan) && { label: "Try again", onPress: retry },
    !isLineSaved && {
      label: "Add by hand",
      onPress: () => navigation.navigate("AddByHand", { scanId: scan.id }),
    },
    { label: "Dismiss", onPress: holdsTypedText(scan) ? discard.ask : dismiss },
  ];

  return (
    <>
      <Notice
        tone="warning"
        title={textOf(scan)}
        message={sentences.filter(Boolean).join(" ")}
        actions={actions.filter((action) => action !== false)}
      />
      <Dialog
        destructive
        title="Discard what you wrote?"
        message={`“${textOf(scan)}” isn't saved with anyone in your book.`}
        confirmLabel="Discard"
        cancelLabel="Keep it"
        {...discard.dialog}
      />
    </>
  );
}
