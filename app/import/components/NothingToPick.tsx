import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button, EmptyState, ErrorNotice, LoadingState } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useDevice } from "@/hooks/useServices";
import type { ContactList } from "@/services/import/contactList";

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
      "Evermet needs to read your contacts to list them here. Those you don't tick are never saved or sent anywhere, and your address book is never changed.",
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
export function NothingToPick({ list }: { list: ContactList }): ReactElement {
  const { links } = useDevice();
  const { access, reading } = useStore(list.store);
  const reason = reading === "failed" ? reading : access;
  const step = useAction(() => {
    if (reason === "undetermined") return list.requestAccess();
    if (reason === "denied") return links.openSystemSettings();
    return reason === "limited" ? list.chooseMore() : list.refresh();
  });

  if (!reason || reading === "underWay") {
    return <LoadingState message="Opening your address book…" />;
  }
  const { nextStep, ...explanation } = REASONS[reason];
  return (
    <EmptyState {...explanation}>
      <ErrorNotice message={step.error} />
      <Button label={nextStep} busy={step.busy} onPress={step.run} />
    </EmptyState>
  );
}
