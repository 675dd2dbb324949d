import { webLinkSchema } from "@/protocol/handle";

export interface WebLink {
  url: string;
  /** In lower case. */
  host: string;
  /** With its percent escapes decoded. */
  path: string;
  query: string;
}

const SCHEME = /^[a-z][a-z\d+-]*:/i;

/** Reads an http or https link. People often leave the scheme out. */
export function readLink(text: string): WebLink | undefined {
  const url = SCHEME.test(text) ? text : `https://${text}`;
  if (!webLinkSchema.safeParse(url).success) return undefined;
  try {
    const { hostname: host, pathname, search: query } = new URL(url);
    return host.includes(".")
      ? { url, host, path: decodeURIComponent(pathname), query }
      : undefined;
  } catch {
    return undefined;
  }
}
