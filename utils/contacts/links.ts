import { HANDLE_PLATFORMS, type Handle } from "@/protocol/handle";
import type { Contact, ContactProfile } from "@/types/addressBook";
import { handleFromLink, parseHandle } from "@/utils/handles/handles";

import type { Leftovers } from "./leftovers";
import { joinParts, oneLine, readableLabel } from "./text";

function handleOfService({ service, username }: ContactProfile): Handle | undefined {
  const name = oneLine(service).toLowerCase().replace("twitter", "x");
  const platform = HANDLE_PLATFORMS.find((known) => known === name);
  if (!platform || platform === "other") return undefined;
  const text = oneLine(username);
  // Some accounts put the person's name here, which is no username.
  if (!text || text.includes(" ")) return undefined;
  try {
    return parseHandle(platform, text);
  } catch {
    return undefined;
  }
}

/** Handles from social profiles and from links to profiles. Other links go to the notes. */
export function readHandles(contact: Contact, leftovers: Leftovers): Handle[] {
  const handles = [...(contact.handles ?? [])];
  for (const profile of [...(contact.socialProfiles ?? []), ...(contact.imAddresses ?? [])]) {
    const { service, username, url } = profile;
    const handle = handleOfService(profile) ?? handleFromLink(oneLine(url));
    if (handle) handles.push(handle);
    else {
      // iOS makes up an "x-apple:" link for a service that it doesn't know.
      const text = joinParts([username, url?.startsWith("x-apple:") && username ? "" : url], ", ");
      leftovers.keep("links", readableLabel(service) || "Profile", text);
    }
  }
  for (const { url } of contact.urlAddresses ?? []) {
    const handle = handleFromLink(oneLine(url));
    if (handle) handles.push(handle);
    else leftovers.keep("links", "Website", url);
  }
  return handles;
}
