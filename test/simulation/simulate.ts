import fc from "fast-check";

import { startMemoryServer, type MemoryServer } from "@/test/server/memoryServer";

import { FIELDS, OWNERS, scenarios, type Scenario } from "./steps";
import { judge } from "./verdict";
import { TRUE_TIME, World } from "./world";

const HOUR_MS = 3_600_000;

/** Gives both users a card with everything on and a person to fight over, and one of them a swap. */
async function furnish(world: World) {
  const sync = (phone: number) => world.perform({ kind: "traffic", phone, hops: 100 });
  for (const owner of new Set(OWNERS)) {
    const phone = OWNERS.indexOf(owner);
    await world.seats[phone]!.phone.account!.card.setValue("displayName", owner);
    await world.perform({ kind: "add", phone });
    for (const field of FIELDS) {
      await world.perform({ kind: "setValue", phone, field });
      await world.perform({ kind: "switch", phone, field, on: true });
    }
    await sync(phone);
  }
  const { phone: sender, model } = world.seats.at(-1)!;
  const token = model.friend.liveToken!;
  model.sawCardBackOffered(token);
  void sender.account!.api.swaps.send(token, sender.hardware.newId(), [...FIELDS]);
  for (const phone of [...OWNERS.keys()].reverse()) await sync(phone);
}

async function play(server: MemoryServer, { clockErrorsMs, steps }: Scenario) {
  const world = new World(server);
  try {
    await world.open();
    await furnish(world);
    for (const [phone, errorMs] of clockErrorsMs.entries()) {
      await world.perform({ kind: "setClock", phone, errorMs });
    }
    for (const step of steps) await world.perform(step);
    await world.calm();
    await judge(world);
  } finally {
    await world.close();
  }
}

/** Its clock leaps before each sign-in, so that the limit on mailed codes is never met. */
async function startServer(): Promise<MemoryServer & { rewind(): void }> {
  let signIns = 0;
  const server = await startMemoryServer({ now: () => TRUE_TIME + signIns * 2 * HOUR_MS });
  return {
    ...server,
    rewind: () => void (signIns = 0),
    transport(path, request) {
      if (path === "/auth/otp/request") signIns += 1;
      return server.transport(path, request);
    },
  };
}

interface Simulation {
  runs: number;
  /** The first run's seed. Each run takes the next, so any one can be replayed alone. */
  seed: number;
  /** Whether to cut a failing scenario down to the steps that matter. */
  shrink?: boolean;
  onRun?: (done: number) => void;
}

/** Rejects with the first rule that a scenario breaks. */
export async function simulate({ runs, seed, shrink = false, onRun }: Simulation) {
  const server = await startServer();
  const property = fc
    .asyncProperty(scenarios, (scenario) => play(server, scenario))
    .beforeEach(server.rewind);
  try {
    for (let run = 0; run < runs; run++) {
      const options = { seed: seed + run, numRuns: 1, unbiased: true, endOnFailure: !shrink };
      const { counterexample, errorInstance } = await fc.check(property, options);
      if (counterexample) throw failure(options.seed, counterexample[0], errorInstance as Error);
      onRun?.(run + 1);
    }
  } finally {
    await server.close();
  }
}

function failure(seed: number, { clockErrorsMs, steps }: Scenario, cause: Error) {
  const lines = [
    cause.message,
    `Replay and shrink it with: npm run simulate -- --runs 1 --seed ${seed}`,
    ...[{ clockErrorsMs }, ...steps].map((step) => JSON.stringify(step)),
  ];
  return new Error(lines.join("\n"), { cause });
}
