import { useState } from "react";

import { useCodes, type CodeWithCard } from "@/hooks/useCodes";

/** The code that was chosen when the screen opened. If it is removed, no other takes its place. */
export function useOpenedCode(): CodeWithCard | undefined {
  const { codes, chosen } = useCodes();
  const [openedId] = useState(chosen?.id);
  return codes.find(({ id }) => id === openedId);
}
