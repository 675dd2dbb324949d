import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { Menu, Panel, Row, Text, useIsCramped, type MenuItem } from "@/components";
import { useAction } from "@/hooks/useAction";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useDevice } from "@/hooks/useServices";
import type { ContactImport } from "@/services/import/contactImport";
import { formatCount } from "@/utils/text/count";

import { TextAction } from "./TextAction";

const ICONS = { file: "document-text-outline", addressBook: "people-outline" } as const;

/** Where the listed contacts come from, and the way to another source. */
export function SourceRow({ visit }: { visit: ContactImport }): ReactElement {
  const { languageTag } = useDevice().locale;
  const isNarrow = useIsNarrow();
  const isCramped = useIsCramped();
  const file = useStore(visit.list.store, ({ source }) => source?.file);
  const count = useStore(visit.list.store, ({ rows }) => rows.length);
  const hasTicks = useStore(visit.selection.store, ({ ticks }) => ticks.size > 0);
  const [isChoosing, setChoosing] = useState(false);
  const chooseFile = useAction(() => visit.file.choose());

  const description = hasTicks ? "Your ticks in this list will be cleared." : undefined;
  const sources: MenuItem[] = [
    { icon: ICONS.file, label: "From a file", description, onPress: chooseFile.run },
  ];
  if (file) {
    const onPress = (): Promise<void> => visit.addressBook.open();
    sources.push({
      icon: ICONS.addressBook,
      label: "From your address book",
      description,
      onPress,
    });
  }
  const about = [file?.layout, formatCount(count, "person", languageTag)].filter(Boolean);
  const label = file ? "Change" : "From a file";
  const change = file || hasTicks ? (): void => setChoosing(true) : chooseFile.run;
  const control = <TextAction label={label} onPress={change} />;
  // A screen reader takes a row's words as one, so under them the whole row is the button.
  const badge = (
    <Text variant="secondaryStrong" color="primary">
      {label}
    </Text>
  );

  return (
    <>
      <Panel>
        <Row
          icon={isNarrow ? undefined : ICONS[file ? "file" : "addressBook"]}
          title={file?.name ?? "Your address book"}
          subtitle={file ? about.join(" · ") : "Those you tick are synced to your account"}
          lines={file && 1}
          {...(isCramped ? { badge, onPress: change } : { control })}
        />
      </Panel>
      <Menu
        visible={isChoosing}
        title="Import"
        items={sources}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
