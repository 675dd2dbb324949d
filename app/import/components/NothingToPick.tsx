import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button, EmptyState, ErrorNotice, LoadingState } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useDevice } from "@/hooks/useServices";
import type { ContactList } from "@/services/import/contactList";

function NextStep({ label, step }: { label: string; step: () => Promise<void> }): ReactElement {
  const { run, busy, error } = useAction(step);
  return (
    <>
      <ErrorNotice message={error} />
      <Button label={label} busy={busy} onPress={run} />
    </>
  );
}

/** Why no contacts are listed, and what to do about it. */
export function NothingToPick({ list }: { list: ContactList }): ReactElement {
  const { links } = useDevice();
  const { access, reading } = useStore(list.store);

  if (reading === "underWay") return <LoadingState message="Opening your address book…" />;
  if (reading === "failed") {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title="Couldn't read your contacts"
        message="Your phone's address book didn't answer. Nothing in your book has changed."
      >
        <NextStep label="Try again" step={() => list.refresh()} />
      </EmptyState>
    );
  }
  if (access === "undetermined") {
    return (
      <EmptyState
        icon="people"
        title="Bring in people you know"
        message="Evermet needs to read your contacts to list them here. Those you don't tick are never saved or sent anywhere, and your address book is never changed."
      >
        <NextStep label="Continue" step={() => list.requestAccess()} />
      </EmptyState>
    );
  }
  if (access === "denied") {
    return (
      <EmptyState
        icon="lock-closed"
        tone="warning"
        title="Contacts access is off"
        message="Evermet needs to read your contacts so that you can pick who comes in. Allow it in your phone's settings, then come back."
      >
        <NextStep label="Open settings" step={() => links.openSystemSettings()} />
      </EmptyState>
    );
  }
  return access === "limited" ? (
    <EmptyState
      icon="people"
      title="No contacts chosen yet"
      message="Your phone shows Evermet only the contacts that you choose for it."
    >
      <NextStep label="Choose more" step={() => list.chooseMore()} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="people"
      title="Your address book is empty"
      message="If your contacts are in an online account, switch them on in your phone's settings."
    >
      <NextStep label="Check again" step={() => list.refresh()} />
    </EmptyState>
  );
}
