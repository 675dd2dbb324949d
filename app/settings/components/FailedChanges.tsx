import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button, ErrorNotice, Icon, IconDisc, Panel, Row, Section, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount, useDevice } from "@/hooks/useServices";
import type { FailedChange } from "@/services/sync/syncLog";
import { fullName } from "@/utils/people/fields";

// A full book can refuse thousands at once, all for the same reason.
const MOST_SHOWN = 10;
// A refusal starts with the protocol's name for the field, such as "emails.0.address: ".
const FIELD_PATH = /^[\w.]+: /;

function FailedRow({ change: { type, id, message } }: { change: FailedChange }): ReactElement {
  const { book } = useAccount();
  const navigation = useNavigation();
  const person = useStore(book.store, () => book.get(id));

  function subject(): { title: string; onPress?: () => void } {
    if (type === "swap") return { title: "Your answer to a card sent back" };
    if (type !== "person")
      return { title: "Your card", onPress: () => navigation.navigate("CardSettings") };
    if (!person) return { title: "Someone you deleted" };
    return {
      title: fullName(person),
      onPress: () => navigation.navigate("PersonDetail", { personId: id }),
    };
  }

  const { title, onPress } = subject();
  return (
    <Row
      leading={<IconDisc name="alert-circle-outline" tone="danger" />}
      title={title}
      subtitle={message.replace(FIELD_PATH, "")}
      accessory={onPress && <Icon name="chevron-forward" color="muted" />}
      onPress={onPress}
    />
  );
}

/** What the server refused, and why. Each stays on this phone until it is taken. */
export function FailedChanges(): ReactElement | null {
  const { sync } = useAccount();
  const { languageTag } = useDevice().locale;
  const failed = useStore(sync.store, (state) => state.failed);

  const retrying = useAction(async () => {
    await sync.retryFailed();
    if (sync.store.getState().failed.length > 0)
      showToast("Some changes were refused again.", "danger");
  });

  if (failed.length === 0) return null;
  const unlisted = failed.length - MOST_SHOWN;
  return (
    <Section label="Not synced · saved only on this phone">
      <Panel>
        {failed.slice(0, MOST_SHOWN).map((change) => (
          <FailedRow key={`${change.type} ${change.id}`} change={change} />
        ))}
        {unlisted > 0 && (
          <Row title={`And ${unlisted.toLocaleString(languageTag)} more`} titleColor="muted" />
        )}
      </Panel>
      <ErrorNotice message={retrying.error} />
      <Button
        variant="secondary"
        icon="refresh-outline"
        label="Retry"
        busy={retrying.busy}
        onPress={retrying.run}
      />
    </Section>
  );
}
