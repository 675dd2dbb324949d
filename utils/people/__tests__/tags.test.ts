import { withTypedTags } from "../tags";

test.each([
  ["chú", "chủ"],
  ["año", "ano"],
  ["Maße", "Masse"],
])("%s and %s are different tags", (held, typed) => {
  expect(withTypedTags([held], typed)).toEqual([held, typed]);
});

test.each([
  ["Gym", "gYM"],
  ["año", "AÑO"],
  ["chủ", "Chủ".normalize("NFD")],
  ["İzmir", "izmir"],
])("%s and %s are one tag", (held, typed) => {
  expect(withTypedTags([held], typed)).toEqual([held]);
});
