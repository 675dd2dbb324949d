import { useEffect, useState } from "react";

import { useDevice } from "./useServices";

const TYPING_PAUSE_MS = 400;

/** Whether `value` has stayed the same for as long as a pause in typing. */
export function useIsSettled(value: string): boolean {
  const { clock } = useDevice();
  const [settled, setSettled] = useState<string>();
  useEffect(() => clock.after(TYPING_PAUSE_MS, () => setSettled(value)), [clock, value]);
  return settled === value;
}
