import { startMailCatcher, type CaughtCode, type MailCatcher } from "@/dev/launcher/mailCatcher";
import { openDatabase, type Database } from "@/server/postgres/database";
import type { Environment } from "@/server/settings";
import { createThrowawayDatabase, type ThrowawayDatabase } from "@/test/support/postgres";

import { Caller, type Reachable } from "../caller";
import { testEnvironment } from "../environment";
import { ServerProcess } from "../serverProcess";

export interface Instance extends Reachable {
  /** What its database connections call themselves. */
  name: string;
  url: string;
  process: ServerProcess;
  visitor: Caller;
}

/** A database and an SMTP server, and any number of real server processes that share them. */
export class Deployment {
  readonly database: Database;
  /** Newest first. */
  readonly codes: CaughtCode[] = [];
  private readonly processes: ServerProcess[] = [];

  private constructor(
    private readonly throwaway: ThrowawayDatabase,
    private readonly mail: MailCatcher,
  ) {
    this.database = openDatabase(throwaway.url);
    mail.events.on("code", (caught) => this.codes.unshift(caught));
  }

  get databaseUrl() {
    return this.throwaway.url;
  }

  static async create() {
    return new Deployment(await createThrowawayDatabase(), await startMailCatcher());
  }

  async start(environment: Environment = {}, command?: string[]): Promise<Instance> {
    const name = `instance${this.processes.length}`;
    const process = new ServerProcess(
      testEnvironment({
        DATABASE_URL: this.databaseUrl,
        SMTP_URL: this.mail.smtpUrl,
        PGAPPNAME: name,
        ...environment,
      }),
      command,
    );
    this.processes.push(process);
    const url = await process.url();
    const visitor = new Caller((path, request) => fetch(url + path, request));
    const lastCodeFor = (to: string) => this.codes.find(({ email }) => email === to)!.code;
    return { name, url, process, visitor, transport: visitor.transport, lastCodeFor };
  }

  dropDatabase() {
    return this.throwaway.drop();
  }

  async close() {
    await Promise.all(this.processes.map((process) => process.stop("SIGKILL")));
    await Promise.all([this.database.close(), this.mail.stop()]);
    await this.dropDatabase();
  }
}
