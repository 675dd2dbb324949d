import type { Logger } from "@/types/system";

/** As a console error, each lost connection would cover the app with Expo's error overlay. */
export const log: Logger = (entry) => console.info("[log]", JSON.stringify(entry));
