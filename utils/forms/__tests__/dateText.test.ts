import { birthdayText, dateText, readBirthday, readPastDate } from "../dateText";

const NOW = new Date(2027, 2, 10, 12).getTime();
const boxes = (day, month, year = "") => ({ day, month, year });

test.each([
  [boxes("", ""), undefined],
  [boxes(" ", "", " "), undefined],
  [boxes("10", "3", "2027"), { day: 10, month: 3, year: 2027 }],
  [boxes("29", "2"), { day: 29, month: 2 }],
  [boxes(" 09", "5", "1990 "), { day: 9, month: 5, year: 1990 }],
  [boxes("٢٩", "2", "１９９６"), { day: 29, month: 2, year: 1996 }],
  [boxes("৯", "5", "१९९०"), { day: 9, month: 5, year: 1990 }],
])("the birthday %j is read", (text, birthday) => {
  expect(readBirthday(text, NOW)).toStrictEqual(birthday);
  expect(readBirthday(birthdayText(birthday), NOW)).toStrictEqual(birthday);
});

test.each([
  [boxes("9", ""), "A birthday needs a day and a month."],
  [boxes("", "", "1990"), "A birthday needs a day and a month."],
  [boxes("0", "5"), "Enter a day from 1 to 31."],
  [boxes("1.5", "5"), "Enter a day from 1 to 31."],
  [boxes("31", "4"), "That month doesn't have this day."],
  [boxes("29", "2", "1995"), "That month doesn't have this day."],
  [boxes("9", "5", "95"), "Enter all four digits of the year."],
  [boxes("9", "5", "199O"), "Enter a year like 1990."],
  [boxes("9", "5", "2028"), "The year can't be in the future."],
  [boxes("11", "3", "2027"), "The date can't be in the future."],
])("the birthday %j is refused", (text, message) => {
  expect(() => readBirthday(text, NOW)).toThrow(message);
});

test("a met date is whole, and today at the latest", () => {
  expect(dateText("2025-05-02")).toEqual(boxes("2", "5", "2025"));
  expect(readPastDate(dateText(undefined), NOW)).toBeUndefined();
  expect(readPastDate(boxes("10", "3", "2027"), NOW)).toBe("2027-03-10");
  expect(() => readPastDate(boxes("11", "3", "2027"), NOW)).toThrow("can't be in the future");
  expect(() => readPastDate(boxes("10", "3"), NOW)).toThrow("a day, a month and a year");
});
