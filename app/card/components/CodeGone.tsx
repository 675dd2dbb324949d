import type { ReactElement } from "react";

import { EmptyState, FirstSync } from "@/components";
import { useCodes } from "@/hooks/useCodes";

/** Fills a screen whose code has gone from under it. */
export function CodeGone(): ReactElement {
  if (useCodes().codes.length === 0) return <FirstSync awaited="card" />;
  return (
    <EmptyState
      icon="qr-code-outline"
      title="This code has been removed"
      message="Go back to My card for your other codes."
    />
  );
}
