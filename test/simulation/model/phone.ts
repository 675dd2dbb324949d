import type { Reply, Request } from "../link";
import { FIELDS } from "../steps";
import type { AccountModel } from "./account";
import { includesVersion, versionOf, type Check, type Version } from "./version";

/** The fields that a received card holds, by the names of their switches. */
function fieldsIn({ ownerId: _id, displayName: _name, handles, ...fields }: any) {
  for (const { platform, ...handle } of handles) fields[`handle:${platform}`] = handle;
  return fields;
}

/** Watches one phone from outside, at its disk and at the server's door. */
export class PhoneModel {
  own!: AccountModel;
  friend!: AccountModel;
  disk = new Map<string, Version>();
  /** Fields switched off here, until a push of that switch from here leaves it off. */
  readonly owedSwitchOffs = new Set<string>();
  /** Tokens whose owners were promised a card back. */
  readonly owedCardsBack = new Set<string>();
  /** The how-met lines of queued scans. Each must end in the book or in a notice. */
  readonly owedScans: string[] = [];
  /** By token, what was switched on here at each Save that sent a card back. */
  private readonly offers: { token: string; fields: string[] }[] = [];
  private readonly pulled: Version[] = [];

  constructor(private readonly check: Check) {}

  /** A changed row that the server did not send is this phone's own write. */
  sawDisk(rows: Version[], now: number) {
    for (const row of rows) {
      const before = this.disk.get(row.key);
      if (before && includesVersion([before], row)) continue;
      if (!includesVersion(this.pulled, row)) this.sawWrite(row, before, now);
    }
    this.disk = new Map(rows.map((row) => [row.key, row]));
  }

  sawServed({ path, body }: Request, reply: Reply) {
    this.check([200, 204, 401, 404].includes(reply.status), "The server takes all we send", reply);
    if (reply.status === 401) return;
    const answer = JSON.parse(reply.body || "null");
    const [, route, name = "", swap] = path.split(/[/?]/);

    if (name === "push") this.sawPush(JSON.parse(body!).changes.map(versionOf));
    else if (name === "pull") this.pulled.push(...answer.changes.map(versionOf));
    else if (name === "regenerate") this.own.tokens.push(answer.token);
    else if (route === "cards") this.sawTokenUsed(name, reply.status, swap ? undefined : answer);
    else if (route === "swaps") {
      for (const { cardSnapshot } of answer.swaps) this.sawHandedOut(fieldsIn(cardSnapshot));
    }
  }

  sawCardBackOffered(token: string) {
    const isNamed = (field: string) =>
      this.disk.get(`share/${field}`)?.payload.on && this.disk.get(`card/${field}`)?.payload;
    this.offers.push({ token, fields: ["displayName", ...FIELDS.filter(isNamed)] });
  }

  sawSnapshotMade({ path }: Request, snapshot: object) {
    const carried = Object.keys(snapshot);
    const offers = this.offers.filter(({ token }) => path.includes(token));
    this.check(
      offers.some(({ fields }) => carried.every((field) => fields.includes(field))),
      "A card back carries at most what was named at Save",
      { carried, offers },
    );
  }

  private sawWrite(write: Version, before: Version | undefined, now: number) {
    const { key, stamp, payload } = write;
    const isStampedAnew =
      payload?.on === false &&
      before?.payload.on === false &&
      this.pulled.some((met) => met.key === key && met.stamp + 1 === stamp);
    this.check(
      isStampedAnew || stamp === Math.max(now, (before?.stamp ?? 0) + 1),
      "A write is stamped now, or just past what it replaces",
      { write, before, now },
    );

    const owner = payload?.linkedCardOwnerId;
    if (owner && before?.payload?.linkedCardOwnerId !== owner) {
      const twin = [...this.disk.values()].find((row) => row.payload?.linkedCardOwnerId === owner);
      this.check(!twin, "No phone adds a second entry for a card owner", { write, twin });
    }
    if (payload?.on) this.owedSwitchOffs.delete(key.replace("share/", ""));
    this.own.written.push(write);
  }

  private sawPush(versions: Version[]) {
    for (const version of versions) {
      this.check(includesVersion(this.own.written, version), "Only writes are sent", version);
      this.own.receive(version);
      const field = version.key.replace("share/", "");
      if (!this.own.isOn(field)) this.owedSwitchOffs.delete(field);
    }
  }

  private sawTokenUsed(token: string, status: number, card: unknown) {
    const isLive = token === this.friend.liveToken;
    this.check((status !== 404) === isLive, "A token works until it is revoked, and never after");
    if (!card) this.owedCardsBack.delete(token);
    if (status !== 200) return;
    const fields = fieldsIn(card);
    this.sawHandedOut(fields);
    for (const field of FIELDS) {
      this.check(this.friend.gives(field, fields[field]), "A scan gives what is on", field);
    }
  }

  private sawHandedOut(fields: object) {
    for (const field of Object.keys(fields)) {
      this.check(this.friend.isOn(field), "No field is handed out while off", field);
    }
  }
}
