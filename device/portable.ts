import { randomUUID } from "expo-crypto";

import type { Device } from "@/types/device";

import { camera } from "./camera";
import { clipboard } from "./clipboard";
import { clock } from "./clock";
import { databases } from "./databases";
import { readLocale } from "./locale";
import { passkeys } from "./passkeys";
import { watchConnection, watchForeground } from "./signals";
import { storage } from "./storage";
import { viewCapture } from "./viewCapture";

type PhoneOnly =
  | "addressBook"
  | "display"
  | "filePicker"
  | "haptics"
  | "links"
  | "log"
  | "notifier"
  | "secrets"
  | "shareSheet";

/** The adapters whose libraries work wherever Expo runs. An entry point adds the rest. */
export function createPortableAdapters(serverUrl: string): Omit<Device, PhoneOnly> {
  const foreground = watchForeground();
  return {
    camera,
    clipboard,
    clock,
    connected: watchConnection(foreground),
    databases,
    foreground,
    locale: readLocale(),
    newId: randomUUID,
    passkeys,
    serverUrl,
    storage,
    transport: (path, request) => fetch(serverUrl + path, request),
    viewCapture,
  };
}
