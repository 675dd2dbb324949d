import type { ComponentProps, ReactElement } from "react";

import { Button, ButtonRow, ErrorNotice } from "@/components";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { FileSource } from "@/services/import/fileSource";

import { ImportFrame } from "./ImportFrame";

interface Props extends ComponentProps<typeof ImportFrame> {
  file: FileSource;
  subtitle: string;
  error?: string;
  isUnanswered?: boolean;
}

/** The frame of a question about a table, with Cancel and Continue. */
export function TableQuestion({ file, error, isUnanswered, ...frame }: Props): ReactElement {
  useAnnouncement(frame.subtitle);
  const footer = (
    <>
      <ErrorNotice message={error} />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={() => file.cancel()} />
        <Button label="Continue" disabled={isUnanswered} onPress={() => file.proceed()} />
      </ButtonRow>
    </>
  );
  return <ImportFrame footer={footer} {...frame} />;
}
