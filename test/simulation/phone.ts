import type { Statement } from "node-sqlite3-wasm";

import { Session } from "@/services/session/session";
import { createFakeDevice } from "@/test/support/phone";
import type { ServiceDevice } from "@/types/device";
import type { Database } from "@/types/storage";

import type { Link } from "./link";
import type { DiskRow } from "./model/phone";
import type { StorageFault } from "./steps";

const NEEDS_SPACE = /^(set|exec COMMIT|query\s+(INSERT|UPDATE))/;
const ROWS = "SELECT type, id, payload FROM records WHERE type = 'person'";

export const DISK_FULL = new Error("database or disk is full");

/** Hears what a phone's file holds after each commit, and when it is removed. */
type DiskWitness = (rows: DiskRow[]) => void;

/** A phone whose app can die at any storage call. Its disk and its clock outlive the app. */
export class MortalPhone {
  readonly hardware;
  session!: Session;
  /** What will strike a coming storage call. */
  fuse: StorageFault | undefined;
  private readonly statements = new Map<string, Statement>();
  private app = { isAlive: false };

  constructor(
    readonly number: number,
    readonly email: string,
    readonly link: Link,
    private readonly witness: DiskWitness,
  ) {
    let ids = 0;
    this.hardware = {
      ...createFakeDevice(link.transport),
      newId: () =>
        `0000000${number}-0000-4000-8000-0000${number}${number}${String(++ids).padStart(6, "0")}`,
    };
  }

  get isAlive() {
    return this.app.isAlive;
  }

  get account() {
    const state = this.session.store.getState();
    return state.status === "signedIn" ? state.account : undefined;
  }

  launch() {
    this.app = { isAlive: true };
    this.session = new Session(this.deviceFor(this.app));
    void this.session.start();
  }

  kill() {
    this.app.isAlive = false;
    this.link.abandon();
  }

  async discard() {
    this.kill();
    for (const name of this.hardware.databases.files.keys()) await this.removeFile(name);
  }

  /** Preparing each statement afresh would take a third of a run's time. */
  private async openPrepared(name: string): Promise<Database> {
    const { databases } = this.hardware;
    const sql = await databases.open(name);
    const query = async (text: string, parameters = []) => {
      const key = `${name} ${text}`;
      if (!this.statements.has(key))
        this.statements.set(key, databases.files.get(name)!.prepare(text));
      return this.statements.get(key)!.all(parameters);
    };
    return { ...sql, query } as Database;
  }

  private removeFile(name: string) {
    for (const statement of this.statements.values()) statement.finalize();
    this.statements.clear();
    return this.hardware.databases.remove(name);
  }

  /** A dead app's calls never return and its timers never fire, so none of its clean-up runs. */
  private deviceFor(app: { isAlive: boolean }): ServiceDevice {
    const { clock, databases, secrets, storage, transport } = this.hardware;
    const never = () => new Promise<never>(() => undefined);
    const mortal = <T extends object>(methods: T): T =>
      new Proxy(methods, {
        get: (target, name) => {
          const method: unknown = Reflect.get(target, name);
          if (typeof method !== "function") return method;
          return async (...inputs: unknown[]) => {
            if (app.isAlive) this.burnFuse(`${String(name)} ${inputs[0]}`);
            return app.isAlive ? method(...inputs) : never();
          };
        },
      });
    return {
      ...this.hardware,
      transport: (path, request) => (app.isAlive ? transport(path, request) : never()),
      clock: { ...clock, after: (ms, task) => clock.after(ms, () => app.isAlive && task()) },
      storage: mortal(storage),
      secrets: mortal(secrets),
      databases: mortal({
        open: async (name: string) => mortal(this.witnessed(await this.openPrepared(name))),
        list: () => databases.list(),
        remove: (name: string) => this.removeFile(name).then(() => this.witness([])),
      }),
    };
  }

  private burnFuse(call: string) {
    const { fuse } = this;
    if (!fuse || (fuse.fault === "diskFull" && !NEEDS_SPACE.test(call))) return;
    this.fuse = fuse.afterCalls > 0 ? { ...fuse, afterCalls: fuse.afterCalls - 1 } : undefined;
    if (this.fuse) return;
    if (fuse.fault === "diskFull") throw DISK_FULL;
    this.kill();
  }

  private witnessed(sql: Database): Database {
    return {
      ...sql,
      exec: async (script) => {
        await sql.exec(script);
        if (script !== "COMMIT") return;
        const rows = await sql.query<DiskRow>(ROWS);
        this.witness(rows.map((row) => ({ ...row, payload: JSON.parse(row.payload ?? "null") })));
      },
    };
  }
}
