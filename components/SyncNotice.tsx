import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { useAccount, useDevice } from "@/hooks/useServices";
import { formatCount } from "@/utils/text/count";

import { Notice } from "./Notice";

/** Says when changes are staying on this phone: it is offline, sync fails, or some were refused. */
export function SyncNotice(): ReactElement | null {
  const { sync } = useAccount();
  const { languageTag } = useDevice().locale;
  const navigation = useNavigation();
  const offline = useStore(sync.store, (state) => state.offline);
  const isFailing = useStore(sync.store, (state) => state.isFailing);
  const failedCount = useStore(sync.store, (state) => state.failedCount);

  if (offline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message="Offline – changes saved on this phone"
      />
    );
  }
  if (!isFailing && failedCount === 0) return null;
  const message = isFailing
    ? "Sync isn't working. Changes are saved on this phone."
    : `${formatCount(failedCount, "change", languageTag)} couldn't be synced.`;
  const actions = [{ label: "Open Account", onPress: () => navigation.navigate("Account") }];
  return <Notice tone="warning" message={message} actions={actions} />;
}
