import { checkChange } from "../changes";
import { bytesOf, LIMITS, TEXT_LIMITS } from "../limits";
import { ITEMS_THAT_ALWAYS_FIT, personFieldSchemas } from "../person";

const NOW = new Date("2027-01-07T12:00:00.000Z");
const ANA = {
  firstName: "Ana",
  lastName: "",
  howMet: "",
  notes: "",
  tags: [],
  phones: [],
  emails: [],
  handles: [],
  remindersOn: true,
  source: "manual",
};

function check(fields) {
  const id = "0b8f6c1e-5d3a-4c2b-9e7f-1a2b3c4d5e6f";
  const payload = { ...ANA, ...fields };
  return checkChange(
    { type: "person", id, updatedAt: NOW.toISOString(), deleted: false, payload },
    NOW,
  );
}

test.each([
  [{ firstName: " " }, "first or last name"],
  [{ howMet: "x".repeat(141) }, "140 characters"],
  [{ notes: "a\0b" }, "can't be saved"],
  [{ notes: "\ud83d" }, "can't be saved"],
  [{ metDate: "2027-02-30" }, "real date"],
  [{ birthdayDay: 29, birthdayMonth: 2, birthdayYear: 1900 }, "this day"],
  [{ birthdayYear: 1990 }, "a day and a month"],
  [{ birthdayDay: 1, birthdayMonth: 1, birthdayYear: 2031 }, "future"],
  [{ emails: [{ label: "", address: "a@b.c,d@e.f" }] }, "name@example.com"],
  [{ handles: [{ platform: "other", username: "a", url: "javascript:alert(1)" }] }, "https://"],
  [{ tags: Array(201).fill("a") }, "200 tags"],
  [{ tags: Array(200).fill("🎉".repeat(100)) }, "64 kB"],
])("refuses a person (%#) and says why", (fields, reason) => {
  expect(check(fields)).toEqual({ ok: false, message: expect.stringContaining(reason) });
});

test("counts an emoji as one character, and drops nulls and unknown keys", () => {
  const fields = { howMet: "🎉".repeat(140), birthdayDay: 29, birthdayMonth: 2 };
  expect(check({ ...fields, city: null, ownerId: "someone" }).change.payload).toEqual({
    ...ANA,
    ...fields,
  });
});

test("the largest person who is not measured is within the limit", () => {
  // In JSON, no character takes more bytes than a control character.
  const longest = (limit: number) => "\u0001".repeat(limit);
  const texts = Object.values(TEXT_LIMITS)
    .sort((left, right) => right - left)
    .map(longest);
  const fields = Object.entries(personFieldSchemas).map(([name, schema]) => [
    name,
    texts.find((text) => schema.safeParse(text).success) ?? "x".repeat(40),
  ]);
  const email = { label: longest(TEXT_LIMITS.label), address: longest(TEXT_LIMITS.email) };
  const emails = Array(ITEMS_THAT_ALWAYS_FIT).fill(email);
  const bytes = bytesOf({ ...Object.fromEntries(fields), emails });
  expect(bytes).toBeGreaterThan(50_000);
  expect(bytes).toBeLessThanOrEqual(LIMITS.personBytes);
});
