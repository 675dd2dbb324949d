import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Button, Panel, Row, Screen, Text } from "@/components";
import { useAccount } from "@/hooks/useServices";
import { useSyncOnFocus } from "@/hooks/useSyncOnFocus";
import type { Person, PersonSource } from "@/protocol/person";
import { fullName } from "@/utils/people/fields";
import { hasUnknownSource } from "@/utils/people/payload";

import type { ScreenProps } from "../navigation/routes";
import { CardRefresh } from "./components/CardRefresh";
import { ContactPanel } from "./components/ContactPanel";
import { MeetingPanel } from "./components/MeetingPanel";
import { PersonMenu } from "./components/PersonMenu";
import { PersonMissing } from "./components/PersonMissing";

const NAME_THAT_FITS_HEADER = 26;

const SOURCES: Record<PersonSource, string> = {
  manual: "Added by hand",
  import: "Imported from contacts",
  scan: "Added from a scan",
  swap: "Added from a card sent back",
};

export function PersonDetailScreen({
  navigation,
  route,
}: ScreenProps<"PersonDetail">): ReactElement {
  const { personId } = route.params;
  const { book } = useAccount();
  // Someone who is deleted from here stays drawn while the screen slides away.
  const [departing, setDeparting] = useState<Person>();
  const person = useStore(book.store, () => book.get(personId)) ?? departing;
  useSyncOnFocus();
  if (!person) return <PersonMissing />;

  const name = fullName(person);
  const fitsHeader = name.length <= NAME_THAT_FITS_HEADER;
  const edit = (): void => navigation.navigate("PersonEdit", { personId });
  const addHowMet = (): void => navigation.navigate("PersonEdit", { personId, focusHowMet: true });
  return (
    <Screen
      key={personId}
      back
      title={name}
      wholeTitle={fitsHeader}
      subtitle={hasUnknownSource(person) ? undefined : SOURCES[person.source]}
      actions={
        <>
          <Button variant="plain" label="Edit" onPress={edit} />
          <PersonMenu person={person} onDeleting={setDeparting} />
        </>
      }
    >
      {!fitsHeader && (
        <Panel>
          <Row icon="person-outline" overline="Full name" title={name} />
        </Panel>
      )}
      <MeetingPanel person={person} onAdd={addHowMet} />
      <ContactPanel person={person} />
      {!!person.notes && (
        // A keyboard needs something to focus to scroll long notes.
        <Panel padded tabIndex={0}>
          <Text variant="caption" color="muted">
            Notes
          </Text>
          <Text selectable>{person.notes}</Text>
        </Panel>
      )}
      <CardRefresh person={person} />
    </Screen>
  );
}
