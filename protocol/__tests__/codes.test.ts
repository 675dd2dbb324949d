import { SHARE_FIELDS, sharedCardSchema } from "../card";
import { MAIN_CODE_ID, parseSwitchId, switchId } from "../codes";

const WORK = "0b8f6c1e-5d3a-4c2b-9e7f-1a2b3c4d5e6f";

test("a switch's id names its code and field, and Main's is the bare field", () => {
  for (const field of SHARE_FIELDS) {
    expect(switchId(MAIN_CODE_ID, field)).toBe(field);
    for (const codeId of [MAIN_CODE_ID, WORK]) {
      expect(parseSwitchId(switchId(codeId, field))).toEqual({ codeId, field });
    }
  }
});

test.each(["", "displayName", "main/phone", "/phone", `${WORK}/`, `${WORK.toUpperCase()}/phone`])(
  "%j is no switch",
  (id) => expect(parseSwitchId(id)).toBeUndefined(),
);

test("a card from a later version is read without what this one doesn't know", () => {
  const instagram = { platform: "instagram", username: "ana" };
  const card = { ownerId: "1", displayName: "Ana", handles: [instagram] };
  const unknown = Array(20).fill({ platform: "threads", account: 7 });
  const later = { ...card, pronouns: "she", handles: [...unknown, { ...instagram, since: 2020 }] };
  expect(sharedCardSchema.parse(later)).toEqual(card);
  expect(sharedCardSchema.safeParse({ ...card, handles: [null] }).success).toBe(false);
});
