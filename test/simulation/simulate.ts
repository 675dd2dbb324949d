import fc from "fast-check";

import { startMemoryServer, type MemoryServer } from "@/test/server/memoryServer";

import { perform } from "./perform";
import { FIELDS, OWNERS, scenarios, type Scenario, type Step } from "./steps";
import { judge } from "./verdict";
import { START_TIME, World } from "./world";

const traffic = (phone: number): Step => ({ topic: "event", kind: "traffic", phone, hops: 100 });

/** Gives a user a full card, a second code and a person to fight over. */
function furnishing(phone: number): Step[] {
  return [
    { topic: "book", kind: "add", phone },
    ...(["addTag", "addPhone", "addLine"] as const).map((part): Step => ({
      topic: "book",
      kind: "edit",
      phone,
      pick: 0,
      part,
    })),
    ...FIELDS.flatMap((field): Step[] => [
      { topic: "card", kind: "setValue", phone, field },
      { topic: "card", kind: "switch", phone, pick: 0, field, on: true },
    ]),
    { topic: "card", kind: "makeCode", phone, fields: ["email"] },
    traffic(phone),
  ];
}

const BENS_PHONE = OWNERS.indexOf("ben");
const OPENING: Step[] = [
  ...[0, BENS_PHONE].flatMap((phone) => [traffic(phone), ...furnishing(phone)]),
  {
    topic: "exchange",
    kind: "scan",
    phone: BENS_PHONE,
    pick: 0,
    sendBack: true,
    waitForCard: false,
  },
  ...[...OWNERS.keys()].reverse().map(traffic),
];

async function play(
  server: MemoryServer,
  time: { now: number },
  { clockErrorsMs, steps }: Scenario,
) {
  const world = new World(server, time);
  try {
    for (const { phone } of world.seats)
      phone.hardware.clock.set(START_TIME + clockErrorsMs[phone.number]!);
    await world.open();
    for (const phone of [0, BENS_PHONE]) {
      await world.seats[phone]!.phone.account!.card.setValue("displayName", OWNERS[phone]!);
    }
    for (const [serial, step] of [...OPENING, ...steps].entries())
      await perform(world, step, serial);
    await world.calm();
    await judge(world);
  } finally {
    await world.close();
  }
}

/** A long job pauses on a real timer, which must not decide the order of things. */
function skipPauses() {
  const real = globalThis.setTimeout;
  const skipping = (task: () => void, ms: number) =>
    ms === 0 ? queueMicrotask(task) : real(task, ms);
  globalThis.setTimeout = skipping as typeof real;
  return () => void (globalThis.setTimeout = real);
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
  const time = { now: START_TIME };
  const server = await startMemoryServer({ now: () => time.now });
  const property = fc.asyncProperty(scenarios, (scenario) => play(server, time, scenario));
  const restorePauses = skipPauses();
  try {
    for (let run = 0; run < runs; run++) {
      const options = { seed: seed + run, numRuns: 1, unbiased: true, endOnFailure: !shrink };
      const { counterexample, errorInstance } = await fc.check(property, options);
      if (counterexample) throw failure(options.seed, counterexample[0], errorInstance as Error);
      onRun?.(run + 1);
    }
  } finally {
    restorePauses();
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
