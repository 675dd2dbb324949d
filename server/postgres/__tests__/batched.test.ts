import { setImmediate as nextTurn } from "node:timers/promises";

import { batched } from "../batched";

test("look-ups made together share one query, and each gets its own row", async () => {
  const findAll = jest.fn(async () => [{ key: "b" }, { key: "a" }]);
  const find = batched(findAll);
  const rows = await Promise.all(["a", "missing", "b"].map(find));
  expect(rows).toEqual([{ key: "a" }, undefined, { key: "b" }]);
  expect(findAll.mock.calls).toEqual([[["a", "missing", "b"]]]);
});

test("a look-up never joins a query that has begun, whose answer may be out of date", async () => {
  const answers: ((rows: { key: string }[]) => void)[] = [];
  const find = batched(() => new Promise<{ key: string }[]>((resolve) => answers.push(resolve)));
  const beforeRevoking = find("token");
  await nextTurn();
  const afterRevoking = find("token");
  await nextTurn();
  answers[0]?.([{ key: "token" }]);
  answers[1]?.([]);
  expect([await beforeRevoking, await afterRevoking]).toEqual([{ key: "token" }, undefined]);
});
