import { setStringAsync } from "expo-clipboard";
import { getCalendars, getLocales } from "expo-localization";

import { clipboard } from "../clipboard";
import { readLocale } from "../locale";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-localization");

test("the region and the clock are the phone's own, not its language's, and may be missing", () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  getLocales.mockReturnValue([{ languageTag: "en-GB", regionCode: "PT" }, { languageTag: "pt" }]);
  expect(readLocale()).toEqual({ languageTag: "en-GB", region: "PT", uses24Hours: false });
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);
  getLocales.mockReturnValue([{ languageTag: "en", regionCode: null }]);
  expect(readLocale()).toEqual({ languageTag: "en" });
});

test("a copy that the clipboard refused is not passed off as done", async () => {
  setStringAsync.mockResolvedValue(false);
  await expect(clipboard.copy("text")).rejects.toThrow("refused");
});
