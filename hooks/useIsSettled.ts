import { useEffect, useState } from "react";

import { DOUBLE_TAP_MS } from "@/constants/theme";

import { useDevice } from "./useServices";

/** Whether `value` has stood for longer than a double tap takes. */
export function useIsSettled(value: string): boolean {
  const { clock } = useDevice();
  const [settled, setSettled] = useState<string>();
  useEffect(() => clock.after(DOUBLE_TAP_MS, () => setSettled(value)), [clock, value]);
  return settled === value;
}
