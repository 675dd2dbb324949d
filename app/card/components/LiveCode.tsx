import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button, Tappable } from "@/components";
import { stillSharedMessage } from "@/utils/card/describe";
import { cardLink } from "@/utils/card/link";

import type { CodeView } from "../useCodeView";
import { useBrightScreen } from "../useShowingCode";
import { CodeCover } from "./CodeCover";
import { CodePlate } from "./CodePlate";
import { Square } from "./Square";

function ShownCode({ token }: { token: string }): ReactElement {
  const navigation = useNavigation();
  useBrightScreen();
  return (
    <Tappable
      aria-label="Your code. Show it full screen"
      onPress={() => navigation.navigate("FullScreenCode")}
    >
      <Square>{(side) => <CodePlate content={cardLink(token)} width={side} />}</Square>
    </Tappable>
  );
}

/** The code that holds a token, or the reason why it is covered. */
export function LiveCode({ view }: { view: CodeView }): ReactElement {
  switch (view.status) {
    case "live":
      return <ShownCode token={view.token} />;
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
