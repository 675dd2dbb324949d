import { isDeepStrictEqual } from "node:util";

import type { Version } from "./version";

/** What the server ought to hold for one user, worked out from what was written and sent. */
export class AccountModel {
  /** Every version that any of the user's phones has saved, whether or not it was ever sent. */
  readonly written: Version[] = [];
  /** Of the versions that have arrived, the highest stamped, and the first on a tie. */
  readonly held = new Map<string, Version>();
  /** Oldest first. Only the last may work. */
  readonly tokens: string[];

  constructor(
    readonly id: string,
    email: string,
    firstToken: string,
  ) {
    this.tokens = [firstToken];
    const prefilled = { key: "card/email", stamp: 0, payload: { value: email } };
    this.written.push(prefilled);
    this.receive(prefilled);
  }

  get liveToken() {
    return this.tokens.at(-1);
  }

  receive(version: Version) {
    const held = this.held.get(version.key);
    if (!held || version.stamp > held.stamp) this.held.set(version.key, version);
  }

  isOn(field: string): boolean {
    return this.held.get(`share/${field}`)?.payload.on === true;
  }

  valueOf(field: string): unknown {
    return this.held.get(`card/${field}`)?.payload?.value;
  }

  gives(field: string, value: unknown) {
    return isDeepStrictEqual(value, this.isOn(field) ? this.valueOf(field) : undefined);
  }

  /** The living records of one type, by id. */
  payloadsOf(type: string) {
    const living = [...this.held.values()].filter(
      ({ key, payload }) => payload && key.startsWith(`${type}/`),
    );
    return Object.fromEntries(living.map(({ key, payload }) => [key.split("/")[1], payload]));
  }
}
