import type { ReactElement } from "react";

import { Dialog, IconButton, IconDisc, Panel, Row } from "@/components";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useNow } from "@/hooks/useNow";
import { useAccount, useDevice } from "@/hooks/useServices";
import type { PendingScan } from "@/services/exchange/exchangeState";
import { formatMoment } from "@/utils/dates/dates";

import { useNameUnderCode } from "../useNameUnderCode";

function WaitingScan({ scan }: { scan: PendingScan }): ReactElement {
  const { exchange } = useAccount();
  const { locale } = useDevice();
  const isNarrow = useIsNarrow();
  const name = useNameUnderCode(scan.token);
  const title = name ?? scan.howMet;
  const time = formatMoment(Date.parse(scan.scannedAt), useNow(), locale);
  const outcome = `Will be ${name ? "updated" : "added"} when you're online.`;
  const cancel = useConfirmation(() => exchange.dismiss(scan.id));
  return (
    <>
      <Row
        leading={!isNarrow && <IconDisc name="time-outline" size={42} />}
        overline={time}
        title={title}
        subtitle={scan.sendBack ? `${outcome}\nSends your card back.` : outcome}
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
        message={`They won't be ${name ? "updated in" : "added to"} your book, and nothing is sent to them.`}
        confirmLabel="Cancel scan"
        cancelLabel="Keep it"
        {...cancel.dialog}
      />
    </>
  );
}

export function WaitingScans({ scans }: { scans: PendingScan[] }): ReactElement {
  return (
    <Panel>
      {scans.map((scan) => (
        <WaitingScan key={scan.id} scan={scan} />
      ))}
    </Panel>
  );
}
