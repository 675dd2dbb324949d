import { useEffect, useState } from "react";

import { useDevice } from "@/hooks/useServices";
import type { Permission } from "@/types/system";

/** Asks on mounting, and looks again whenever the user comes back, as from the system settings. */
export function useCameraPermission(): Permission | "asking" {
  const { camera, foreground } = useDevice();
  const [permission, setPermission] = useState<Permission | "asking">("asking");

  useEffect(() => {
    const take = (answer: Promise<Permission>): void =>
      void answer.then(setPermission, () => setPermission("denied"));
    take(camera.requestPermission());
    // Asking here would loop on Android, where the prompt itself puts the app in the background.
    return foreground.subscribe((isInFront) => isInFront && take(camera.permission()));
  }, [camera, foreground]);

  return permission;
}
