import fc from "fast-check";

import { SHARE_FIELDS, type ShareField } from "@/protocol/card";
import type { Change } from "@/protocol/changes";

import { signUp } from "../caller";
import { cardValue, removal, share } from "../changes";
import { onBothStores } from "../servers";

/** A value for the field, and a mark that is found in its JSON and in no other value's. */
function markedValue(field: ShareField, serial: number, text: string) {
  if (field === "birthday") {
    return { value: { day: 9, month: 5, year: 1000 + serial }, mark: `"year":${1000 + serial}` };
  }
  const mark = `~${serial}~`;
  if (field === "email") return { value: `${mark}@example.com`, mark };
  if (field === "phone" || field === "city") return { value: mark + text, mark };
  return { value: { username: mark + text, url: `https://example.com/${mark}` }, mark };
}

const edits = fc.record({
  kind: fc.constantFrom("on", "on", "off", "value", "no value", "no switch"),
  field: fc.constantFrom(...SHARE_FIELDS),
  text: fc.string({ unit: "grapheme", maxLength: 5 }).filter((text) => !text.includes("~")),
  // Few stamps, so that changes often lose or tie.
  stamp: fc.integer({ min: 2, max: 9 }),
});
const rounds = fc.record({
  edits: fc.array(edits, { minLength: 4, maxLength: 20 }),
  sendsCard: fc.boolean(),
});

onBothStores((server) => {
  test("no switched-off value is in a reply to another user or in a stored snapshot", async () => {
    const property = fc.asyncProperty(
      fc.array(rounds, { minLength: 2, maxLength: 6 }),
      async (script) => {
        const [ana, ben] = await Promise.all([signUp(server, "Ana"), signUp(server, "Ben")]);
        const marks: string[] = [];
        const winners = new Map<string, { stamp: number; holds: string | boolean }>();
        const removals: { field: ShareField; stamp: number }[] = [];
        const marksIn = (text: string) => marks.filter((mark) => text.includes(mark)).sort();
        let snapshot = new Map<ShareField, unknown>();

        function play({
          kind,
          field,
          text,
          stamp,
        }: {
          kind: string;
          field: ShareField;
          text: string;
          stamp: number;
        }): Change {
          const { value, mark } = markedValue(field, marks.length, text);
          marks.push(mark);
          const made = kind.endsWith("value")
            ? cardValue(field, value)
            : share(field, kind === "on");
          const key = `${made.type} ${field}`;
          if (stamp > (winners.get(key)?.stamp ?? 0)) {
            winners.set(key, { stamp, holds: kind === "value" ? mark : kind === "on" });
            if (made.type === "share" && kind !== "on") snapshot.delete(field);
            if (kind === "no value") removals.push({ field, stamp });
          }
          const change = kind.startsWith("no ") ? removal(made) : made;
          return { ...change, updatedAt: new Date(stamp).toISOString() };
        }

        await ana.push(
          ...SHARE_FIELDS.map((field) => play({ kind: "value", field, text: "", stamp: 1 })),
        );
        for (const round of script) {
          expect(await ana.push(...round.edits.map(play))).not.toContain("rejected");
          const switched = round.edits.filter(({ kind }) => !kind.endsWith("value"));
          for (const { field, stamp } of removals.splice(0)) {
            if (switched.some((edit) => edit.field === field)) continue;
            const switchedAt = winners.get(`share ${field}`)?.stamp ?? 0;
            play({ kind: "off", field, text: "", stamp: Math.max(stamp, switchedAt + 1) });
          }
          const shown = new Map<ShareField, unknown>();
          for (const field of SHARE_FIELDS) {
            const mark =
              winners.get(`share ${field}`)?.holds && winners.get(`card ${field}`)?.holds;
            if (mark) shown.set(field, mark);
          }
          expect(marksIn((await ben.scan(ana)).text)).toEqual([...shown.values()].sort());

          if (round.sendsCard) {
            await ana.sendCardTo(ben);
            snapshot = shown;
          }
          const kept = [...snapshot.values()].sort();
          expect(marksIn((await ben.call("GET /swaps")).text)).toEqual(kept);
          expect(marksIn(JSON.stringify(await server.store.swaps.pendingFor(ben.user.id)))).toEqual(
            kept,
          );
        }
        expect(marksIn((await ben.call("GET /sync/pull")).text)).toEqual([]);
      },
    );
    await fc.assert(property, { seed: 20270107, numRuns: 50 });
  });
});
