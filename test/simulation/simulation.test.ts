import * as sharing from "@/protocol/sharing";
import * as switches from "@/protocol/switches";
import * as resolving from "@/server/routes/resolveToken";
import { Cursor } from "@/services/sync/cursor";
import * as reconcile from "@/services/sync/reconcile";
import * as merging from "@/utils/people/threeWayMerge";

import { simulate } from "./simulate";

jest.setTimeout(900_000);
afterEach(() => jest.restoreAllMocks());

test("nothing is lost or leaked in 200 scenarios full of faults", async () => {
  const onRun = jest.fn();
  await simulate({ runs: 200, seed: 1, onRun });
  expect(onRun).toHaveBeenLastCalledWith(200);
});

describe("the simulation catches", () => {
  const run = () => simulate({ runs: 100, seed: 1 });
  const { shareCard, assembleCard } = sharing;

  test("a later edit that wins whole", async () => {
    jest
      .spyOn(merging, "mergePersonVersions")
      .mockImplementation(({ later }) => ({ merged: later }));
    await expect(run()).rejects.toThrow("Broken: Each saved value is still in the book");
  });

  test("a merge that takes no account of an edit whose reply was lost", async () => {
    const { resolveConflict } = reconcile;
    jest
      .spyOn(reconcile, "resolveConflict")
      .mockImplementation((conflict, now) =>
        resolveConflict({ ...conflict, ancestors: conflict.ancestors.slice(0, 1) }, now),
      );
    await expect(run()).rejects.toThrow("Broken: What was removed stays removed");
  });

  test("an edit that beats any deletion", async () => {
    const { resolveConflict } = reconcile;
    jest.spyOn(reconcile, "resolveConflict").mockImplementation((conflict, now) => {
      if (conflict.local.type !== "person" || (conflict.local.payload && conflict.remote.payload))
        return resolveConflict(conflict, now);
      return conflict.local.payload ? conflict.local : undefined;
    });
    await expect(run()).rejects.toThrow("Broken: A person who was deleted");
  });

  test("a cursor that moves without its page", async () => {
    const { move } = Cursor.prototype;
    jest.spyOn(Cursor.prototype, "move").mockImplementation(function (this: Cursor, to, work) {
      return move.call(this, to, "epoch" in to && to.cursor! % 20 === 0 ? async () => [] : work);
    });
    await expect(run()).rejects.toThrow("Broken: Every phone");
  });

  test("a switch-on that beats a switch-off which it did not know of", async () => {
    jest.spyOn(switches, "winsSwitchConflict").mockReturnValue(true);
    await expect(run()).rejects.toThrow("Broken: No code gives a field");
  });

  test("a code that takes Main's switches", async () => {
    jest.spyOn(sharing, "assembleCard").mockImplementation((records) => assembleCard(records));
    await expect(run()).rejects.toThrow("Broken: No code gives a field");
  });

  test("a token that outlives its end", async () => {
    const { resolveToken } = resolving;
    jest
      .spyOn(resolving, "resolveToken")
      .mockImplementation((store, token) => resolveToken(store, token, 0));
    await expect(run()).rejects.toThrow("Broken: A token works until it is dead");
  });

  test("a card back that takes whatever is on when it goes", async () => {
    jest
      .spyOn(sharing, "shareCard")
      .mockImplementation((ownerId, card) => shareCard(ownerId, card));
    await expect(run()).rejects.toThrow("Broken: A card back carries at most what was named");
  });
});
