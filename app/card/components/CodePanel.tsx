import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { Badge, Button, Panel, Tappable, Text } from "@/components";
import { SPACE } from "@/constants/theme";
import type { SharedCard } from "@/protocol/card";
import { fieldsOf, lookOf, stillSharedMessage } from "@/utils/card/describe";

import type { CodeView } from "../useCodeView";
import { useBrightScreen } from "../useShowingCode";
import { CodeCover } from "./CodeCover";
import { CodePlate } from "./CodePlate";

const WIDEST_PLATE = 440;
const PANEL_PADDING = SPACE.md;

function LiveCode({ token, width }: { token: string; width: number }): ReactElement {
  const navigation = useNavigation();
  useBrightScreen();
  return (
    <Tappable
      aria-label="Your code. Show it full screen"
      onPress={() => navigation.navigate("FullScreenCode")}
    >
      <CodePlate token={token} width={width} />
    </Tappable>
  );
}

function Code({ view }: { view: CodeView }): ReactElement {
  const width = Math.min(WIDEST_PLATE, useSafeAreaFrame().width - 2 * (SPACE.lg + PANEL_PADDING));
  switch (view.status) {
    case "live":
      return <LiveCode token={view.token} width={width} />;
    case "waitingForName":
      return (
        <CodeCover
          width={width}
          tone="info"
          icon="hourglass-outline"
          title="Your code is on its way"
          message="It appears as soon as Evermet has your name, which takes a connection."
        />
      );
    case "inDoubt":
      return (
        <CodeCover
          width={width}
          tone="info"
          icon="sync-outline"
          title="Checking which code is live"
          message="Your code may have changed. It shows again as soon as Evermet can be reached."
        />
      );
    case "covered":
      return (
        <CodeCover
          width={width}
          tone="warning"
          icon="eye-off-outline"
          title={stillSharedMessage(view.stillShared)}
          message="Your code is covered until Evermet has the change."
        >
          <Button variant="secondary" label="Show anyway" onPress={view.showAnyway} />
        </CodeCover>
      );
  }
}

function SharedFields({ card }: { card: SharedCard }): ReactElement {
  const fields = fieldsOf(card);
  return (
    <View role="group" aria-label="What a scan shares" style={styles.fields}>
      <Text variant="caption" color="muted" centered style={styles.fullLine}>
        {fields.length > 0 ? "A scan shares your name and" : "A scan shares only your name"}
      </Text>
      {fields.map((field) => (
        <Badge key={field} label={lookOf(field).name} icon={lookOf(field).icon} />
      ))}
    </View>
  );
}

interface Props {
  name: string;
  view: CodeView;
  /** What the server gives a scanner, once it has a name. */
  shared: SharedCard | null;
}

export function CodePanel({ name, view, shared }: Props): ReactElement {
  return (
    <Panel padded style={styles.panel}>
      <Text variant="title" centered numberOfLines={2} style={styles.fullLine}>
        {shared?.displayName ?? name}
      </Text>
      <Code view={view} />
      {shared && <SharedFields card={shared} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", paddingHorizontal: PANEL_PADDING },
  fields: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: SPACE.sm,
  },
  fullLine: { width: "100%" },
});
