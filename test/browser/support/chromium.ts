import type { LaunchOptions } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

const PROGRAMS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const folders: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : PROGRAMS.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = candidates.find((candidate) => existsSync(candidate));
  if (!found)
    throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH to its program.");
  return found;
}

/** The installed Chromium. With a `cameraFile`, its camera shows that file. */
export function chromiumOptions(cameraFile?: string): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      // A profile link that a test taps must not reach the internet.
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
      "--no-proxy-server",
      "--use-fake-device-for-media-stream",
      ...(cameraFile ? [`--use-file-for-fake-video-capture=${cameraFile}`] : []),
    ],
  };
}
