import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { FirstSync, Icon, Notice, Panel, Row, Screen, SwapCount } from "@/components";
import { SPACE } from "@/constants/theme";
import { useCodes } from "@/hooks/useCodes";
import { useAccount } from "@/hooks/useServices";
import { shareCard } from "@/protocol/sharing";
import { isSame } from "@/utils/same";

import { CodePanel } from "./components/CodePanel";
import { LiveCode } from "./components/LiveCode";
import { RegenerateTile } from "./components/RegenerateTile";
import { SetupForm } from "./components/SetupForm";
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

  if (!isFetched || !wanted) return <FirstSync awaited="card" />;
  const isLive = view.status === "live";
  return (
    <>
      <CodePanel name={wanted.displayName} shared={shared} lead="A scan shares">
        <LiveCode view={view} />
      </CodePanel>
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
      <Panel>
        <Row
          icon="camera-outline"
          title="For any camera"
          subtitle="If they don't have Evermet"
          accessory={<Icon name="chevron-forward" color="muted" />}
          onPress={() => navigation.navigate("PlainCode")}
        />
      </Panel>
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
  if (useCodes().needsSetup) return <SetupForm title="My card" />;
  return (
    <Screen title="My card" subtitle="Let someone scan this with Evermet" actions={<SwapCount />}>
      <MyCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
