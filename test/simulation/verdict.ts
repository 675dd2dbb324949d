import { isDeepStrictEqual } from "node:util";

import { plain } from "./model/check";
import { switchKey } from "./model/sharing";
import type { UserModel } from "./model/user";
import { FIELDS } from "./steps";
import type { Seat, World } from "./world";

function checkSame(world: World, rule: string, found: unknown, expected: unknown) {
  world.check(isDeepStrictEqual(plain(found), plain(expected)), rule, { found, expected });
}

function judgeUser(world: World, user: UserModel) {
  const failedScans = world.seats
    .filter(({ model }) => model.user === user)
    .map(({ phone }) =>
      phone
        .account!.exchange.store.getState()
        .scans.filter(({ lineKeptFor }) => lineKeptFor !== "entry"),
    );
  user.ledger.judge(user.payloadsOf("person"), failedScans, world.check);
  const isOfLivingCode = (key: string) =>
    !key.includes("/") || user.payloadsOf("code")[key.split("/")[0]!];
  checkSame(
    world,
    "Every switch-off is sent",
    [...user.sharing.unsentOffs].filter(({ key }) => isOfLivingCode(key)),
    [],
  );
}

function judgeScreens(world: World, { phone, model: { user } }: Seat) {
  const { book, card, codes, inbox } = phone.account!;
  const [values, switches] = [user.payloadsOf("card"), user.payloadsOf("share")];
  const people = book.store.getState().entries.map(({ person: { id, ...fields } }) => [id, fields]);
  const shownCodes = codes.all.map(({ id, token, endsAt, inDoubt }) => {
    const cards = [card.forCode(id).card, card.forCode(id).onServer].map((shown) =>
      FIELDS.map((field) => [shown.values[field], shown.switches[field] === true]),
    );
    return [id, { token: !inDoubt && token, endsAt, cards }];
  });
  const heldCodes = Object.entries(user.payloadsOf("code")).map(([id, { token, endsAt }]) => {
    const fields = FIELDS.map((field) => [
      values[field]?.value,
      switches[switchKey(id, field)]?.on === true,
    ]);
    return [id, { token, endsAt, cards: [fields, fields] }];
  });
  checkSame(
    world,
    "Every phone shows what the server holds",
    {
      people: Object.fromEntries(people),
      codes: Object.fromEntries(shownCodes),
      swaps: inbox.store.getState().swaps.map(({ id }) => id),
    },
    {
      people: user.payloadsOf("person"),
      codes: Object.fromEntries(heldCodes),
      swaps: user.onServer.inbox.map(({ id }) => id),
    },
  );
}

function judgePhone(world: World, { phone, model }: Seat) {
  const { exchange, sync } = phone.account!;
  const stored = model.disk.filter(({ type, payload }) => type === "person" && payload);
  const people = Object.fromEntries(stored.map(({ id, payload }) => [id, payload]));
  checkSame(world, "Every phone equals the server", people, model.user.payloadsOf("person"));

  const { pending, failed, problem } = sync.store.getState();
  checkSame(world, "Nothing is pending", [pending, failed, problem], [0, [], null]);

  const isExcused = exchange.store.getState().scans.length > 0;
  world.check(!model.owesSwap || isExcused, "A card to send back is delivered");
}

/** The rules that must hold once all is calm. The model checks the others as things happen. */
export function judge(world: World) {
  for (const seat of world.seats) {
    judgePhone(world, seat);
    judgeScreens(world, seat);
  }
  for (const user of world.users) judgeUser(world, user);
  return world.settle();
}
