import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import { Button, ErrorNotice, Icon, IconDisc, Panel, Row, Section, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount, useDevice } from "@/hooks/useServices";
import { CARD_TYPES, RECORD_TYPES } from "@/protocol/recordTypes";
import type { FailedChange } from "@/services/sync/outbox";
import { fullName } from "@/utils/people/fields";

// A refusal starts with the protocol's name for the field, such as "emails.0.address: ".
const FIELD_PATH = /^[\w.]+: /;

function FailedRow({ change: { type, id, message } }: { change: FailedChange }): ReactElement {
  const { book } = useAccount();
  const navigation = useNavigation();
  const person = useStore(book.store, () => book.get(id));

  function subject(): { title: string; onPress?: () => void } {
    const title = RECORD_TYPES[type].name;
    if (CARD_TYPES.includes(type))
      return {
        title,
        onPress: () => navigation.navigate("Tabs", { screen: "MyCard" }, { pop: true }),
      };
    if (!person) return { title };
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
  const { failed, failedCount } = useStore(sync.store);

  const retrying = useAction(async () => {
    await sync.retryFailed();
    if (sync.store.getState().failed.length > 0)
      showToast("Some changes were refused again.", "danger");
  });

  if (failed.length === 0) return null;
  const unlisted = failedCount - failed.length;
  return (
    <Section label="Not synced · saved only on this phone">
      <Panel>
        {failed.map((change) => (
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
