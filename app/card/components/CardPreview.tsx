import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CardFace, Section } from "@/components";
import type { CardValues, SharedCard } from "@/protocol/card";
import { ALL_ON, shareCard } from "@/protocol/sharing";

import { Unseen } from "./Unseen";

interface Props {
  shared: SharedCard;
  values: CardValues;
}

/** Always as tall as with every switch on, so that the switches under it never move. */
export function CardPreview({ shared, values }: Props): ReactElement {
  const fullest = shareCard(shared.ownerId, { values, switches: ALL_ON }) ?? shared;
  return (
    <Section label="What a scanner receives">
      <View>
        <Unseen>
          <CardFace card={fullest} />
        </Unseen>
        <CardFace card={shared} style={StyleSheet.absoluteFill} />
      </View>
    </Section>
  );
}
