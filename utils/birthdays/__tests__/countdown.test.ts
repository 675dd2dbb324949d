import { birthdayCountdown } from "../countdown";

test.each([
  [27, 12, undefined],
  [28, 12, "Today"],
  [29, 12, "Tomorrow"],
  [4, 1, "In 7 days"],
  [5, 1, undefined],
])("late on 28 December, day %i of month %i is %s", (day, month, countdown) => {
  const now = new Date(2026, 11, 28, 23, 59).getTime();
  expect(birthdayCountdown({ day, month }, now)).toBe(countdown);
});
