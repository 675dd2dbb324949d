import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button, Notice, Panel, Row, Section, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";
import { useAccount, useDevice } from "@/hooks/useServices";
import { formatMoment } from "@/utils/dates/dates";

export function SyncSection(): ReactElement {
  const { sync } = useAccount();
  const { locale } = useDevice();
  const now = useNow();
  const { lastSyncedAt, pending, offline, problem } = useStore(sync.store);

  const syncing = useAction(async () => {
    await sync.now();
    const outcome = sync.store.getState();
    if (outcome.problem) showToast(outcome.problem, "danger");
    else if (outcome.failed.length > 0) showToast("Synced, but some changes were refused.", "info");
    else showToast("Everything is synced.");
  });

  return (
    <Section label="Sync">
      <Panel>
        <Row
          icon="time-outline"
          overline="Last synced"
          title={lastSyncedAt === null ? "Not yet" : formatMoment(lastSyncedAt, now, locale)}
        />
        <Row
          icon="cloud-upload-outline"
          overline="Pending changes"
          title={pending.toLocaleString(locale.languageTag)}
        />
      </Panel>
      {offline ? (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="You're offline. Your changes are safe on this phone, and sync when you reconnect."
        />
      ) : (
        problem !== null && (
          <Notice tone="warning" title="The last sync didn't finish" message={problem} />
        )
      )}
      <Button
        variant="secondary"
        icon="sync-outline"
        label="Sync now"
        busy={syncing.busy}
        onPress={syncing.run}
      />
    </Section>
  );
}
