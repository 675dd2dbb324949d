import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { Notice } from "@/components";

// Of about one length, since a notice that grew would move the boxes under it.
const NOTICES = {
  fetching: {
    icon: "time-outline",
    message: "Fetching their card… Save now, and it follows later.",
  },
  offline: {
    tone: "warning",
    icon: "cloud-offline-outline",
    message: "No connection. Save now, and their card follows.",
  },
  unavailable: { tone: "warning", message: "No answer yet. Save now, and their card follows." },
  refused: { tone: "warning", message: "This code gives no card. Shorten your text to keep it." },
  found: { icon: "arrow-down", message: "Their card has arrived, and is shown below." },
} as const;

/** Stands for a card while it is on its way or can't be fetched, and if it came late. */
export function AwaitedCard({ status }: { status: keyof typeof NOTICES }): ReactElement {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View style={{ minHeight }} onLayout={(event) => setMinHeight(event.nativeEvent.layout.height)}>
      <Notice {...NOTICES[status]} />
    </View>
  );
}
