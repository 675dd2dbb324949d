import { addPerson } from "@/test/faults/helpers";
import { OLGAS_EMAIL, twoPhonesWithOlga } from "@/test/faults/twoPhones";
import { combinePeople } from "@/utils/combine/combine";

let phones, a, b, firstId, secondId;
beforeEach(async () => {
  ({ a, b } = phones = await twoPhonesWithOlga());
  firstId = phones.olgaOn(a).id;
  secondId = await addPerson(a, "Olga", { emails: [OLGAS_EMAIL] });
  await phones.settle();
  phones.pass(60_000);
});
afterEach(() => phones.server.close());

function combine({ account: { book } }, keptId, otherId) {
  const [kept, other] = [book.get(keptId), book.get(otherId)];
  return book.combine(kept, other, combinePeople(kept, other));
}

describe.each(["A", "B"])("when %s syncs first", (first) => {
  const settle = () => (first === "A" ? phones.settle(a, b) : phones.settle(b, a));

  test("combining leaves one entry on both phones", async () => {
    await combine(a, firstId, secondId);
    await settle();
    expect(b.people).toMatchObject([{ id: firstId }]);
  });

  test("an entry that was combined away comes back with an edit that wasn't known of", async () => {
    const second = b.account.book.get(secondId);
    await b.account.book.edit(second, { ...second, notes: "Sings" });
    phones.pass(60_000);
    await combine(a, firstId, secondId);
    await settle();
    expect(a.people.map(({ notes }) => notes).sort()).toEqual(["", "Sings"]);
  });

  test("two phones that each keep the other of two like entries lose nobody", async () => {
    await combine(a, firstId, secondId);
    await combine(b, secondId, firstId);
    await settle();
    expect(a.people).toContainEqual(expect.objectContaining({ emails: [OLGAS_EMAIL] }));
  });
});
