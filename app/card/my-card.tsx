import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { FirstSync, Icon, Notice, Panel, Row, Screen, SwapCount, useIsCramped } from "@/components";
import { SPACE } from "@/constants/theme";
import { useCodes, type CodeWithCard } from "@/hooks/useCodes";
import { useAccount, useDevice } from "@/hooks/useServices";
import type { SharedCard } from "@/protocol/card";
import { shareCard } from "@/protocol/sharing";
import { endInWords } from "@/utils/card/codeEnd";
import { isSame } from "@/utils/same";

import { CodeChips } from "./components/CodeChips";
import { CodePanel } from "./components/CodePanel";
import { LiveCode } from "./components/LiveCode";
import { RegenerateTile } from "./components/RegenerateTile";
import { SetupForm } from "./components/SetupForm";
import { ShareTile } from "./components/ShareTile";
import { Tile } from "./components/Tile";
import { useCodeView } from "./useCodeView";
import { useWatchForSwaps } from "./useShowingCode";

function ChosenCode({ code, wanted }: { code: CodeWithCard; wanted: SharedCard }): ReactElement {
  const navigation = useNavigation();
  const { user, card, codes, sync } = useAccount();
  const { locale } = useDevice();
  const offline = useStore(sync.store, (state) => state.offline);
  const given = shareCard(user.id, useStore(card.store).forCode(code.id).onServer);
  const view = useCodeView(code);
  const isLive = view.status === "live";
  const until = code.endsAt && endInWords(code.endsAt, codes.now(), locale);
  return (
    <>
      <CodePanel
        name={wanted.displayName}
        shared={code.hasEnded ? null : given}
        lead={until ? `Until ${until}, a scan shares` : "A scan shares"}
      >
        <LiveCode code={code} view={view} />
      </CodePanel>
      {isLive && offline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="You're offline. This is your last code: scans resolve once both phones are online."
        />
      )}
      {isLive && !isSame(wanted, given) && (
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
          onPress={() => navigation.navigate("CardSettings", { codeId: code.id })}
        />
        <ShareTile code={code} card={wanted} isLive={isLive} />
        <RegenerateTile code={code} />
      </View>
      <Notice icon="lock-closed-outline" message="Evermet keeps no list of who scans you." />
    </>
  );
}

/** Changes when another screen picks a code, so that My card starts at the top to show it. */
function useScreenKey(chosenId: string | undefined): number {
  const isFocused = useIsFocused();
  const [seen, setSeen] = useState({ chosenId, key: 0 });
  if (seen.chosenId !== chosenId) setSeen({ chosenId, key: isFocused ? seen.key : seen.key + 1 });
  return seen.key;
}

export function MyCardScreen(): ReactElement {
  const { chosen, needsSetup } = useCodes();
  const key = useScreenKey(chosen?.id);
  const isCramped = useIsCramped();
  useWatchForSwaps();
  if (needsSetup) return <SetupForm title="My card" />;
  return (
    <Screen
      key={key}
      title="My card"
      // In large text it would push the code under the tab bar.
      subtitle={isCramped ? undefined : "Let someone scan this with Evermet"}
      actions={<SwapCount />}
    >
      {chosen?.shared ? (
        <>
          <CodeChips />
          <ChosenCode key={chosen.id} code={chosen} wanted={chosen.shared} />
        </>
      ) : (
        <FirstSync awaited="card" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
