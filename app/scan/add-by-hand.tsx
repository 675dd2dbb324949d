import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Panel, Row, Screen, showToast } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";
import { useAccount, useDevice } from "@/hooks/useServices";
import { candidatesForContact } from "@/services/exchange/candidates";
import type { PendingScan } from "@/services/exchange/exchangeState";
import { nameWithoutRemark } from "@/services/exchange/pendingScans";
import { readScannedContact } from "@/services/exchange/scannedCode";
import { formatMoment } from "@/utils/dates/dates";
import { readWords } from "@/utils/forms/contactText";
import { fullName } from "@/utils/people/fields";

import type { ScreenProps } from "../navigation/routes";
import { BookMatch } from "./components/BookMatch";
import { KeepButton } from "./components/KeepButton";
import { isValidName, NameField } from "./components/NameField";
import { WithScan } from "./components/WithScan";
import { useKeepDraft } from "./useKeepDraft";
import { usePersonWithToken } from "./usePersonWithToken";
import { keptMessage, linesOf } from "./wording";

function NameForm({ scan }: { scan: PendingScan }): ReactElement {
  const navigation = useNavigation();
  const { book, exchange } = useAccount();
  const device = useDevice();
  const time = formatMoment(Date.parse(scan.scannedAt), useNow(), device.locale);
  const known = usePersonWithToken(scan.token);
  const [typedName, setName] = useState<string>();
  const name = typedName ?? (known ? fullName(known) : nameWithoutRemark(scan.name));
  const contact = readScannedContact({ id: scan.id, fullName: readWords(name) }, device);
  const hasName = contact.details.name !== undefined;
  const draft = useKeepDraft({
    findCandidates: () => (hasName ? candidatesForContact(book, contact) : { matches: [] }),
    metDate: scan.metDate,
    earlier: scan,
  });

  const save = useAction(
    async () => {
      const { id: earlierScanId, howMet, isSuggestion } = scan;
      const choices = { earlierScanId, howMet, isSuggestion, intoId: draft.target?.id };
      const personId = await exchange.keepContact(contact, choices);
      navigation.dispatch(StackActions.replace("PersonDetail", { personId }));
      showToast(keptMessage(fullName(contact.name), draft));
    },
    { leavesScreen: true },
  );
  const nameBox = { isEdited: !!typedName, isValid: hasName && isValidName(name) };

  return (
    <Screen
      back
      title="Add by hand"
      subtitle="A name is all it takes"
      footer={<KeepButton draft={draft} save={save} name={nameBox} />}
    >
      <Panel>
        <Row icon="scan-outline" overline={time} title={linesOf(scan)} />
      </Panel>
      <NameField autoFocus value={name} onChangeText={setName} />
      <BookMatch draft={draft} />
    </Screen>
  );
}

/** Gives a failed scan's text to a new entry, or to one that is in the book. */
export function AddByHandScreen({ route }: ScreenProps<"AddByHand">): ReactElement {
  return <WithScan scanId={route.params.scanId}>{(scan) => <NameForm scan={scan} />}</WithScan>;
}
