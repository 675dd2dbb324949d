import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { text } from "node:stream/consumers";

export const ROOT = path.join(__dirname, "../..");

// With these the CLI needs no internet, no account and no desktop.
const SELF_CONTAINED = {
  BROWSER: "none",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

type Settings = Record<string, string | undefined>;

export function spawnExpo(args: string[], settings?: Settings): ChildProcessWithoutNullStreams {
  // Test runners set NODE_ENV, which Expo must choose for itself.
  const env: Settings = { ...process.env, NODE_ENV: undefined, ...SELF_CONTAINED, ...settings };
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: ROOT,
    env: env as NodeJS.ProcessEnv,
  });
}

/** Runs a command to its end and gives its output, or throws with it. */
export async function runExpo(args: string[], settings?: Settings): Promise<string> {
  const child = spawnExpo(args, settings);
  const [output, errors, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ]);
  if (code !== 0) throw new Error(`expo ${args.join(" ")} failed:\n${output}${errors}`);
  return output;
}
