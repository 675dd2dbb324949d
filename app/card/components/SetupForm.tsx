import { useEffect, useState, type ReactElement } from "react";

import { Button, ErrorNotice, LeaveQuestion, Screen, Text } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useOpenForm } from "@/hooks/useOpenForm";
import { useAccount } from "@/hooks/useServices";
import { handleField } from "@/protocol/card";
import { fieldsInWords } from "@/utils/card/describe";
import { isBlank } from "@/utils/card/valueDraft";

import { useSetupForm } from "../useSetupForm";
import { SetupRow } from "./SetupRow";
import { ValueInput } from "./ValueInput";

interface Props {
  title: string;
  /** Closes the screen once the card is saved. My card's tab has none: the code takes its place. */
  onDone?: () => void;
}

/** A new user's name, values and switches, in one form. */
export function SetupForm({ title, onDone }: Props): ReactElement {
  const { card } = useAccount();
  const form = useSetupForm();
  const { lines, shared, freePlatforms } = form;
  const [nextPlatform] = freePlatforms;
  const [isSaved, setSaved] = useState(false);
  const save = useAction(async () => {
    const values = form.read();
    if (!values) return;
    await card.setUp(values, shared);
    setSaved(true);
  });
  useOpenForm(form.isTouched);
  useEffect(() => {
    if (isSaved) onDone?.();
  }, [isSaved, onDone]);

  const footer = (
    <>
      <ErrorNotice message={save.error} />
      <Button label="Make my card" busy={save.busy || isSaved} onPress={save.run} />
    </>
  );
  return (
    <Screen
      back={!!onDone}
      title={title}
      subtitle="Switch on what a scan hands over"
      footer={footer}
    >
      {lines.map((line, index) => (
        <SetupRow key={index} line={line} onSwitch={(on) => form.change(index, { on })}>
          <ValueInput
            ref={(box) => form.setBox(index, box)}
            draft={line.draft}
            error={line.error}
            platforms={line.draft.kind === "handle" ? [line.draft.platform, ...freePlatforms] : []}
            onChange={(draft) => form.change(index, { draft, error: undefined })}
            onSubmitEditing={() => form.focus(index + 1)}
          />
        </SetupRow>
      ))}
      {nextPlatform && !lines.some(({ draft }) => draft.kind === "handle" && isBlank(draft)) && (
        <Button
          variant="plain"
          icon="add"
          label="Add another handle"
          onPress={() => form.add(handleField(nextPlatform))}
        />
      )}
      <Text variant="secondary" color="muted" centered>
        {`A scan shares ${shared.length > 0 ? "" : "only "}your ${fieldsInWords(["displayName", ...shared])}.`}
      </Text>
      {onDone && <LeaveQuestion unsaved={form.isTouched && !isSaved} />}
    </Screen>
  );
}
