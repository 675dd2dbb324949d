import type { Device } from "@/types/device";

import { Appearance } from "./appearance";
import { OpenedLinks } from "./exchange/openedLinks";
import { Session } from "./session/session";

/** What lives as long as the app. An account's own services come with its session. */
export interface Services {
  session: Session;
  appearance: Appearance;
  openedLinks: OpenedLinks;
}

export function startServices(device: Device): Services {
  const session = new Session(device);
  const appearance = new Appearance(device.storage);
  const openedLinks = new OpenedLinks(device);
  // None of the others may keep the book from opening.
  void Promise.allSettled([
    appearance.load(),
    openedLinks.start(),
    device.shareSheet.clearFiles(),
    device.filePicker.clearCopies(),
    session.start(),
  ]);
  return { session, appearance, openedLinks };
}
