import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton, Menu, SwapCount, useSwapCountLabel } from "@/components";
import { SPACE } from "@/constants/theme";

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
  const waiting = useSwapCountLabel();
  const [menuOpen, setMenuOpen] = useState(false);

  const items = DESTINATIONS.map(({ route, ...item }) => ({
    ...item,
    badge: route === "SwapInbox" ? waiting : undefined,
    onPress: () => navigation.navigate(route),
  }));

  return (
    <>
      <SwapCount />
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
