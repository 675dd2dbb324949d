import type { ReactElement } from "react";

import { Dialog, IconButton, IconDisc, Panel, Row } from "@/components";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useAccount } from "@/hooks/useServices";
import type { PendingScan } from "@/services/exchange/queues";

function WaitingScan({ scan }: { scan: PendingScan }): ReactElement {
  const { exchange } = useAccount();
  const cancel = useConfirmation(() => exchange.dismiss(scan.id));
  return (
    <>
      <Row
        leading={<IconDisc name="time-outline" size={42} />}
        title={scan.howMet}
        subtitle="Will be added when you're online."
        lines={2}
        control={
          <IconButton
            icon="close"
            color="muted"
            label={`Cancel the scan: ${scan.howMet}`}
            onPress={cancel.ask}
          />
        }
      />
      <Dialog
        destructive
        title="Cancel this scan?"
        message="They won't be added to your book, and nothing is sent to them."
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
