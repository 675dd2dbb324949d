import * as sharing from "@/protocol/sharing";
import { Outbox } from "@/services/sync/outbox";

import { simulate } from "./simulate";

jest.setTimeout(600_000);
afterEach(() => jest.restoreAllMocks());

test("nothing is lost or leaked in 300 scenarios full of faults", async () => {
  const onRun = jest.fn();
  await simulate({ runs: 300, seed: 1, onRun });
  expect(onRun).toHaveBeenLastCalledWith(300);
});

describe("the simulation catches", () => {
  const run = () => simulate({ runs: 50, seed: 1 });

  test("a cursor that skips a change", async () => {
    const { takePulled } = Outbox.prototype;
    jest.spyOn(Outbox.prototype, "takePulled").mockImplementation(function (
      this: Outbox,
      changes,
      cursor,
    ) {
      return takePulled.call(this, changes, cursor + 1);
    });
    await expect(run()).rejects.toThrow("Broken: Every phone equals the server");
  });

  test("a mark that is cleared although its row changed in flight", async () => {
    const { acknowledge } = Outbox.prototype;
    jest.spyOn(Outbox.prototype, "acknowledge").mockImplementation(async function (
      this: Outbox,
      sent,
      cursor,
    ) {
      const current = await this.unsent("person", 0, 500);
      const latest = sent.map((version) => current.find(({ id }) => id === version.id) ?? version);
      return acknowledge.call(this, latest, cursor);
    });
    await expect(run()).rejects.toThrow("Broken: No write is lost");
  });

  test("a share filter that ignores one switch", async () => {
    const { shareCard } = sharing;
    jest
      .spyOn(sharing, "shareCard")
      .mockImplementation((ownerId, { values, switches }, atMost) =>
        shareCard(ownerId, { values, switches: { ...switches, "handle:x": true } }, atMost),
      );
    await expect(run()).rejects.toThrow("Broken: No field is handed out while off");
  });

  test("a card back that takes whatever is on when it goes", async () => {
    const { shareCard } = sharing;
    jest
      .spyOn(sharing, "shareCard")
      .mockImplementation((ownerId, card) => shareCard(ownerId, card));
    await expect(run()).rejects.toThrow("Broken: A card back carries at most what was named");
  });
});
