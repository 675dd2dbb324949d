import { mapPaced } from "../slices";

test("slow items are worked on in turns, with other tasks let through between them", async () => {
  let now = 0;
  const clock = jest.spyOn(performance, "now").mockImplementation(() => now);
  const events: unknown[] = [];
  setTimeout(() => events.push("tap"), 0);
  const results = await mapPaced(
    ["a", "b", "c", "d"],
    (item) => {
      now += 10;
      events.push(item);
      return item.toUpperCase();
    },
    (share) => events.push(share),
  );
  clock.mockRestore();
  expect(results).toEqual(["A", "B", "C", "D"]);
  expect(events).toEqual(["a", "b", "c", 0.75, "tap", "d", 1]);
});
