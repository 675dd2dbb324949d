import { HANDLE_PLATFORMS, handleSchema } from "@/protocol/handle";
import type { Contact } from "@/types/addressBook";
import { addItem } from "@/utils/vcard/draft";

const PLATFORM = `(?:${HANDLE_PLATFORMS.join("|")})`;
const EXPORTED_HANDLE = new RegExp(`^(${PLATFORM}):(.*)$`, "is");
// A link or an "other" name may hold semicolons of its own.
const BETWEEN_HANDLES = new RegExp(`; ?(?=${PLATFORM}:)`, "i");
const LINK_IN_BRACKETS = / \((https?:\/\/\S+)\)$/i;

/** Reads "x:ana_r;other:blog (https://example.org)". False if the cell is not in that form. */
export function addExportedHandles(contact: Contact, cell: string): boolean {
  if (!EXPORTED_HANDLE.test(cell)) return false;
  for (const item of cell.split(BETWEEN_HANDLES)) {
    const [, service = "", text = ""] = EXPORTED_HANDLE.exec(item) ?? [];
    const [username, url] = text.split(LINK_IN_BRACKETS);
    const { data } = handleSchema.safeParse({ platform: service.toLowerCase(), username, url });
    if (data) addItem(contact, "handles", data);
    else addItem(contact, "socialProfiles", { service, username: text });
  }
  return true;
}
