import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { ErrorNotice, Notice } from "@/components";
import { SPACE } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useAccount } from "@/hooks/useServices";
import type { ContactList } from "@/services/import/contactList";

/** Says so whenever the list, or the marks on it, may be incomplete. */
export function ListNotices({ list }: { list: ContactList }): ReactElement | null {
  const isLimited = useStore(list.store, ({ access }) => access === "limited");
  const hasFailed = useStore(list.store, ({ reading }) => reading === "failed");
  const isDownloading = useStore(useAccount().sync.store, ({ downloading }) => downloading);
  const chooseMore = useAction(() => list.chooseMore());
  if (!isLimited && !hasFailed && !isDownloading) return null;

  return (
    <View style={styles.notices}>
      {isLimited && (
        <Notice
          icon="shield-checkmark-outline"
          message="Your phone shows Evermet only the contacts that you chose for it."
          actions={[{ label: "Choose more", onPress: chooseMore.run }]}
        />
      )}
      <ErrorNotice message={chooseMore.error} />
      {hasFailed && (
        <Notice
          tone="warning"
          message="Some of your contacts couldn't be read, so this list may be incomplete."
          actions={[{ label: "Try again", onPress: () => list.refresh() }]}
        />
      )}
      {isDownloading && (
        <Notice
          tone="warning"
          message="Your book isn't all here yet. Wait for it, so that no one comes in twice."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACE.sm, paddingBottom: SPACE.md },
});
