import { z } from "zod";

import { TEXT_LIMITS } from "./limits";
import { optional, text } from "./text";

export const HANDLE_PLATFORMS = [
  "instagram",
  "snapchat",
  "x",
  "tiktok",
  "linkedin",
  "facebook",
  "other",
] as const;

export type HandlePlatform = (typeof HANDLE_PLATFORMS)[number];

export const webLinkSchema = text(TEXT_LIMITS.url).regex(
  /^https?:\/\/[^\s\p{Cc}/?#\\][^\s\p{Cc}]*$/iu,
  "Enter a link that starts with https:// or http://.",
);

export const handleSchema = z.object({
  platform: z.enum(HANDLE_PLATFORMS),
  username: text(TEXT_LIMITS.username).min(1, "Enter a username."),
  /** Read only when the platform is "other". */
  url: optional(webLinkSchema),
});

export type Handle = z.infer<typeof handleSchema>;
