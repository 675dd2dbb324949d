import type { ReactElement } from "react";

import { Notice } from "@/components";
import { useDevice } from "@/hooks/useServices";
import type { FileFacts } from "@/services/import/contactSource";
import { formatCount } from "@/utils/text/count";

/** What a file held that is not in the list. */
export function SkippedNotice({ file }: { file: FileFacts | undefined }): ReactElement | null {
  const { languageTag } = useDevice().locale;
  if (!file?.skipped && !file?.cutShort) return null;
  const skipped = formatCount(file.skipped, file.unit, languageTag);
  const sentences = [
    file.skipped > 0 && `Skipped ${skipped} with no one that could be read.`,
    file.cutShort && `The file's last ${file.unit} is cut short, so it was left out.`,
  ];
  return <Notice tone="warning" message={sentences.filter(Boolean).join(" ")} />;
}
