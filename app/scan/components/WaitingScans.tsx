import { useState, type ReactElement } from "react";

import { Dialog, IconButton, IconDisc, Panel, Row } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount } from "@/hooks/useServices";
import type { PendingScan } from "@/services/exchange/queues";

function WaitingScan({ scan }: { scan: PendingScan }): ReactElement {
  const { exchange } = useAccount();
  const [isAsking, setAsking] = useState(false);
  const cancel = useAction(() => exchange.dismiss(scan.id));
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
            onPress={() => setAsking(true)}
          />
        }
      />
      <Dialog
        destructive
        visible={isAsking}
        title="Cancel this scan?"
        message="They won't be added to your book, and nothing is sent to them."
        confirmLabel="Cancel scan"
        cancelLabel="Keep it"
        error={cancel.error}
        onConfirm={cancel.run}
        onCancel={() => setAsking(false)}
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
