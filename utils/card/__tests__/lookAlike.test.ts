import { blankPerson } from "../../people/fields";
import { describeLookAlike } from "../lookAlike";

test("each look-alike shows something that the others lack, and what it shares with the card", () => {
  const card = { phone: "+14155550132", email: "sam@example.com" };
  const sam = { ...blankPerson("import"), howMet: "Work", phones: [{ number: card.phone }] };
  const all = [
    sam,
    { ...sam, howMet: "Gym", linkedCardOwnerId: "sam" },
    { ...sam, phones: [...sam.phones, { number: "+12125550199" }] },
    { ...sam, phones: [], emails: [{ address: card.email }], city: "Leeds" },
  ];
  expect(all.map((person) => describeLookAlike(person, all, card))).toEqual([
    ["Same phone"],
    ["Gym", "Same phone, but from another card"],
    ["+1 212 555 0199", "Same phone"],
    ["Leeds", "Same email"],
  ]);
});
