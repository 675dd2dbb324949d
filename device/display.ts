import * as Brightness from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

import type { Display, Signal } from "@/types/system";

const KEEP_AWAKE_TAG = "card-code";

type Restore = () => Promise<unknown>;

/** Android overrides the app's window alone. iOS changes the phone's own setting. */
async function rememberBrightness(): Promise<Restore> {
  if (Platform.OS === "android") return Brightness.restoreSystemBrightnessAsync;
  const level = await Brightness.getBrightnessAsync();
  return () => Brightness.setBrightnessAsync(level);
}

export function createDisplay(foreground: Signal<boolean>): Display {
  const holds = new Set<symbol>();
  let restoreBrightness: Restore | undefined;
  let lastChange = Promise.resolve();

  async function apply(): Promise<void> {
    // iOS would leave other apps at full brightness too.
    const wanted = holds.size > 0 && foreground.current();
    if (wanted && !restoreBrightness) {
      restoreBrightness = await rememberBrightness();
      await Promise.allSettled([
        Brightness.setBrightnessAsync(1),
        activateKeepAwakeAsync(KEEP_AWAKE_TAG),
      ]);
    } else if (!wanted && restoreBrightness) {
      const restored = restoreBrightness();
      restoreBrightness = undefined;
      await Promise.allSettled([restored, deactivateKeepAwake(KEEP_AWAKE_TAG)]);
    }
  }

  /** One change at a time, or full brightness could be remembered as the user's own level. */
  function update(): void {
    // A code on a screen that would not brighten can still be scanned.
    lastChange = lastChange.then(apply).catch(() => {});
  }

  foreground.subscribe(update);
  return {
    holdBright() {
      const hold = Symbol();
      holds.add(hold);
      update();
      return () => {
        holds.delete(hold);
        update();
      };
    },
  };
}
