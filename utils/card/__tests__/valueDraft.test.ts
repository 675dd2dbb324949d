import { readDraft } from "../valueDraft";

const read = (draft) => readDraft(draft, "US", new Date(2027, 0, 8).getTime());

test.each([
  [{ kind: "displayName", text: "  Maya   Okafor " }, { displayName: "Maya Okafor" }],
  [{ kind: "phone", text: "(415) 555-0132" }, { phone: "+14155550132" }],
  [{ kind: "phone", text: "415 555 017" }, { phone: "415 555 017" }],
  [{ kind: "handle", platform: "x", text: " @sam_k" }, { "handle:x": { username: "sam_k" } }],
])("%j is read as %j", (draft, values) => {
  expect(read(draft)).toEqual(values);
});

test.each([
  [{ kind: "displayName", text: "\u200b" }, "Enter your name."],
  [{ kind: "city", text: "\u3164" }, "Enter a city."],
  [{ kind: "birthday", date: { day: "9", month: "5", year: "2027" } }, "future"],
])("%j is refused", (draft, reason) => {
  expect(() => read(draft)).toThrow(reason);
});
