import { z } from "zod";

import { webLinkSchema } from "@/protocol/handle";
import { withoutInvisibles } from "@/utils/text/invisible";

export interface WebLink {
  url: string;
  /** In lower case. */
  host: string;
  /** With its percent escapes decoded. */
  path: string;
  query: string;
}

// An import checks thousands of links. Compiled at its first use, so that a launch doesn't pay.
const compiledLinkSchema = z.lazy(() => z.compile(webLinkSchema));
const SCHEME = /^[a-z][a-z\d+-]*:/i;
// Not from within another link, such as one that starts with "javascript:".
const WITH_SCHEME = /\b(?=https?:\/\/\S)(?<![a-z]:\S+)[^\s<>"“”，。]+/i;
// A dot alone makes no link: "ana.ruiz" is a username.
const WITHOUT_SCHEME = /(?<=^|[\s(])(?:www\.\S+\.|(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}(?::\d+)?\/)\S*/iu;
const SENTENCE_END = /[.,;:!?'’»…]{1,20}$/;
// Any word could end a site's name, so only the usual endings that are no common surname count.
const SITE_ENDINGS = `com org net edu gov info biz io ai co me tv dev app xyz blog site online social
  shop store tech design studio eu uk ie us ca au nz de at ch fr be nl es pt it pl cz se no dk fi
  gr tr ru ua br mx ar in jp kr cn za art photo photos photography gallery music band film media
  bio cv work works agency digital cloud codes email live life world space website club pro name one
  ink wiki news travel games health coach consulting network gg fm cc sh is sg hk tw id ph th vn ae
  cl sk hr rs bg ee lt lv`;
const SITE_NAME = new RegExp(
  `^(?:[\\p{L}\\p{N}-]+\\.)+(?:${SITE_ENDINGS.replace(/\s+/g, "|")})$`,
  "iu",
);

/** The web link in text that may say more, as what an app shares does. */
export function linkIn(text: string): string | undefined {
  const visible = withoutInvisibles(text).trim();
  const link = (WITH_SCHEME.exec(visible) ?? WITHOUT_SCHEME.exec(visible))?.[0];
  if (!link || link === visible) return link;
  const trimmed = link.replace(SENTENCE_END, "");
  return trimmed.includes("(") ? trimmed : trimmed.replace(/\)$/, "");
}

/** Whether text such as "anaruiz.com" names a site, with no scheme or path to show it. */
export function isSiteName(text: string): boolean {
  return SITE_NAME.test(text);
}

/** Reads an http or https link. People often leave the scheme out. */
export function readLink(text: string): WebLink | undefined {
  const url = SCHEME.test(text) ? text : `https://${text}`;
  if (!compiledLinkSchema.safeParse(url).success) return undefined;
  try {
    const { hostname: host, pathname, search: query } = new URL(url);
    return host.includes(".")
      ? { url, host, path: decodeURIComponent(pathname), query }
      : undefined;
  } catch {
    return undefined;
  }
}
