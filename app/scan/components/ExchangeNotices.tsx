import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Icon, IconDisc, Panel, Row, type IconName } from "@/components";
import type { Tone } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useAccount, useDevice } from "@/hooks/useServices";
import { isWaiting } from "@/services/exchange/exchangeState";

import { useWaitingOutcome } from "../useWaitingOutcome";
import { FailedScanNotice } from "./FailedScanNotice";
import { OutgoingSwapNotice } from "./OutgoingSwapNotice";
import { WaitingScanRow } from "./WaitingScanRow";

const MOST_UNFOLDED = 2;

interface FoldProps {
  icon: IconName;
  tone?: Tone;
  /** Follows the count. */
  title: string;
  subtitle?: string;
  children: ReactElement[];
}

/** Shows a few children as they are, and more as one row that opens their list. */
function Fold({ icon, tone, title, subtitle, children }: FoldProps): ReactElement {
  const navigation = useNavigation();
  const { languageTag } = useDevice().locale;
  const isNarrow = useIsNarrow();
  if (children.length <= MOST_UNFOLDED) return <>{children}</>;
  return (
    <Panel>
      <Row
        leading={!isNarrow && <IconDisc name={icon} tone={tone} />}
        title={`${children.length.toLocaleString(languageTag)} ${title}`}
        subtitle={subtitle}
        accessory={<Icon name="chevron-forward" color="muted" />}
        onPress={() => navigation.navigate("WaitingScans")}
      />
    </Panel>
  );
}

/** What exchanges have left for the user to see in Book. */
export function ExchangeNotices(): ReactElement {
  const { scans, swaps } = useStore(useAccount().exchange.store);
  const failedScans = scans.filter((scan) => !isWaiting(scan));
  const outcome = useWaitingOutcome();
  const hasFailedSwap = !swaps.every(isWaiting);

  return (
    <>
      <Fold
        icon="warning-outline"
        tone="warning"
        title="scans failed"
        subtitle="What you wrote is kept."
      >
        {failedScans.map((scan) => (
          <FailedScanNotice key={scan.id} scan={scan} />
        ))}
      </Fold>
      <Fold
        icon="swap-horizontal"
        tone={hasFailedSwap ? "warning" : "info"}
        title="people don't have your card yet"
        subtitle={hasFailedSwap ? "It can't reach some of them." : undefined}
      >
        {swaps.map((swap) => (
          <OutgoingSwapNotice key={swap.id} swap={swap} />
        ))}
      </Fold>
      <Fold icon="time-outline" title="scans waiting" subtitle={outcome}>
        {scans.filter(isWaiting).map((scan) => (
          <Panel key={scan.id}>
            <WaitingScanRow scan={scan} />
          </Panel>
        ))}
      </Fold>
    </>
  );
}
