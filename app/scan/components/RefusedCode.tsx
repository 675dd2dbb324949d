import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import { Button, EmptyState, ErrorNotice, LeaveQuestion, Notice, Screen } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount } from "@/hooks/useServices";
import type { ScanChoices } from "@/services/exchange/scanWriter";
import type { Failure, PendingScan } from "@/services/exchange/exchangeState";

import type { ScreenProps } from "../../navigation/routes";
import { whereTextIsKept } from "../wording";

interface Props {
  token: string;
  failure: Failure;
  /** What the user had typed by the time that the refusal came. */
  typed: ScanChoices | undefined;
}

export function RefusedCode({ token, failure, typed }: Props): ReactElement {
  const navigation = useNavigation<ScreenProps<"ScanResult">["navigation"]>();
  const { exchange } = useAccount();
  const [kept, setKept] = useState<PendingScan>();
  const isOwn = failure.kind === "ownCode";

  const keepText = useAction(async () => {
    if (typed) setKept(await exchange.keepRefused(token, typed, failure));
  });
  const keepTextOnce = useEffectEvent(() => void keepText.run());
  useEffect(() => keepTextOnce(), []);

  const advice = isOwn
    ? "Show it to someone else, and they can save your card."
    : "Ask them to open My card, and scan the code that it shows now.";
  return (
    <Screen back title="Scan result" subtitle="Nothing was added">
      {kept && <Notice tone="success" message={whereTextIsKept(kept)} />}
      <ErrorNotice message={keepText.error} />
      <EmptyState
        icon={isOwn ? "person-outline" : "close-outline"}
        tone={isOwn ? "info" : "warning"}
        title={failure.message}
        message={advice}
      >
        <Button
          icon="scan-outline"
          label="Scan another code"
          onPress={() => navigation.popTo("Tabs", { screen: "Scan" })}
        />
        {!isOwn && kept?.lineKeptFor !== "entry" && (
          <Button
            variant="secondary"
            label="Add by hand"
            busy={keepText.busy}
            onPress={() =>
              kept
                ? navigation.replace("AddByHand", { scanId: kept.id })
                : navigation.replace("PersonEdit")
            }
          />
        )}
      </EmptyState>
      <LeaveQuestion unsaved={keepText.error !== undefined} />
    </Screen>
  );
}
