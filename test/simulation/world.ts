import { setImmediate as nextTurn } from "node:timers/promises";

import { StorageFailure } from "@/services/errors";
import type { MemoryServer } from "@/test/server/memoryServer";
import { UserError } from "@/utils/errors";

import { Link, type Reply, type Request } from "./link";
import type { Check } from "./model/check";
import { PhoneModel } from "./model/phone";
import { UserModel } from "./model/user";
import { DISK_FULL, MortalPhone } from "./phone";
import { MINUTE_MS, OWNERS } from "./steps";

export const START_TIME = Date.UTC(2030, 2, 3, 12);
/** Far more than any backlog needs. */
const MOST_HOPS = 500;

export interface Seat {
  phone: MortalPhone;
  model: PhoneModel;
  /** The user's answer, the next time that this phone asks whether to send or discard. */
  willDiscard: boolean;
}

/** Four phones and a server. After each step, every app has run until it waits for something. */
export class World {
  readonly check: Check = (holds, rule, evidence) => {
    if (!holds)
      this.violations.push(new Error(`Broken: ${rule}. ${JSON.stringify(evidence ?? "")}`));
  };
  readonly seats = OWNERS.map((owner, number) => this.seat(number, `${owner}@example.com`));
  readonly users: UserModel[] = [];
  private readonly violations: Error[] = [];

  constructor(
    readonly server: MemoryServer,
    /** The true time, which is the server's. */
    readonly time: { now: number },
  ) {
    time.now = START_TIME;
  }

  /** Signs in every phone. Their first syncs are then on their way. */
  async open() {
    for (const seat of this.seats) {
      await this.settle();
      await this.signIn(seat);
      const { id } = seat.phone.account!.user;
      if (this.users.at(-1)?.id !== id)
        this.users.push(new UserModel(id, this.server.store, this.check));
      seat.model.user = this.users.at(-1)!;
      seat.model.user.phones.push(seat.model);
    }
    for (const user of this.users) user.friend = this.users.find((other) => other !== user)!;
  }

  async close() {
    for (const { phone } of this.seats) await phone.discard();
    for (const { id } of this.users) {
      await this.server.store.accounts.remove({ userId: id, tokenHash: "" }, new Date(START_TIME));
    }
  }

  pass(ms: number) {
    this.time.now += ms;
    for (const { phone } of this.seats) phone.hardware.clock.advance(ms);
  }

  /** Launches dead apps, runs whatever is due, and throws the first rule that was broken. */
  async settle() {
    do {
      for (const { phone } of this.seats) if (!phone.isAlive) phone.launch();
      await nextTurn();
      this.pass(0);
      await nextTurn();
    } while (this.seats.some(({ phone }) => !phone.isAlive));
    for (const { phone, model } of this.seats) {
      const shown = phone.account?.codes.all.find(
        ({ token, inDoubt }) => !inDoubt && model.revoked.has(token),
      );
      this.check(!shown, "My card never shows a token that this phone has revoked", shown);
    }
    if (this.violations[0]) throw this.violations[0];
  }

  async carry({ link }: MortalPhone, hops: number) {
    for (let hop = 0; hop < hops && !link.isIdle; hop++) {
      await link.hop();
      await this.settle();
    }
  }

  /** Ends the faults, and lets every phone sync until a whole pass changes nothing on the server. */
  async calm() {
    for (const { phone } of this.seats) phone.fuse = undefined;
    // A book that would not open may turn out to have an ended session, so there are two at least.
    for (let passes = 0, before; passes < 2 || before !== this.serverState(); passes++) {
      this.check(passes < 10, "Sync comes to rest");
      before = this.serverState();
      this.pass(MINUTE_MS);
      for (const seat of this.seats) {
        await this.drain(seat.phone);
        await this.signIn(seat);
        seat.phone.account?.sync.soon();
        await this.drain(seat.phone);
      }
    }
  }

  /** Takes the user as far as their book, unless a fault gets in the way. */
  async signIn(seat: Seat) {
    const { phone, model } = seat;
    const { session, email } = phone;
    const enter = async () => {
      const { status } = session.store.getState();
      if (status === "broken") await session.start();
      else if (status !== "signedIn") {
        // Forgets the codes mailed so far, so that their limit is never met.
        await this.server.store.signInCodes.update(email, () => ({
          next: { mailedAt: [] },
          outcome: null,
        }));
        await session.requestCode(email);
        await session.signInWithCode(email, this.server.lastCodeFor(email));
      }
      const held = phone.account?.held;
      if (!held?.count) return;
      if (!seat.willDiscard) return held.send();
      model.user.ledger.discard(model.number);
      model.owesSwap = false;
      await held.discard();
    };
    if (phone.account?.held.count === 0) return;
    await this.untilOver(this.shown(enter()), phone);
    await this.settle();
  }

  /** As a screen would, takes an error that is fit to show. */
  shown(work: Promise<unknown>) {
    return work.catch((error) =>
      this.check(
        error instanceof StorageFailure ? error.cause === DISK_FULL : error instanceof UserError,
        "An action fails only by a fault or a refusal",
        [error.stack, error.cause?.stack],
      ),
    );
  }

  private serverState() {
    return JSON.stringify(this.users.map(({ onServer }) => [onServer.counter, onServer.inbox]));
  }

  private seat(number: number, email: string): Seat {
    const model = new PhoneModel(number, this.check);
    const link = new Link((request) => this.deliveryOf(request, model));
    const phone = new MortalPhone(number, email, link, (rows) => model.sawDisk(rows));
    // Faults in signing in only keep the user at the form, so those requests go straight through.
    phone.hardware.transport = (path, request) =>
      (path.startsWith("/auth/otp/") ? this.server : link).transport(path, request);
    return { phone, model, willDiscard: false };
  }

  private deliveryOf(request: Request, model: PhoneModel) {
    const sawServed = model.sawSent(request);
    return async (): Promise<Reply> => {
      const { signal } = new AbortController();
      const served = await this.server.transport(request.path, { ...request, signal });
      const reply = {
        status: served.status,
        body: await served.text(),
        date: served.headers.get("Date"),
      };
      sawServed(reply, this.time.now);
      if (request.method !== "GET") await model.user.inspect(this.time.now);
      return reply;
    };
  }

  private async drain(phone: MortalPhone) {
    do {
      await phone.link.deliverStray(0);
      await this.settle();
      await this.carry(phone, MOST_HOPS);
      this.check(phone.link.isIdle, "Sync comes to rest");
    } while (phone.link.hasStrays);
  }

  private async untilOver(work: Promise<unknown>, phone: MortalPhone) {
    let isOver = false;
    void work.then(() => (isOver = true));
    while (!isOver && phone.isAlive) await nextTurn();
  }
}
