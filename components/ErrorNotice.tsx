import type { ReactElement } from "react";

import { Notice } from "./Notice";

/** Shows why an action failed, if it did. */
export function ErrorNotice({ message }: { message: string | undefined }): ReactElement | null {
  return message ? <Notice tone="danger" message={message} /> : null;
}
