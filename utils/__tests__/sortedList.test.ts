import fc from "fast-check";

import { changeSorted } from "../sortedList";

const ascending = (left: number, right: number) => left - right;

test("few changes or many give what sorting afresh would, and leave the old list alone", () => {
  const fate = fc.constantFrom("stays", "goes", "comes");
  const property = fc.property(fc.array(fate, { maxLength: 40, size: "max" }), (fates) => {
    const those = (...kinds: string[]) =>
      [...fates.keys()].filter((at) => kinds.includes(fates[at]));
    const changes = { removed: new Set(those("goes")), added: new Set(those("comes").reverse()) };
    const before = Object.freeze(those("stays", "goes"));
    expect(changeSorted(before, changes, ascending)).toEqual(those("stays", "comes"));
  });
  fc.assert(property, { seed: 8, numRuns: 300 });
});
