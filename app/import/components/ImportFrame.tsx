import type { ComponentProps, ReactElement } from "react";

import { Screen } from "@/components";

export function ImportFrame(props: Omit<ComponentProps<typeof Screen>, "title">): ReactElement {
  return <Screen back title="Import" subtitle="Only the people you tick come in" {...props} />;
}
