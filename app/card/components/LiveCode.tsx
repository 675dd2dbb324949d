import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button, ErrorNotice, Tappable } from "@/components";
import { SPACE } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import type { CodeWithCard } from "@/hooks/useCodes";
import { useAccount } from "@/hooks/useServices";
import { stillSharedMessage } from "@/utils/card/describe";
import { cardLink } from "@/utils/card/link";

import { IN_DOUBT_TITLE, type CodeView } from "../useCodeView";
import { useBrightScreen } from "../useShowingCode";
import { CodeCover } from "./CodeCover";
import { CodePlate } from "./CodePlate";
import { Square } from "./Square";

function ShownCode({ code }: { code: CodeWithCard }): ReactElement {
  const navigation = useNavigation();
  useBrightScreen();
  return (
    <Tappable
      aria-label="Your code. Show it full screen"
      onPress={() => navigation.navigate("FullScreenCode")}
      style={styles.shown}
    >
      <Square>{(side) => <CodePlate content={cardLink(code.token)} width={side} />}</Square>
    </Tappable>
  );
}

function EndedCode({ code }: { code: CodeWithCard }): ReactElement {
  const { codes } = useAccount();
  const renew = useAction(() => codes.regenerate(code.id));
  return (
    <CodeCover
      tone="warning"
      icon="time-outline"
      title={`Your ${code.label} has ended`}
      message="Nobody can scan it any more. A new one has the same switches, and no end."
    >
      <Button variant="secondary" label="Get a new code" busy={renew.busy} onPress={renew.run} />
      <ErrorNotice message={renew.error} />
    </CodeCover>
  );
}

/** The code that holds a token, or the reason why it is covered. */
export function LiveCode({ code, view }: { code: CodeWithCard; view: CodeView }): ReactElement {
  switch (view.status) {
    case "live":
      return <ShownCode code={code} />;
    case "ended":
      return <EndedCode code={code} />;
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
          title={IN_DOUBT_TITLE}
          message="Your code may have changed. It shows again as soon as Evermet can be reached."
        />
      );
    case "stillShared":
      return (
        <CodeCover
          tone="warning"
          icon="eye-off-outline"
          title={stillSharedMessage(view.fields)}
          message="Your code is covered until Evermet has the change."
        >
          <Button variant="secondary" label="Show anyway" onPress={view.showAnyway} />
        </CodeCover>
      );
  }
}

const styles = StyleSheet.create({
  shown: { marginHorizontal: SPACE.md },
});
