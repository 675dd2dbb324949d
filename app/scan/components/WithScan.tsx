import { useState, type ReactElement } from "react";

import { EmptyState, Screen } from "@/components";
import { useAccount } from "@/hooks/useServices";
import type { PendingScan } from "@/services/exchange/exchangeState";

interface Props {
  scanId: string;
  children: (scan: PendingScan) => ReactElement;
}

/** Gives a form its scan as it was on opening, so that a sync can't take the form away. */
export function WithScan({ scanId, children }: Props): ReactElement {
  const { exchange } = useAccount();
  const [scan] = useState(() => exchange.scanWithId(scanId));
  if (scan) return children(scan);
  return (
    <Screen back title="Scan">
      <EmptyState icon="time-outline" title="This scan is no longer waiting" />
    </Screen>
  );
}
