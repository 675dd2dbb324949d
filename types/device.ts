import type { AddressBook } from "./addressBook";
import type { Camera } from "./camera";
import type { FilePicker } from "./filePicker";
import type { Notifier } from "./notifier";
import type { Passkeys } from "./passkeys";
import type { ShareSheet } from "./sharing";
import type { DatabaseFiles, KeyValueStore, ListableStore } from "./storage";
import type {
  Clipboard,
  Clock,
  Display,
  Haptics,
  Links,
  Locale,
  Logger,
  Signal,
  Transport,
  ViewCapture,
} from "./system";

/** What the services need of a phone. */
export interface ServiceDevice {
  /** The server's public address, with no slash at its end. */
  serverUrl: string;
  transport: Transport;
  log: Logger;
  clock: Clock;
  /** A random UUID. */
  newId: () => string;
  databases: DatabaseFiles;
  storage: ListableStore;
  secrets: KeyValueStore;
  /** A hint only: requests decide whether the server can be reached. */
  connected: Signal<boolean>;
  foreground: Signal<boolean>;
  locale: Locale;
  addressBook: AddressBook;
  filePicker: FilePicker;
  notifier: Notifier;
  passkeys: Passkeys;
  shareSheet: ShareSheet;
}

/** All that an entry point hands to the app. */
export interface Device extends ServiceDevice {
  camera: Camera;
  clipboard: Clipboard;
  display: Display;
  haptics: Haptics;
  links: Links;
  viewCapture: ViewCapture;
}
