import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Avatar, Badge, PanelSlice, Row, SectionLabel } from "@/components";
import { SPACE } from "@/constants/theme";
import type { Person } from "@/protocol/person";
import { birthdayCountdown } from "@/utils/birthdays/countdown";
import { birthdayOf, fullName } from "@/utils/people/fields";

interface Props {
  person: Person;
  subtitle: string;
  /** The letter that begins with this row. */
  heading: string | undefined;
  first: boolean;
  last: boolean;
  now: number;
  onOpen: (personId: string) => void;
}

export const PersonRow = memo(function PersonRow({
  person,
  subtitle,
  heading,
  first,
  last,
  now,
  onOpen,
}: Props): ReactElement {
  const name = fullName(person);
  const birthday = birthdayOf(person);
  const countdown = birthday && birthdayCountdown(birthday, now);

  return (
    <>
      {!!heading && (
        <View style={styles.heading}>
          <SectionLabel role="heading">{heading}</SectionLabel>
        </View>
      )}
      <PanelSlice first={first} last={last}>
        <Row
          leading={<Avatar name={name} />}
          title={name}
          subtitle={subtitle}
          lines={1}
          badge={
            countdown && (
              <Badge
                tone="warning"
                icon="gift-outline"
                label={countdown}
                aria-label={`Birthday: ${countdown}`}
              />
            )
          }
          onPress={() => onOpen(person.id)}
        />
      </PanelSlice>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.sm },
});
