import { useState, type ReactElement } from "react";

import { EmptyState, Screen } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useNow } from "@/hooks/useNow";
import { useAccount, useDevice } from "@/hooks/useServices";
import { candidatesForContact } from "@/services/exchange/candidates";
import { readScannedContact } from "@/services/exchange/scannedCode";
import { NOT_A_CARD_MESSAGE } from "@/utils/card/link";
import { applyContact } from "@/utils/contacts/apply";
import { withTypedName } from "@/utils/contacts/read";
import { localIsoDate } from "@/utils/dates/dates";
import { readForeignCode, type ForeignCode } from "@/utils/scannedCodes/foreignCode";

import type { ScreenProps } from "../navigation/routes";
import { BookMatch } from "./components/BookMatch";
import { ContactDetails } from "./components/ContactDetails";
import { FailedScanChoice } from "./components/FailedScanChoice";
import { HowMetField } from "./components/HowMetField";
import { KeepButton } from "./components/KeepButton";
import { isValidName, NameField } from "./components/NameField";
import { useAfterKeep } from "./useAfterKeep";
import { useFailedScans } from "./useFailedScans";
import { useKeepDraft } from "./useKeepDraft";
import { keepPrompt, keptMessage } from "./wording";

function ContactForm({ contact, hasName }: ForeignCode): ReactElement {
  const { book, exchange } = useAccount();
  const device = useDevice();
  const [scanned] = useState(() => readScannedContact(contact, device));
  const [typedName, setName] = useState("");
  const named = withTypedName(scanned, typedName);
  const name = named.details.name ?? "";
  const failed = useFailedScans(name);
  const draft = useKeepDraft({
    findCandidates: () => candidatesForContact(book, named),
    metDate: localIsoDate(useNow()),
    earlier: failed.resumed,
  });

  const prompt = keepPrompt(hasName ? name : "", draft);
  useAnnouncement(prompt);
  const { scansNext, leave } = useAfterKeep();
  const save = useAction(
    async () => leave(keptMessage(name, draft), await exchange.keepContact(named, draft.choices)),
    { leavesScreen: true },
  );
  const nameBox = {
    isEdited: typedName !== "",
    isValid: isValidName(typedName) && (name !== "" || draft.target !== undefined),
  };

  return (
    <Screen
      back
      title="Scan result"
      subtitle={prompt}
      footer={<KeepButton draft={draft} save={save} scansNext={scansNext} name={nameBox} />}
    >
      <ContactDetails contact={scanned} />
      {!hasName && <NameField autoFocus={!draft.target} value={typedName} onChangeText={setName} />}
      <BookMatch draft={draft} preview={(person) => applyContact(person, named)} />
      <HowMetField draft={draft} autoFocus={hasName} />
      <FailedScanChoice failed={failed} draft={draft} />
    </Screen>
  );
}

/** Scan result for a code that is not Evermet's. */
export function ContactResultScreen({ route }: ScreenProps<"ContactResult">): ReactElement {
  const [foreign] = useState(() => readForeignCode(route.params.code));
  if (foreign) return <ContactForm {...foreign} />;
  return (
    <Screen back title="Scan result" subtitle="Nothing was added">
      <EmptyState icon="close-outline" tone="warning" title={NOT_A_CARD_MESSAGE} />
    </Screen>
  );
}
