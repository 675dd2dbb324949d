import { useEffect, useState } from "react";

import { useDevice } from "./useServices";

/**
 * The time in milliseconds. It is read again at midnight, at each of the given moments, and
 * whenever the app comes to the front.
 */
export function useNow(moments: readonly number[] = []): number {
  const { clock, foreground } = useDevice();
  const [now, setNow] = useState(() => clock.now());

  useEffect(
    () =>
      foreground.subscribe((inFront) => {
        if (inFront) setNow(clock.now());
      }),
    [clock, foreground],
  );

  const midnight = new Date(now).setHours(24, 0, 0, 0);
  const next = Math.min(midnight, ...moments.filter((moment) => moment > now));
  useEffect(() => clock.after(next - clock.now(), () => setNow(clock.now())), [clock, next, now]);

  return now;
}
