import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Dialog, IconButton, Row } from "@/components";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useNow } from "@/hooks/useNow";
import { useAccount, useDevice } from "@/hooks/useServices";
import type { PendingScan } from "@/services/exchange/exchangeState";
import { formatMoment } from "@/utils/dates/dates";
import { fullName } from "@/utils/people/fields";

import { usePersonWithToken } from "../usePersonWithToken";
import { useWaitingOutcome } from "../useWaitingOutcome";
import { linesOf } from "../wording";

interface Props {
  scan: PendingScan;
  /** Leaves out what will become of it, which the row that opens the list has said. */
  brief?: boolean;
}

export function WaitingScanRow({ scan, brief }: Props): ReactElement {
  const navigation = useNavigation();
  const { exchange } = useAccount();
  const { locale } = useDevice();
  const isNarrow = useIsNarrow();
  const known = usePersonWithToken(scan.token);
  const [title, ...lines] = [known ? fullName(known) : scan.name, linesOf(scan)].filter(Boolean);
  const time = formatMoment(Date.parse(scan.scannedAt), useNow(), locale);
  const outcome = useWaitingOutcome(known);
  const notes = [!brief && outcome, scan.sendBack && "Sends your card back."];
  const cancel = useConfirmation(() => exchange.dismiss(scan.id));
  return (
    <>
      <Row
        icon={isNarrow ? undefined : "time-outline"}
        overline={time}
        title={title}
        subtitle={[...lines, ...notes].filter(Boolean).join("\n")}
        onPress={() => navigation.navigate("EditScan", { scanId: scan.id })}
        control={
          <IconButton
            icon="close"
            color="muted"
            label={`Cancel the scan: ${title}, ${time}`}
            onPress={cancel.ask}
          />
        }
      />
      <Dialog
        destructive
        title="Cancel this scan?"
        message={`They won't be ${known ? "updated in" : "added to"} your book, and nothing is sent to them.`}
        confirmLabel="Cancel scan"
        cancelLabel="Keep it"
        {...cancel.dialog}
      />
    </>
  );
}
