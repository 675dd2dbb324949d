import { prepareZXingModule } from "barcode-detector";
import { registerRootComponent } from "expo";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";

import { App } from "@/app/App";
import { createPortableAdapters } from "@/device/portable";
import { startServices } from "@/services";
import type { Device } from "@/types/device";

import { addressBook } from "./standIns/addressBook";
import { databases } from "./standIns/databases";
import { display } from "./standIns/display";
import { filePicker } from "./standIns/filePicker";
import { haptics } from "./standIns/haptics";
import { links } from "./standIns/links";
import { log } from "./standIns/log";
import { notifier } from "./standIns/notifier";
import { secrets } from "./standIns/secrets";
import { shareSheet } from "./standIns/shareSheet";

/** SQLite's files open in one tab at a time, so a second tab waits here for the first to close. */
async function becomeOnlyTab(): Promise<void> {
  const notice = document.getElementById("other-tab");
  const timer = setTimeout(() => notice?.removeAttribute("hidden"), 500);
  await new Promise<void>((granted) => {
    void navigator.locks.request("evermet", () => new Promise<never>(() => granted()));
  });
  clearTimeout(timer);
  notice?.remove();
}

async function start(): Promise<void> {
  await becomeOnlyTab();
  // Asked for at run time, since a value built into the bundle would stick in Metro's cache.
  const serverUrl = await (await fetch("/server-url")).text();
  const device: Device = {
    ...createPortableAdapters(serverUrl),
    addressBook,
    databases,
    display,
    filePicker,
    haptics,
    links,
    log,
    notifier,
    secrets,
    shareSheet,
  };
  const services = startServices(device);
  registerRootComponent(() => <App device={device} services={services} />);
}

// Left alone, expo-camera fetches its decoder from a CDN, and reads nothing without the internet.
void prepareZXingModule({ fireImmediately: true, overrides: { locateFile: () => decoderUrl } });
void start();
