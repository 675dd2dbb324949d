import fc from "fast-check";

import { includesVersion, joinVersions, nextVersion, NO_VERSION, versionSchema } from "../versions";

const versionAfter = (writers: string[]) => writers.reduce(nextVersion, NO_VERSION);
const versions = fc.array(fc.constantFrom("a", "b", "c", "0")).map(versionAfter);

test("two edits of one version include it but not each other, and their join includes both", () => {
  fc.assert(
    fc.property(versions, (base) => {
      const [left, right] = [nextVersion(base, "a"), nextVersion(base, "b")];
      const joined = joinVersions(left, right);
      expect(
        [left, right]
          .map((edit) => [includesVersion(edit, base), includesVersion(joined, edit)])
          .flat(),
      ).not.toContain(false);
      expect([
        includesVersion(left, right),
        includesVersion(right, left),
        includesVersion(base, left),
      ]).not.toContain(true);
    }),
    { seed: 1 },
  );
});

test("a record that a thousand sign-ins have edited still has a version that the server takes", () => {
  const version = versionAfter(
    Array.from({ length: 1000 }, (_, index) => `${index}`.padStart(8, "f")),
  );
  expect(versionSchema.safeParse(version).success).toBe(true);
  expect(includesVersion(version, "fffff999:1")).toBe(true);
});
