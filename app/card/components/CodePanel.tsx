import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge, Button, Panel, Tappable, Text } from "@/components";
import { SPACE } from "@/constants/theme";
import type { SharedCard } from "@/protocol/card";
import { fieldsOf, labelOf, stillSharedMessage } from "@/utils/card/describe";

import type { CodeView } from "../useCodeView";
import { useBrightScreen } from "../useShowingCode";
import { CodeCover } from "./CodeCover";
import { CodePlate } from "./CodePlate";
import { Square } from "./Square";

const WIDEST_PLATE = 440;
const LONGEST_LARGE_NAME = 24;

function LiveCode({ token }: { token: string }): ReactElement {
  const navigation = useNavigation();
  useBrightScreen();
  return (
    <Tappable
      aria-label="Your code. Show it full screen"
      onPress={() => navigation.navigate("FullScreenCode")}
    >
      <Square>{(side) => <CodePlate token={token} width={side} />}</Square>
    </Tappable>
  );
}

function Code({ view }: { view: CodeView }): ReactElement {
  switch (view.status) {
    case "live":
      return <LiveCode token={view.token} />;
    case "waitingForName":
      return (
        <CodeCover
          tone="info"
          icon="hourglass-outline"
          title="Your code is on its way"
          message="It appears as soon as Evermet has your name, which takes a connection."
        />
      );
    case "inDoubt":
      return (
        <CodeCover
          tone="info"
          icon="sync-outline"
          title="Checking which code is live"
          message="Your code may have changed. It shows again as soon as Evermet can be reached."
        />
      );
    case "covered":
      return (
        <CodeCover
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
        <Badge key={field} label={labelOf(field).name} icon={labelOf(field).icon} />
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
  const shownName = shared?.displayName ?? name;
  const variant = shownName.length > LONGEST_LARGE_NAME ? "heading" : "title";
  return (
    <Panel padded style={styles.panel}>
      <Text variant={variant} centered numberOfLines={2} style={styles.fullLine}>
        {shownName}
      </Text>
      <View style={styles.code}>
        <Code view={view} />
      </View>
      {shared && <SharedFields card={shared} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", paddingHorizontal: SPACE.md },
  code: { width: "100%", maxWidth: WIDEST_PLATE },
  fields: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: SPACE.sm,
  },
  fullLine: { width: "100%" },
});
