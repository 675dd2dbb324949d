import fc from "fast-check";

const DAY_MS = 86_400_000;

/** Three phones of one user's, and one of another's. */
export const OWNERS = ["ana", "ana", "ana", "ben"] as const;
/** Few enough that phones often fight over one. */
export const FIELDS = ["phone", "email", "handle:x"] as const;

export type Field = (typeof FIELDS)[number];

const phone = fc.nat(OWNERS.length - 1);
const field = fc.constantFrom(...FIELDS);
/** Chooses from whatever list the step finds, so that it still means something after shrinking. */
const pick = fc.nat(5);

function step<Kind extends string, Shape extends object>(
  weight: number,
  kind: Kind,
  shape: { [Key in keyof Shape]: fc.Arbitrary<Shape[Key]> },
) {
  const details = fc.record<Shape>(shape, { noNullPrototype: true }) as fc.Arbitrary<Shape>;
  return {
    weight,
    arbitrary: fc.tuple(phone, details).map(([phone, rest]) => ({ kind, phone, ...rest })),
  };
}

const action = fc.oneof(
  step(3, "add", {}),
  step(6, "edit", { pick }),
  step(2, "delete", { pick }),
  step(2, "import", { picks: fc.uniqueArray(fc.nat(3), { minLength: 1, maxLength: 3 }) }),
  step(3, "setValue", { field }),
  step(1, "removeValue", { field }),
  step(7, "switch", { field, on: fc.boolean() }),
  step(2, "regenerate", {}),
  step(5, "scan", {
    oldCode: fc.constantFrom(false, false, true),
    sendBack: fc.boolean(),
    waitForCard: fc.constantFrom(true, true, false),
  }),
  step(1, "refresh", {}),
  step(3, "answerSwap", { accept: fc.boolean() }),
  step(1, "signOut", { others: fc.boolean() }),
);

const event = fc.oneof(
  // A hop takes the phone's oldest request to the server, or its reply back.
  step(8, "traffic", { hops: fc.integer({ min: 1, max: 16 }) }),
  step(6, "networkFault", {
    afterHops: fc.nat(6),
    fault: fc.constantFrom("drop", "repeat", "delay", "timeOut", "loginPage", "busy"),
  }),
  step(2, "lateArrival", { pick }),
  step(1, "wait", {}),
  step(1, "kill", {}),
  step(3, "storageFault", {
    afterCalls: fc.nat(14),
    fault: fc.constantFrom("kill", "kill", "diskFull"),
  }),
  step(1, "setClock", { errorMs: fc.constantFrom(0, -2 * DAY_MS, 2 * DAY_MS) }),
);

export const scenarios = fc.record(
  {
    // Clocks that agree stand still together, which is what makes ties.
    clockErrorsMs: fc.array(fc.constantFrom(0, 0, 0, -3 * DAY_MS, DAY_MS, 3 * DAY_MS), {
      minLength: OWNERS.length,
      maxLength: OWNERS.length,
    }),
    steps: fc.array(fc.oneof(action, event), { maxLength: 160, size: "max" }),
  },
  { noNullPrototype: true },
);

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never;

/** Something that a user does. */
export type Action = ValueOf<typeof action>;
export type Scenario = ValueOf<typeof scenarios>;
export type Step = Scenario["steps"][number];
export type NetworkFault = Extract<Step, { kind: "networkFault" }>["fault"];
export type StorageFault = Extract<Step, { kind: "storageFault" }>;

export function picked<T>(items: readonly T[], index: number): T | undefined {
  return items[index % items.length];
}
