import { LIMITS } from "@/protocol/limits";
import { MAX_JSON_DEPTH } from "@/server/http/jsonBodies";

import { BAD_CHANGES, BAD_REQUESTS, nested } from "../badInput";
import { signIn, type Member } from "../caller";
import { people, person, times } from "../changes";
import { onBothStores } from "../servers";

onBothStores((server) => {
  let ana: Member;
  beforeAll(async () => {
    ana = await signIn(server);
  });

  test.each(BAD_REQUESTS)("refuses %s at %s", async (_name, route, body, code) => {
    const before = await ana.pull();
    expect(await ana.outcome(route, body)).toBe(code);
    expect(await ana.pull()).toEqual(before);
  });

  test.each(BAD_CHANGES)("rejects %s alone", async (_name, change) => {
    const { cursor } = await ana.pull();
    const good = person();
    expect(await ana.push(change, good)).toEqual(["rejected", "applied"]);
    expect((await ana.pull(cursor)).changes).toEqual([good]);
  });

  test("refuses a body that is not JSON, and takes an empty one as none", async () => {
    const plain = { "content-type": "text/plain" };
    expect(await ana.outcome("POST /auth/sign-out", "others", plain)).toBe("bad_request");
    expect(await ana.outcome("POST /cards/regenerate", "")).toBe(200);
    const form = { "content-type": "application/x-www-form-urlencoded" };
    expect(await ana.outcome("POST /cards/regenerate", "", form)).toBe(200);
  });

  test("stores none of the keys that it doesn't know", async () => {
    const ben = await signIn(server);
    const change = person();
    const extras = `"extra":${nested(10)},"__proto__":{"city":"Oslo"},"notes"`;
    await ben.call(
      "POST /sync/push",
      JSON.stringify({ changes: [change] }).replace('"notes"', extras),
    );
    expect(await ben.records("person")).toEqual([change]);
  });

  test("takes nesting up to its limit, and counts no bracket that is in text", async () => {
    const push = (depth: number) =>
      ana.outcome("POST /sync/push", `{"changes":[],"text":"\\\\","extra":${nested(depth - 1)}}`);
    expect(await push(MAX_JSON_DEPTH)).toBe(200);
    expect(await push(MAX_JSON_DEPTH + 1)).toBe("bad_request");
    expect(await ana.push(person({ notes: `\\"${"[{".repeat(900)}\\` }))).toEqual(["applied"]);
  });

  test("accepts a full push of the smallest values that a person can hold", async () => {
    const phones = times(140, () => ({ label: "", number: "1" }));
    const dense = { tags: times(200, () => "a"), phones };
    const count = Math.floor(LIMITS.pushBytes / (JSON.stringify(person(dense)).length + 2));
    expect(await ana.push(...people(count, dense))).toEqual(times(count, () => "applied"));
  });

  test("accepts what is exactly at the limits", async () => {
    const fullest = person({
      howMet: "🧗".repeat(140),
      notes: "🧗".repeat(2000),
      tags: times(200, String),
      phones: times(200, (index) => ({ label: "", number: `${index}` })),
      emails: times(200, (index) => ({ label: "", address: `${index}@example.com` })),
      handles: times(200, (index) => ({ platform: "x", username: `${index}` })),
    });
    expect(await ana.push(fullest, ...people(499))).toEqual(times(500, () => "applied"));
  });
});
