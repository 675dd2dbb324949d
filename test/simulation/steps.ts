import fc from "fast-check";

export const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const CLOCK_ERRORS_MS = [0, -10 * MINUTE_MS, 10 * MINUTE_MS, -3 * DAY_MS, 365 * DAY_MS];

/** Three phones of one user's, and one of another's. */
export const OWNERS = ["ana", "ana", "ana", "ben"] as const;
/** Few enough that phones often fight over one. */
export const FIELDS = ["phone", "email", "handle:x"] as const;

const EDITED_PARTS = [
  "city",
  "noCity",
  "name",
  "howMet",
  "addTag",
  "removeTag",
  "addPhone",
  "removePhone",
  "addLine",
  "addLongLine",
  "removeLine",
] as const;

export type Field = (typeof FIELDS)[number];
export type EditedPart = (typeof EDITED_PARTS)[number];

const phone = fc.nat(OWNERS.length - 1);
const field = fc.constantFrom(...FIELDS);
/** Chooses from whatever list the step finds, so that it still means something after shrinking. */
const pick = fc.constantFrom(0, 0, 0, 1, 1, 2, 5);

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

function onTopic<Topic extends string, Value>(
  weight: number,
  topic: Topic,
  steps: fc.Arbitrary<Value>,
) {
  return { weight, arbitrary: steps.map((value) => ({ topic, ...value })) };
}

const bookAction = fc.oneof(
  step(2, "add", {}),
  step(2, "openForm", { pick }),
  step(18, "edit", { pick, part: fc.constantFrom(...EDITED_PARTS) }),
  step(1, "delete", { pick }),
  step(1, "combine", { pick }),
  step(1, "import", { picks: fc.uniqueArray(fc.nat(3), { minLength: 1, maxLength: 3 }) }),
);

const cardAction = fc.oneof(
  step(3, "setValue", { field }),
  step(1, "removeValue", { field }),
  step(10, "switch", { pick, field, on: fc.boolean() }),
  step(2, "makeCode", { fields: fc.subarray([...FIELDS]) }),
  step(2, "endCode", { pick, inMs: fc.constantFrom(0, 90_000, 90_000, DAY_MS) }),
  step(2, "regenerate", { pick }),
  step(1, "removeCode", { pick }),
);

const exchangeAction = fc.oneof(
  step(5, "scan", {
    pick,
    sendBack: fc.boolean(),
    waitForCard: fc.constantFrom(true, true, false),
  }),
  step(1, "refresh", {}),
  step(3, "answerSwap", { accept: fc.boolean() }),
);

const event = fc.oneof(
  // A hop takes the phone's oldest request to the server, or its reply back.
  step(12, "traffic", { hops: fc.integer({ min: 1, max: 16 }) }),
  step(7, "networkFault", {
    afterHops: fc.nat(6),
    fault: fc.constantFrom("drop", "repeat", "delay", "timeOut", "loginPage", "busy"),
  }),
  step(2, "lateArrival", { pick }),
  step(2, "wait", {}),
  step(1, "kill", {}),
  step(3, "storageFault", {
    afterCalls: fc.nat(30),
    fault: fc.constantFrom("kill", "kill", "diskFull"),
  }),
  step(1, "setClock", { errorMs: fc.constantFrom(...CLOCK_ERRORS_MS) }),
  step(1, "signOut", { others: fc.boolean(), thenDiscard: fc.constantFrom(false, false, true) }),
);

export const scenarios = fc.record(
  {
    clockErrorsMs: fc.array(fc.constantFrom(0, ...CLOCK_ERRORS_MS), {
      minLength: OWNERS.length,
      maxLength: OWNERS.length,
    }),
    steps: fc.array(
      fc.oneof(
        onTopic(4, "book", bookAction),
        onTopic(3, "card", cardAction),
        onTopic(1, "exchange", exchangeAction),
        onTopic(8, "event", event),
      ),
      { maxLength: 200, size: "max" },
    ),
  },
  { noNullPrototype: true },
);

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never;

export type BookAction = ValueOf<typeof bookAction>;
export type CardAction = ValueOf<typeof cardAction>;
export type ExchangeAction = ValueOf<typeof exchangeAction>;
export type Event = ValueOf<typeof event>;
export type Scenario = ValueOf<typeof scenarios>;
export type Step = Scenario["steps"][number];
export type NetworkFault = Extract<Event, { kind: "networkFault" }>["fault"];
export type StorageFault = Extract<Event, { kind: "storageFault" }>;

export function picked<T>(items: readonly T[], index: number): T | undefined {
  return items[index % items.length];
}
