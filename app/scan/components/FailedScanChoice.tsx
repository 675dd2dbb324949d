import type { ReactElement } from "react";

import { ChoiceRow, Panel, Section } from "@/components";
import { useNow } from "@/hooks/useNow";
import { useDevice } from "@/hooks/useServices";
import type { PendingScan } from "@/services/exchange/exchangeState";
import { formatMoment } from "@/utils/dates/dates";

import type { FailedScans } from "../useFailedScans";
import type { KeepDraft } from "../useKeepDraft";
import { textOf } from "../wording";

interface Props {
  failed: FailedScans;
  draft: KeepDraft;
}

export function FailedScanChoice({ failed, draft }: Props): ReactElement | null {
  const { locale } = useDevice();
  const now = useNow();
  const { howMet, earlierScanId } = draft.choices;
  if (failed.offered.length === 0) return null;

  function toggle(scan: PendingScan): void {
    if (scan.id === earlierScanId) return failed.choose(null);
    failed.choose(scan);
    // What has been typed here stays, after the scan's own line.
    const needsLine = draft.isEdited && !scan.isSuggestion && !howMet.includes(scan.howMet);
    if (needsLine) draft.setHowMet([scan.howMet, howMet].filter(Boolean).join(". "));
  }

  return (
    <Section label="Is this who you tried to scan?">
      <Panel>
        {failed.offered.map((scan) => (
          <ChoiceRow
            key={scan.id}
            role="checkbox"
            title={textOf(scan)}
            subtitle={formatMoment(Date.parse(scan.scannedAt), now, locale)}
            lines={2}
            checked={scan.id === earlierScanId}
            onPress={() => toggle(scan)}
          />
        ))}
      </Panel>
    </Section>
  );
}
