import { actOnBook } from "./actions/book";
import { actOnCard } from "./actions/card";
import { actOnExchange } from "./actions/exchange";
import type { Event, Step } from "./steps";
import type { Seat, World } from "./world";

const REQUEST_TIMEOUT_MS = 10_000;

async function undergo(world: World, seat: Seat, event: Event) {
  const { phone, model } = seat;
  switch (event.kind) {
    case "traffic":
      return world.carry(phone, event.hops);
    case "networkFault":
      await world.carry(phone, event.afterHops);
      return event.fault === "timeOut"
        ? world.pass(REQUEST_TIMEOUT_MS)
        : phone.link.strike(event.fault);
    case "lateArrival":
      return phone.link.deliverStray(event.pick);
    case "wait":
      return world.pass(6 * REQUEST_TIMEOUT_MS);
    case "setClock": {
      phone.hardware.clock.set(world.time.now + event.errorMs);
      const change = (model.unheardClockChange = {});
      const sync = phone.account?.held.count === 0 && phone.account.sync;
      if (!sync) return;
      return void sync.now().then(() => {
        const { lastSyncedAt, problem } = sync.store.getState();
        const hasHeard = !problem && lastSyncedAt === phone.hardware.clock.now();
        if (hasHeard && model.unheardClockChange === change) model.unheardClockChange = undefined;
      });
    }
    case "kill":
      return phone.kill();
    case "storageFault":
      return void (phone.fuse = event);
    case "signOut":
      for (const each of world.seats) each.willDiscard = event.thenDiscard;
      if (phone.account)
        void world.shown(event.others ? phone.session.signOutOthers() : phone.session.signOut());
  }
}

/** An action that needs the network goes on while later steps happen. */
export async function perform(world: World, step: Step, serial: number) {
  const seat = world.seats[step.phone]!;
  if (step.topic === "event") await undergo(world, seat, step);
  else await world.signIn(seat);
  const { account } = seat.phone;
  if (account?.held.count === 0) {
    const hands = { ...seat, account, check: world.check, serial, trueTime: world.time.now };
    if (step.topic === "book") void world.shown(actOnBook(step, hands));
    if (step.topic === "card") void world.shown(actOnCard(step, hands));
    if (step.topic === "exchange") void world.shown(actOnExchange(step, hands));
  }
  await world.settle();
}
