import { spawn } from "node:child_process";
import { once } from "node:events";

import { ROOT } from "@/dev/launcher/expo";

/** Runs `npm run dev` as a terminal does: in a process group of its own. */
export function runDevCommand(settings: Record<string, string>) {
  const child = spawn("npm", ["run", "--silent", "dev"], {
    cwd: ROOT,
    detached: true,
    env: { ...process.env, FORCE_COLOR: undefined, ...settings },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  let running = true;
  // "close" waits for every process that still holds the terminal.
  const exitCode = once(child, "close").then(([code]) => {
    running = false;
    return code;
  });
  return {
    output: () => output,
    exitCode,
    /** Waits for the output to match, and gives the match. */
    async printed(pattern: RegExp) {
      while (running && !pattern.test(output))
        await Promise.race([once(child.stdout, "data"), exitCode]);
      const match = pattern.exec(output);
      if (!match) throw new Error(`npm run dev ended without printing ${pattern}:\n${output}`);
      return match;
    },
    async pressCtrlC() {
      if (running) process.kill(-child.pid!, "SIGINT");
      await exitCode;
    },
  };
}
