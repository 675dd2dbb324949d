import type { ComponentProps, ReactElement } from "react";

import { Screen, useIsCramped } from "@/components";

export function ImportFrame(props: Omit<ComponentProps<typeof Screen>, "title">): ReactElement {
  // In large text it would take the list's room.
  const subtitle = useIsCramped() ? undefined : "Only the people you tick come in";
  return <Screen back title="Import" subtitle={subtitle} {...props} />;
}
