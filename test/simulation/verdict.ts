import { isDeepStrictEqual } from "node:util";

import type { AccountModel } from "./model/account";
import { plain, versionOf, type Version } from "./model/version";
import { FIELDS } from "./steps";
import type { Seat, World } from "./world";

const isSwapAnswer = ({ key }: Version) => key.startsWith("swap/");

function byKey(versions: Iterable<Version>) {
  const records = [...versions].filter((version) => !isSwapAnswer(version));
  return Object.fromEntries(records.map((version) => [version.key, version]));
}

function checkSame(world: World, rule: string, found: unknown, expected: unknown) {
  world.check(isDeepStrictEqual(plain(found), plain(expected)), rule, { found, expected });
}

function judgeServer(world: World, account: AccountModel) {
  const { store } = world.server;
  const records = store.recordsOf(account.id).map(versionOf);
  const held = byKey(account.held.values());
  checkSame(world, "The later stamp wins, and the first on a tie", byKey(records), held);

  const waiting = store.accountOf(account.id).inbox.map(({ id }) => `swap/${id}`);
  for (const write of account.written) {
    if (isSwapAnswer(write)) world.check(!waiting.includes(write.key), "An answered swap is gone");
    else world.check(write.stamp <= (held[write.key]?.stamp ?? -1), "No write is lost", write);
  }
}

function judgeScreens(world: World, { phone, model: { own } }: Seat) {
  const { book, card, codes, inbox } = phone.account!;
  const people = book.store.getState().entries.map(({ person: { id, ...fields } }) => [id, fields]);
  const { card: mine, onServer } = card.forCode("main");
  const fields = FIELDS.map((field) => [own.valueOf(field), own.isOn(field)]);
  const main = codes.get("main");
  checkSame(
    world,
    "Every phone shows what the server holds",
    {
      people: Object.fromEntries(people),
      cards: [mine, onServer].map(({ values, switches }) =>
        FIELDS.map((field) => [values[field], switches[field] === true]),
      ),
      token: !main?.inDoubt && main?.token,
      swaps: inbox.store.getState().swaps.map(({ id }) => id),
    },
    {
      people: own.payloadsOf("person"),
      cards: [fields, fields],
      token: own.liveToken,
      swaps: world.server.store.accountOf(own.id).inbox.map(({ id }) => id),
    },
  );
}

function judgePhone(world: World, { phone, model }: Seat) {
  const { exchange, sync } = phone.account!;
  const { disk, own, friend, owedSwitchOffs, owedScans, owedCardsBack } = model;
  checkSame(world, "Every phone equals the server", byKey(disk.values()), byKey(own.held.values()));
  checkSame(world, "Every switch-off takes effect", [...owedSwitchOffs], []);

  const { pending, failed, problem } = sync.store.getState();
  checkSame(world, "Nothing is pending", [pending, failed, problem], [0, [], null]);

  const traces = JSON.stringify([own.written, exchange.store.getState().scans]);
  for (const howMet of owedScans) world.check(traces.includes(howMet), "No scan is lost", howMet);
  world.check(!owedCardsBack.has(friend.liveToken!), "A card to send back is delivered");
}

/** The rules that must hold once all is calm. The model checks the others as things happen. */
export function judge(world: World) {
  for (const account of world.accounts.values()) judgeServer(world, account);
  for (const seat of world.seats) {
    judgePhone(world, seat);
    judgeScreens(world, seat);
  }
  return world.settle();
}
