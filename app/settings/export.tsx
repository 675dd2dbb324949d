import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Button, ChoiceRow, ErrorNotice, Notice, Panel, Screen, Section } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useAccount, useDevice } from "@/hooks/useServices";
import { exportBook, type ExportFormat } from "@/services/export/exportBook";
import { formatCount } from "@/utils/text/count";

const CHOICES: { format: ExportFormat; title: string; subtitle: string }[] = [
  {
    format: "csv",
    title: "Spreadsheet (CSV)",
    subtitle:
      "One row for each person. Opens in Excel, Numbers or Sheets. A value that starts with +, -, = or @ gets an apostrophe before it, so that it stays text.",
  },
  {
    format: "vcard",
    title: "Contacts file (vCard)",
    subtitle: "For an address book. How you met goes in each contact's note.",
  },
];

const EMPTY_NOTICES: Record<ExportFormat, string> = {
  csv: "Your book is empty, so the spreadsheet has only its header row.",
  vcard: "Your book is empty. Add someone before you make a contacts file.",
};

const PARTIAL_NOTICE =
  "Your book isn't all here yet. A file made now has only the people who are on this phone.";

export function ExportScreen(): ReactElement {
  const device = useDevice();
  const { book, sync } = useAccount();
  const [format, setFormat] = useState<ExportFormat>("csv");
  const count = useStore(book.store, ({ entries, loaded }) =>
    loaded ? entries.length : undefined,
  );
  const exporting = useAction(() => exportBook(book, device, format));
  const isPartial = useStore(sync.store, ({ downloading }) => downloading);
  const warning = isPartial ? PARTIAL_NOTICE : count === 0 && EMPTY_NOTICES[format];

  return (
    <Screen
      back
      title="Export"
      subtitle="Your whole book in one file"
      footer={
        <>
          <ErrorNotice message={exporting.error} />
          <Button
            icon="share-outline"
            label={
              count ? `Export ${formatCount(count, "person", device.locale.languageTag)}` : "Export"
            }
            busy={exporting.busy}
            disabled={count === 0 && format === "vcard"}
            onPress={exporting.run}
          />
        </>
      }
    >
      <Section label="Kind of file">
        <Panel role="radiogroup" aria-label="Kind of file">
          {CHOICES.map((choice) => (
            <ChoiceRow
              key={choice.format}
              role="radio"
              title={choice.title}
              subtitle={choice.subtitle}
              checked={choice.format === format}
              onPress={() => setFormat(choice.format)}
            />
          ))}
        </Panel>
      </Section>
      {warning ? (
        <Notice tone="warning" message={warning} />
      ) : (
        <Notice
          icon="lock-closed-outline"
          message="The file is made on this phone, even offline. It holds your private notes, so take care where you send it."
        />
      )}
    </Screen>
  );
}
