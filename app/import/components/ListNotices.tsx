import type { ReactElement } from "react";
import { useStore } from "zustand";

import { ErrorNotice, Notice } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount } from "@/hooks/useServices";
import type { ContactImport } from "@/services/import/contactImport";

import { SkippedNotice } from "./SkippedNotice";

/** Says so whenever the list, or the marks on it, may be incomplete. */
export function ListNotices({ visit }: { visit: ContactImport }): ReactElement {
  const { addressBook, list } = visit;
  const file = useStore(list.store, ({ source }) => source?.file);
  const isLimited = useStore(addressBook.store, ({ access }) => access === "limited");
  const hasFailed = useStore(list.store, ({ reading }) => reading === "failed");
  const isDownloading = useStore(useAccount().sync.store, ({ downloading }) => downloading);
  const chooseMore = useAction(() => addressBook.chooseMore());

  return (
    <>
      {isLimited && !file && (
        <Notice
          icon="shield-checkmark-outline"
          message="Your phone shows Evermet only the contacts that you chose for it."
          actions={[{ label: "Choose more", onPress: chooseMore.run }]}
        />
      )}
      <ErrorNotice message={chooseMore.error} />
      <SkippedNotice file={file} />
      {hasFailed && (
        <Notice
          tone="warning"
          message="Some of your contacts couldn't be read, so this list may be incomplete."
          actions={[{ label: "Try again", onPress: () => addressBook.refresh() }]}
        />
      )}
      {isDownloading && (
        <Notice
          tone="warning"
          message="Your book isn't all here yet. Wait for it, so that no one comes in twice."
        />
      )}
    </>
  );
}
