import type { PersonFields } from "@/protocol/person";
import { createFakeClock } from "@/test/fakes/system";
import { startMemoryServer } from "@/test/server/memoryServer";
import { TestPhone } from "@/test/support/phone";

import { addPerson, MAYA } from "./helpers";

export const OLGAS_EMAIL = { label: "", address: "olga@example.com" };

/** Two phones of one account, which both hold Olga, and a server whose clock runs with theirs. */
export async function twoPhonesWithOlga(olga: Partial<PersonFields> = {}) {
  const trueClock = createFakeClock(Date.UTC(2027, 2, 3, 12));
  const clocks = [trueClock];
  const server = await startMemoryServer({ now: trueClock.now });
  function phoneOf() {
    const clock = createFakeClock(trueClock.now());
    clocks.push(clock);
    return new TestPhone(server, { clock });
  }

  const a = await phoneOf().signIn(MAYA);
  const id = await addPerson(a, "Olga", { emails: [OLGAS_EMAIL], ...olga });
  await a.sync();
  const b = await phoneOf().signIn(MAYA);
  const olgaOn = (phone: TestPhone) => phone.account.book.get(id)!;
  return {
    server,
    a,
    b,
    phoneOf,
    olgaOn,
    trueClock,
    pass: (ms: number) => clocks.forEach((clock) => clock.skip(ms)),
    edit: (phone: TestPhone, change: Partial<PersonFields>) =>
      phone.account.book.edit(olgaOn(phone), { ...olgaOn(phone), ...change }),
    remove: (phone: TestPhone) => phone.account.book.remove([id]),
    /** Syncs in this order and once more round, and gives Olga as both phones then agree on her. */
    async settle(first = a, second = b) {
      for (const phone of [first, second, first]) await phone.sync();
      expect(second.people).toEqual(first.people);
      for (const phone of [first, second]) {
        expect(phone.account.sync.store.getState()).toMatchObject({ pending: 0, problem: null });
      }
      return olgaOn(first);
    },
  };
}

export type TwoPhones = Awaited<ReturnType<typeof twoPhonesWithOlga>>;
