import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

import type { Environment } from "@/server/settings";

export const nodeCommand = (script: string) => [process.execPath, "--import", "tsx", script];

/** A command run from the project's root with these settings and no others. */
export class ServerProcess {
  /** All that it has printed. */
  output = "";
  readonly exitCode: Promise<number | null>;
  private readonly child: ChildProcess;
  /** npm gets a process group of its own, so that a signal also reaches what it has started. */
  private readonly leadsGroup: boolean;

  constructor(environment: Environment, [program = "", ...args] = nodeCommand("server/main.ts")) {
    this.leadsGroup = program === "npm";
    this.child = spawn(program, args, {
      cwd: join(__dirname, "../.."),
      env: {
        PATH: process.env.PATH,
        HOME: process.env.HOME,
        NODE_ENV: "production",
        npm_config_update_notifier: "false",
        ...environment,
      },
      detached: this.leadsGroup,
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.on("data", (chunk) => (this.output += chunk));
    }
    this.exitCode = once(this.child, "close").then(([code]) => code);
  }

  /** Its address, once it listens. */
  url(): Promise<string> {
    return new Promise((resolve, reject) => {
      const look = () => {
        const url = this.output.match(/listening at (http:\/\/[\d.:]+)/)?.[1];
        if (url) resolve(url);
        else this.child.stdout?.once("data", look);
      };
      look();
      void this.exitCode.then(() => reject(new Error(`The server ended:\n${this.output}`)));
    });
  }

  stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
    const { pid, exitCode, signalCode } = this.child;
    if (pid && exitCode === null && signalCode === null) {
      process.kill(this.leadsGroup ? -pid : pid, signal);
    }
    return this.exitCode;
  }
}
