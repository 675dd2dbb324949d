import { blankPerson } from "../fields";
import { withMeeting } from "../meeting";

const MEETUP = { howMet: "Lisbon meetup", metDate: "2027-01-08", metPlace: "LX Factory" };
const suggestion = (metDate) => ({ howMet: "Met on that day", isSuggestion: true, metDate });
const after = (...meetings) => meetings.reduce(withMeeting, blankPerson("scan"));

test("a second line goes to notes with its date and place, once", () => {
  expect(after({ howMet: "Climbing wall" }, MEETUP, MEETUP)).toMatchObject({
    howMet: "Climbing wall",
    metDate: undefined,
    notes: "Also met: Lisbon meetup (8 January 2027, LX Factory)",
  });
});

test("a suggested line gives way only to one that is typed on the same day", () => {
  expect(after(suggestion(MEETUP.metDate), MEETUP)).toEqual({ ...blankPerson("scan"), ...MEETUP });
  expect(after(suggestion("2026-05-01"), MEETUP)).toMatchObject({
    howMet: "Met on that day",
    howMetSuggested: true,
    notes: expect.stringContaining("Lisbon meetup"),
  });
});

test("a suggestion adds nothing to an entry that has a line", () => {
  expect(after(MEETUP, suggestion("2027-02-01"))).toEqual(after(MEETUP));
});
