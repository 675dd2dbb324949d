import type { Check } from "./check";

/** The fields that a received card holds, by the names of their switches. */
export function fieldsIn({
  ownerId: _id,
  displayName: _name,
  handles = [],
  ...fields
}: any): string[] {
  return [...Object.keys(fields), ...handles.map(({ platform }) => `handle:${platform}`)];
}

/** The id that docs/api.md gives a switch. */
export const switchKey = (codeId: string, field: string) =>
  codeId === "main" ? field : `${codeId}/${field}`;

interface SwitchOff {
  key: string;
  phone: number;
}

/** What one user's codes may give away, worked out from what the user did and had heard of. */
export class SharingModel {
  /** Every token that the server has made, with its code's id. */
  readonly codeOf = new Map<string, string>();
  /** Made, and neither pushed nor taken back since. */
  readonly unsentOffs = new Set<SwitchOff>();
  private readonly arrivedOffs = new Set<SwitchOff>();
  private readonly heardOffs = new Map<number, Set<SwitchOff>>();
  private readonly ownOffs: SwitchOff[] = [];
  private readonly ons: { key: string; knewOf: Set<SwitchOff> }[] = [];
  private readonly dead = new Set<string>();
  private readonly endsAt = new Map<string, number>();

  constructor(private readonly check: Check) {}

  switchOn(phone: number, key: string) {
    const own = this.ownOffs.filter((off) => off.phone === phone);
    this.ons.push({ key, knewOf: new Set([...own, ...(this.heardOffs.get(phone) ?? [])]) });
    for (const off of this.unsentOffsOf(phone, [key])) this.unsentOffs.delete(off);
  }

  switchOff(phone: number, key: string) {
    const off = { key, phone };
    this.ownOffs.push(off);
    this.unsentOffs.add(off);
  }

  unsentOffsOf(phone: number, keys: string[]) {
    return [...this.unsentOffs].filter((off) => off.phone === phone && keys.includes(off.key));
  }

  /** A sync request was served. Its reply may tell the phone of any switch-off that has arrived. */
  sawSync(phone: number, carried: SwitchOff[]) {
    for (const off of carried) {
      this.unsentOffs.delete(off);
      this.arrivedOffs.add(off);
    }
    this.heardOffs.set(phone, new Set(this.arrivedOffs));
  }

  kill(token: string) {
    this.dead.add(token);
  }

  tokensOf(codeId: string) {
    return [...this.codeOf].flatMap(([token, id]) => (id === codeId ? token : []));
  }

  /** The server said that a token has this end. */
  sawEnd(token: string, endsAt: string | null, now: number) {
    if (!this.isDead(token, now)) this.endsAt.set(token, endsAt ? Date.parse(endsAt) : Infinity);
  }

  isDead(token: string, now: number) {
    return this.dead.has(token) || (this.endsAt.get(token) ?? Infinity) <= now;
  }

  checkGiven(codeId: string, fields: string[]) {
    for (const key of fields.map((field) => switchKey(codeId, field))) {
      const offs = [...this.arrivedOffs].filter((off) => off.key === key);
      this.check(
        this.ons.some((on) => on.key === key && offs.every((off) => on.knewOf.has(off))),
        "No code gives a field that its user hadn't switched on for it, knowing of every switch-off",
        key,
      );
    }
  }

  checkScan(token: string, card: object | undefined, now: number) {
    this.check(
      !card === this.isDead(token, now),
      "A token works until it is dead, and never after",
      { token, card },
    );
    if (card) this.checkGiven(this.codeOf.get(token)!, fieldsIn(card));
  }
}
