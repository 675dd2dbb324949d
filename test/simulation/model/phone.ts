import type { Reply, Request } from "../link";
import type { Check } from "./check";
import { fieldsIn } from "./sharing";
import type { UserModel } from "./user";

export interface DiskRow {
  type: string;
  id: string;
  /** Parsed JSON. Null once deleted. */
  payload: any;
}

/** Watches one phone from outside, at its disk and at the server's door. */
export class PhoneModel {
  user!: UserModel;
  disk: DiskRow[] = [];
  /** The user chose to send their card back, and the server has not been asked since. */
  owesSwap = false;
  /** Tokens that a request from this phone has revoked. */
  readonly revoked = new Set<string>();
  /** What was switched on at each Save that sent a card back. */
  readonly offers: { codeId: string; fields: string[] }[] = [];
  /** From a change of its clock until it has synced, the phone can't know how late it is. */
  unheardClockChange: object | undefined;

  constructor(
    readonly number: number,
    private readonly check: Check,
  ) {}

  sawDisk(rows: DiskRow[]) {
    const entriesOf = (disk: DiskRow[]) => disk.filter(({ payload }) => payload?.linkedCardOwnerId);
    const known = entriesOf(this.disk).map(({ id }) => id);
    this.disk = rows;
    if (!this.user) return;
    for (const { type, id, payload } of rows)
      if (type === "person") this.user.ledger.sawEntry(id, payload);
    const linked = entriesOf(rows);
    const added = linked.find(
      ({ id }) => !known.includes(id) && !this.user.onServer.records.has(`person/${id}`),
    );
    this.check(
      !added || added.payload.resemblesId || linked.length === 1 || linked.length <= known.length,
      "No phone adds a second entry for a card owner",
      linked,
    );
  }

  /** Call it as a request leaves the phone. Call its result each time that the server answers it. */
  sawSent({ path, body = "{}" }: Request) {
    const sent = JSON.parse(body);
    const offKeys = (sent.changes ?? [])
      .filter(({ payload }) => payload?.on === false)
      .map(({ id }) => id);
    const offs = this.user?.sharing.unsentOffsOf(this.number, offKeys) ?? [];
    const [, route, name = "", swap] = path.split(/[/?]/);

    return ({ status, body: answer }: Reply, now: number) => {
      const { sharing, friend } = this.user;
      this.check([200, 204, 401, 404, 409].includes(status), "The server takes all we send", {
        path,
        body,
        answer,
      });
      if (status === 401) return;
      if (route === "sync") sharing.sawSync(this.number, offs);
      if (route === "codes" && status === 200)
        this.sawCodeChanged(name, sent, JSON.parse(answer).code, now);
      if (route !== "cards") return;
      if (swap || status === 404) this.owesSwap = false;
      if (swap) this.sawSwap(name, sent, status, now);
      else friend.sharing.checkScan(name, status === 200 ? JSON.parse(answer) : undefined, now);
    };
  }

  private sawCodeChanged(codeId: string, { action, token }: any, code: any, now: number) {
    const { sharing } = this.user;
    const killed =
      { regenerate: [token], remove: sharing.tokensOf(codeId) }[action as string] ?? [];
    for (const dead of killed) {
      sharing.kill(dead);
      this.revoked.add(dead);
    }
    if (code) sharing.sawEnd(code.token, code.endsAt, now);
  }

  private sawSwap(token: string, { id, codeId = "main" }: any, status: number, now: number) {
    const { friend, swapCodes } = this.user;
    this.check(
      (status === 404) === friend.sharing.isDead(token, now),
      "Only a live token takes a card back",
    );
    const made = friend.onServer.inbox.find((swap) => swap.id === id);
    if (!made) return;
    swapCodes.set(id, codeId);
    const carried = fieldsIn(made.snapshot);
    this.check(
      this.offers.some(
        (offer) =>
          offer.codeId === codeId && carried.every((field) => offer.fields.includes(field)),
      ),
      "A card back carries at most what was named at Save",
      { carried, offers: this.offers },
    );
  }
}
