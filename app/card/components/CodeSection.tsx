import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { Button, Dialog, Panel, Row, Section, showToast } from "@/components";
import type { CodeWithCard } from "@/hooks/useCodes";
import { useConfirmation } from "@/hooks/useConfirmation";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useAccount, useDevice } from "@/hooks/useServices";
import { MAIN_CODE_ID } from "@/protocol/codes";
import { endInWords } from "@/utils/card/codeEnd";
import { capitalized } from "@/utils/card/describe";

import { CodeNameDialog } from "./CodeNameDialog";
import { EndDialog } from "./EndDialog";

/** A code's name, end and removal. Someone who has only ever had one code doesn't see it. */
export function CodeSection({ code }: { code: CodeWithCard }): ReactElement | null {
  const navigation = useNavigation();
  const { codes } = useAccount();
  const { locale } = useDevice();
  const isNarrow = useIsNarrow();
  const [editing, setEditing] = useState<"name" | "end">();
  const close = (): void => setEditing(undefined);
  const removal = useConfirmation(async () => {
    await codes.remove(code.id);
    showToast(`Your ${code.label} is removed.`);
    navigation.goBack();
  });
  if (code.isOnlyOne && !code.endsAt) return null;

  return (
    <Section label="This code">
      <Panel>
        <Row
          icon={isNarrow ? undefined : "pricetag-outline"}
          overline="Name, seen only by you"
          title={code.name}
          onPress={() => setEditing("name")}
        />
        <Row
          icon={isNarrow ? undefined : "time-outline"}
          overline={code.hasEnded ? "Stopped working" : "Stops working"}
          title={code.endsAt ? capitalized(endInWords(code.endsAt, codes.now(), locale)) : "Never"}
          onPress={code.hasEnded ? undefined : () => setEditing("end")}
        />
      </Panel>
      {code.id !== MAIN_CODE_ID && (
        <Button
          variant="dangerSecondary"
          icon="trash-outline"
          label="Remove this code"
          onPress={removal.ask}
        />
      )}
      {editing === "name" && (
        <CodeNameDialog
          title="Rename this code"
          confirmLabel="Save"
          initialName={code.name}
          save={(name) => codes.rename(code.id, name)}
          onClose={close}
        />
      )}
      {editing === "end" && <EndDialog code={code} onClose={close} />}
      <Dialog
        destructive
        title={`Remove your ${code.label}?`}
        message="It will stop working, including pictures and links you have sent. A card you sent back with it that is still waiting will show only your name. People who already saved your card keep what they have."
        confirmLabel="Remove"
        cancelLabel={code.inDoubt && removal.dialog.error ? "Close" : "Cancel"}
        {...removal.dialog}
      />
    </Section>
  );
}
