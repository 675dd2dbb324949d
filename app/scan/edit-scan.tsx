import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Button, ErrorNotice, Field, LeaveQuestion, Screen } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";
import { useAccount, useDevice } from "@/hooks/useServices";
import { TEXT_LIMITS } from "@/protocol/limits";
import type { PendingScan } from "@/services/exchange/exchangeState";
import { checkHowMet } from "@/services/exchange/bookEntry";
import { formatMoment } from "@/utils/dates/dates";

import type { ScreenProps } from "../navigation/routes";
import { isValidName, NameField } from "./components/NameField";
import { OccasionBadges } from "./components/OccasionBadges";
import { SendBackRow } from "./components/SendBackRow";
import { WithScan } from "./components/WithScan";
import { errorIn } from "./errorIn";
import { useSwapDraft } from "./useSwapDraft";

function ScanForm({ scan }: { scan: PendingScan }): ReactElement {
  const navigation = useNavigation();
  const { exchange } = useAccount();
  const time = formatMoment(Date.parse(scan.scannedAt), useNow(), useDevice().locale);
  const [name, setName] = useState(scan.name);
  const [howMet, setHowMet] = useState(scan.howMet);
  const swap = useSwapDraft(scan);
  const howMetError = errorIn(howMet, checkHowMet);

  const save = useAction(
    async () => {
      await exchange.editScan(scan, { name, howMet, ...swap.choice });
      navigation.goBack();
    },
    { leavesScreen: true },
  );

  return (
    <Screen
      back
      title="Edit scan"
      subtitle={time}
      footer={
        <>
          <ErrorNotice message={save.error} />
          <Button
            label="Save"
            busy={save.busy}
            disabled={howMetError !== undefined || !isValidName(name)}
            onPress={save.run}
          />
        </>
      }
    >
      <NameField optional value={name} onChangeText={setName} />
      <Field
        label="How did you meet?"
        returnKeyType="done"
        limit={TEXT_LIMITS.howMet}
        value={howMet}
        error={howMetError}
        onChangeText={setHowMet}
        below={<OccasionBadges occasion={scan} />}
      />
      <SendBackRow swap={swap} />
      <LeaveQuestion unsaved={(name !== scan.name || howMet !== scan.howMet) && !save.busy} />
    </Screen>
  );
}

export function EditScanScreen({ route }: ScreenProps<"EditScan">): ReactElement {
  return <WithScan scanId={route.params.scanId}>{(scan) => <ScanForm scan={scan} />}</WithScan>;
}
