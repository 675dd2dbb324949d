import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { CardFace, Section } from "@/components";
import { useAccount } from "@/hooks/useServices";
import { ALL_ON, shareCard } from "@/protocol/sharing";

import { Unseen } from "./Unseen";

/** Always as tall as with every switch on, so that the switches under it never move. */
export function CardPreview(): ReactElement | null {
  const account = useAccount();
  const { card } = useStore(account.card.store);
  const shared = shareCard(account.user.id, card);
  const fullest = shareCard(account.user.id, { ...card, switches: ALL_ON });
  if (!shared || !fullest) return null;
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
