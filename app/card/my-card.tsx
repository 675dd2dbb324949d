import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { FirstSync, Notice, Screen, SwapCount } from "@/components";
import { SPACE } from "@/constants/theme";
import { useAccount } from "@/hooks/useServices";
import { shareCard } from "@/protocol/sharing";
import { isSame } from "@/utils/same";

import { CodePanel } from "./components/CodePanel";
import { NameFirst } from "./components/NameFirst";
import { RegenerateTile } from "./components/RegenerateTile";
import { ShareTile } from "./components/ShareTile";
import { Tile } from "./components/Tile";
import { useCodeView } from "./useCodeView";
import { useWatchForCards } from "./useShowingCode";

function MyCard(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const { card, onServer } = useStore(account.card.store);
  const isFetched = useStore(account.code.store, ({ live }) => live !== null);
  const offline = useStore(account.sync.store, (state) => state.offline);
  const view = useCodeView();
  const wanted = shareCard(account.user.id, card);
  const shared = shareCard(account.user.id, onServer);

  if (!isFetched) return <FirstSync awaited="card" />;
  if (!wanted) return <NameFirst />;
  const isLive = view.status === "live";
  return (
    <>
      <CodePanel name={wanted.displayName} view={view} shared={shared} />
      {isLive && offline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="You're offline. This is your last code: scans resolve once both phones are online."
        />
      )}
      {isLive && !isSame(wanted, shared) && (
        <Notice icon="time-outline" message="Your latest changes haven't reached your code yet." />
      )}
      <View style={styles.tiles}>
        <Tile
          icon="options-outline"
          label="Card settings"
          onPress={() => navigation.navigate("CardSettings")}
        />
        <ShareTile card={wanted} token={isLive ? view.token : undefined} />
        <RegenerateTile />
      </View>
      <Notice icon="lock-closed-outline" message="Evermet keeps no list of who scans you." />
    </>
  );
}

export function MyCardScreen(): ReactElement {
  useWatchForCards();
  return (
    <Screen title="My card" subtitle="Let someone scan this with Evermet" actions={<SwapCount />}>
      <MyCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
