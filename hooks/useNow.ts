import { useEffect, useState } from "react";

import { useDevice } from "./useServices";

/** The time in milliseconds, read again at midnight and whenever the app comes to the front. */
export function useNow(): number {
  const { clock, foreground } = useDevice();
  const [now, setNow] = useState(() => clock.now());

  useEffect(
    () =>
      foreground.subscribe((inFront) => {
        if (inFront) setNow(clock.now());
      }),
    [clock, foreground],
  );

  useEffect(() => {
    const midnight = new Date(now).setHours(24, 0, 0, 0);
    return clock.after(midnight - clock.now(), () => setNow(clock.now()));
  }, [clock, now]);

  return now;
}
