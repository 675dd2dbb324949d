import type { Logger } from "@/types/system";

/** The phone's own log, which stays on it. */
export const log: Logger = (entry) => console.error(JSON.stringify(entry));
