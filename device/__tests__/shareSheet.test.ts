import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { shareSheet } from "../shareSheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const csv = (text) => ({ name: "book.csv", mimeType: "text/csv", text });
const lastShared = () => new File(shareAsync.mock.lastCall[0]);

test("a file goes out with its extension for iOS and its type for Android", async () => {
  await shareSheet.shareFile(csv("an earlier and longer export"));
  await shareSheet.shareFile(csv("李娜"));
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/book\.csv$/), {
    mimeType: "text/csv",
  });
  expect(await lastShared().text()).toBe("李娜");
});

test("a picture is written as its bytes", async () => {
  await shareSheet.sharePicture("card.png", "iVBORw==");
  expect([...(await lastShared().bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

test("clearing removes what was shared, and nothing else in the cache", async () => {
  const other = new File(Paths.cache, "font.ttf");
  other.create();
  await shareSheet.shareFile(csv("Ana"));
  await shareSheet.clearFiles();
  await shareSheet.clearFiles();
  expect([lastShared().exists, other.exists]).toEqual([false, true]);
});
