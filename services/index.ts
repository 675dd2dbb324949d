import type { Device } from "@/types/device";

import { Appearance } from "./appearance";
import { holdOpenedLink, type OpenedLink } from "./exchange/openedLink";
import { Session } from "./session/session";

/** What lives as long as the app. An account's own services come with its session. */
export interface Services {
  session: Session;
  appearance: Appearance;
  openedLink: OpenedLink;
}

export function startServices(device: Device): Services {
  const session = new Session(device);
  const appearance = new Appearance(device.storage);
  // Neither the theme nor leftover share files may keep the book from opening.
  void Promise.allSettled([appearance.load(), device.shareSheet.clearFiles(), session.start()]);
  return { session, appearance, openedLink: holdOpenedLink(device.links) };
}
