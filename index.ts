import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";

import { App } from "@/app/App";
import { addressBook } from "@/device/addressBook";
import { createDisplay } from "@/device/display";
import { filePicker } from "@/device/filePicker";
import { haptics } from "@/device/haptics";
import { links } from "@/device/links";
import { log } from "@/device/log";
import { notifier } from "@/device/notifier";
import { createPortableAdapters } from "@/device/portable";
import { secrets } from "@/device/secrets";
import { shareSheet } from "@/device/shareSheet";
import { startServices } from "@/services";
import type { Device } from "@/types/device";

const portable = createPortableAdapters(Constants.expoConfig?.extra?.serverUrl);

const device: Device = {
  ...portable,
  addressBook,
  display: createDisplay(portable.foreground),
  filePicker,
  haptics,
  links,
  log,
  notifier,
  secrets,
  shareSheet,
};

const services = startServices(device);

registerRootComponent(() => createElement(App, { device, services }));
