import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button, EmptyState, ErrorNotice, LoadingState } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useDevice } from "@/hooks/useServices";
import type { ContactImport } from "@/services/import/contactImport";

import { LastImportRow } from "./LastImportRow";

const REASONS = {
  failed: {
    icon: "alert-circle-outline",
    tone: "danger",
    title: "Couldn't read your contacts",
    message: "Your phone's address book didn't answer. Nothing in your book has changed.",
    nextStep: "Try again",
  },
  undetermined: {
    icon: "people-outline",
    title: "Bring in people you know",
    message:
      "Evermet needs to read your contacts to list them here. Those you tick are saved to your book and synced to your account. Those you don't tick are never saved or sent anywhere.",
    nextStep: "Continue",
  },
  denied: {
    icon: "lock-closed-outline",
    tone: "warning",
    title: "Contacts access is off",
    message:
      "Evermet needs to read your contacts so that you can pick who comes in. Allow it in your phone's settings, then come back.",
    nextStep: "Open settings",
  },
  limited: {
    icon: "people-outline",
    title: "No contacts chosen yet",
    message: "Your phone shows Evermet only the contacts that you choose for it.",
    nextStep: "Choose more",
  },
  granted: {
    icon: "people-outline",
    title: "Your address book is empty",
    message: "If your contacts are in an online account, switch them on in your phone's settings.",
    nextStep: "Check again",
  },
} as const;

/** Why no contacts are listed, and what to do about it. */
export function NothingToPick({ visit }: { visit: ContactImport }): ReactElement {
  const { addressBook, file, list } = visit;
  const { links } = useDevice();
  const { access } = useStore(addressBook.store);
  const { source, reading } = useStore(list.store);
  const reason = reading === "failed" ? reading : access;
  const chooseFile = useAction(() => file.choose());
  const step = useAction(() => {
    if (reason === "undetermined") return addressBook.requestAccess();
    if (reason === "denied") return links.openSystemSettings();
    return reason === "limited" ? addressBook.chooseMore() : addressBook.refresh();
  });

  if (!reason || reading === "underWay") {
    return <LoadingState message={`Opening ${source?.file?.name ?? "your address book"}…`} />;
  }
  const { nextStep, ...explanation } = REASONS[reason];
  return (
    <>
      <LastImportRow visit={visit} />
      <EmptyState {...explanation}>
        <ErrorNotice message={step.error} />
        <Button label={nextStep} busy={step.busy} onPress={step.run} />
        <Button
          variant="secondary"
          icon="document-text-outline"
          label="From a file"
          busy={chooseFile.busy}
          onPress={chooseFile.run}
        />
      </EmptyState>
    </>
  );
}
