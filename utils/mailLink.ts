/** Escaped, so that a "?" or "&" in an address can't add a subject or a second recipient. */
export function mailLink(address: string): string {
  return `mailto:${address.split("@").map(encodeURIComponent).join("@")}`;
}
