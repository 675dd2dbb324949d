import { setImmediate as nextTurn } from "node:timers/promises";

import { Refusal, TryLater } from "@/services/errors";
import type { MemoryServer } from "@/test/server/memoryServer";

import { act } from "./actions";
import { Link, type Reply, type Request } from "./link";
import { AccountModel } from "./model/account";
import { PhoneModel } from "./model/phone";
import type { Check } from "./model/version";
import { MortalPhone } from "./phone";
import { OWNERS, type Action, type Step } from "./steps";

export const TRUE_TIME = Date.UTC(2030, 2, 3, 12);
const REQUEST_TIMEOUT_MS = 10_000;
const MINUTE_MS = 60_000;
/** Far more than any backlog needs. */
const MOST_HOPS = 500;

export interface Seat {
  phone: MortalPhone;
  model: PhoneModel;
}

/** Four phones and a server. After each step, every app has run until it waits for something. */
export class World {
  readonly seats = OWNERS.map((owner, number) => this.seat(number, `${owner}@example.com`));
  readonly accounts = new Map<string, AccountModel>();
  private readonly violations: Error[] = [];
  private actions = 0;

  constructor(readonly server: MemoryServer) {}

  check(...[holds, rule, evidence]: Parameters<Check>) {
    if (!holds)
      this.violations.push(new Error(`Broken: ${rule}. ${JSON.stringify(evidence ?? "")}`));
  }

  async perform(step: Step) {
    const { phone } = this.seats[step.phone]!;
    switch (step.kind) {
      case "traffic":
        await this.carry(phone, step.hops);
        break;
      case "networkFault":
        await this.carry(phone, step.afterHops);
        if (step.fault === "timeOut") phone.hardware.clock.advance(REQUEST_TIMEOUT_MS);
        else await phone.link.strike(step.fault);
        break;
      case "lateArrival":
        await phone.link.deliverStray(step.pick);
        break;
      case "wait":
        for (const seat of this.seats) seat.phone.hardware.clock.advance(MINUTE_MS);
        break;
      case "setClock":
        phone.hardware.clock.set(TRUE_TIME + step.errorMs);
        break;
      case "kill":
        phone.kill();
        break;
      case "storageFault":
        phone.fuse = step;
        break;
      default:
        await this.use(this.seats[step.phone]!, step);
    }
    await this.settle();
  }

  /** Ends the faults, and lets every phone sync until a whole pass changes nothing on the server. */
  async calm() {
    for (const { phone } of this.seats) phone.fuse = undefined;
    for (const { phone } of this.seats) {
      await this.drain(phone);
      // A book that would not open may turn out to have an ended session, for the passes to mend.
      await this.signIn(phone);
      await this.drain(phone);
    }
    for (let passes = 0, before; before !== this.serverState(); passes++) {
      this.check(passes < 10, "Sync comes to rest");
      before = this.serverState();
      for (const { phone } of this.seats) {
        phone.hardware.clock.advance(MINUTE_MS);
        await this.drain(phone);
        await this.signIn(phone);
        await this.drain(phone);
      }
    }
  }

  /** Signs in every phone. Their first syncs are then on their way. */
  async open() {
    for (const { phone } of this.seats) {
      await this.settle();
      await this.signIn(phone);
      const { id } = phone.account!.user;
      const { token } = this.server.store.accountOf(id).codes.get("main")!;
      this.accounts.set(phone.email, new AccountModel(id, phone.email, token));
    }
    for (const { phone, model } of this.seats) {
      model.own = this.accounts.get(phone.email)!;
      model.friend = [...this.accounts.values()].find((account) => account !== model.own)!;
    }
  }

  async close() {
    for (const { phone } of this.seats) await phone.discard();
    for (const { id } of this.accounts.values()) {
      await this.server.store.accounts.remove({ userId: id, tokenHash: "" }, new Date(TRUE_TIME));
    }
  }

  /** Launches dead apps, runs whatever is due, and throws the first rule that was broken. */
  async settle() {
    do {
      for (const { phone } of this.seats) if (!phone.isAlive) phone.launch();
      await nextTurn();
      for (const { phone } of this.seats) phone.hardware.clock.advance(0);
      await nextTurn();
    } while (this.seats.some(({ phone }) => !phone.isAlive));
    if (this.violations[0]) throw this.violations[0];
  }

  private serverState() {
    const accounts = [...this.accounts.values()].map(({ id }) => this.server.store.accountOf(id));
    return JSON.stringify(accounts.map(({ counter, inbox }) => [counter, inbox]));
  }

  private seat(number: number, email: string): Seat {
    const model = new PhoneModel(this.check.bind(this));
    const link = new Link((request) => this.serve(request, model));
    const phone: MortalPhone = new MortalPhone(number, email, link, (rows) =>
      model.sawDisk(rows, phone.hardware.clock.now()),
    );
    phone.hardware.clock.set(TRUE_TIME);
    // Faults in signing in only keep the user at the form, so those requests go straight through.
    phone.hardware.transport = (path, request) =>
      (path.startsWith("/auth/otp/") ? this.server : link).transport(path, request);
    return { phone, model };
  }

  private async serve(request: Request, model: PhoneModel): Promise<Reply> {
    const { signal } = new AbortController();
    const inbox = () => this.server.store.accountOf(model.friend.id).inbox;
    const waiting = inbox().map(({ id }) => id);
    const served = await this.server.transport(request.path, { ...request, signal });
    const reply = { status: served.status, body: await served.text() };
    model.sawServed(request, reply);
    const made = inbox().find(({ id }) => !waiting.includes(id));
    if (made) model.sawSnapshotMade(request, made.snapshot);
    return reply;
  }

  private async carry({ link }: MortalPhone, hops: number) {
    for (let hop = 0; hop < hops && !link.isIdle; hop++) {
      await link.hop();
      await this.settle();
    }
  }

  private async drain(phone: MortalPhone) {
    do {
      await phone.link.deliverStray(0);
      await this.settle();
      await this.carry(phone, MOST_HOPS);
      this.check(phone.link.isIdle, "Sync comes to rest");
    } while (phone.link.hasStrays);
  }

  private async signIn(phone: MortalPhone) {
    const { session, email } = phone;
    const { status } = session.store.getState();
    if (status === "signedIn") return;
    const enter = async () => {
      if (status === "broken") return session.start();
      await session.requestCode(email);
      await session.signInWithCode(email, this.server.lastCodeFor(email));
    };
    await this.untilOver(this.shown(enter()), phone);
    await this.settle();
  }

  /** An action that needs the network goes on while later steps happen. */
  private async use({ phone, model }: Seat, action: Action) {
    await this.signIn(phone);
    const { account } = phone;
    if (!account) return;
    const check = this.check.bind(this);
    const work = this.shown(act(action, { phone, account, model, check, serial: ++this.actions }));
    // An import pauses on real timers, which must not decide the order of things.
    if (action.kind === "import") await this.untilOver(work, phone);
  }

  private async untilOver(work: Promise<unknown>, phone: MortalPhone) {
    let isOver = false;
    void work.then(() => (isOver = true));
    while (!isOver && phone.isAlive) await nextTurn();
  }

  private shown(work: Promise<unknown>) {
    return work.catch((error) =>
      this.check(
        error instanceof TryLater || error instanceof Refusal,
        "An action fails only by a fault or a refusal",
        error.stack,
      ),
    );
  }
}
