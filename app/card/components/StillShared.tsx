import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Notice } from "@/components";
import { SPACE } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useAccount } from "@/hooks/useServices";
import { SHARE_FIELDS } from "@/protocol/card";
import { stillSharedMessage } from "@/utils/card/describe";

import { Unseen } from "./Unseen";

/** Lies over the foot of the screen. In the layout, it would move the switches as it came and went. */
export function StillShared({ codeId }: { codeId: string }): ReactElement | null {
  const { card, sync } = useAccount();
  const { stillShared } = useStore(card.store).forCode(codeId);
  const isStalled = useStore(sync.store, ({ problem }) => problem !== null);
  const backgroundColor = usePalette().sheet;
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.md;
  if (!isStalled || stillShared.length === 0) return null;
  return (
    <View style={[styles.foot, { backgroundColor, paddingBottom }]}>
      <Notice tone="warning" message={`${stillSharedMessage(stillShared)}.`} />
    </View>
  );
}

/** Ends the content, so that its last row can be scrolled clear of the longest such notice. */
export function RoomForStillShared(): ReactElement {
  const { values } = useStore(useAccount().card.store);
  return (
    <Unseen>
      <Notice message={`${stillSharedMessage(SHARE_FIELDS.filter((field) => values[field]))}.`} />
    </Unseen>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
});
