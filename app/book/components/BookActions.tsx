import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Chip, IconButton, Menu } from "@/components";
import { SPACE } from "@/constants/theme";
import { useAccount, useDevice } from "@/hooks/useServices";
import { formatCount } from "@/utils/text/count";

const DESTINATIONS = [
  { route: "Import", label: "Import", icon: "download-outline" },
  { route: "Export", label: "Export", icon: "share-outline" },
  { route: "Reminders", label: "Reminders", icon: "notifications-outline" },
  { route: "Account", label: "Account", icon: "person-outline" },
  { route: "SwapInbox", label: "Swap inbox", icon: "swap-horizontal" },
] as const;

/** The count of cards that were sent back, and the menu. */
export function BookActions(): ReactElement {
  const navigation = useNavigation();
  const { languageTag } = useDevice().locale;
  const swapCount = useStore(useAccount().inbox.store, (state) => state.swaps.length);
  const [menuOpen, setMenuOpen] = useState(false);

  const waiting = swapCount > 0 ? formatCount(swapCount, "card", languageTag) : undefined;
  const items = DESTINATIONS.map(({ route, ...item }) => ({
    ...item,
    badge: route === "SwapInbox" ? waiting : undefined,
    onPress: () => navigation.navigate(route),
  }));

  return (
    <>
      {!!waiting && (
        <Chip
          selected
          icon="swap-horizontal"
          label={waiting}
          aria-label={`${waiting} sent back`}
          onPress={() => navigation.navigate("SwapInbox")}
        />
      )}
      <IconButton
        icon="menu"
        label="Menu"
        size={28}
        onPress={() => setMenuOpen(true)}
        style={styles.menu}
      />
      <Menu visible={menuOpen} title="Menu" items={items} onClose={() => setMenuOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  menu: { marginEnd: -SPACE.sm },
});
