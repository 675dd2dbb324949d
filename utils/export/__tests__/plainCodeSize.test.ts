import { plainCodeProblem } from "../plainCodeSize";

const ANA = { ownerId: "1", displayName: "Ana Ruiz", phone: "+14155550132", handles: [] };
const LONG_LINK = {
  platform: "other",
  username: "ana",
  url: `https://a.example/${"x".repeat(900)}`,
};

test.each([
  [{}, undefined],
  [{ handles: [LONG_LINK] }, "Switch off your link to make it fit."],
  [
    { handles: [LONG_LINK], city: "東".repeat(200) },
    "Switch off your link and city to make it fit.",
  ],
  [{ displayName: "李".repeat(200) }, "Shorten your name to make it fit."],
])("names the fewest things to change (%#)", (fields, problem) => {
  expect(plainCodeProblem({ ...ANA, ...fields })).toBe(problem);
});
