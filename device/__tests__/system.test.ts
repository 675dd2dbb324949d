import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { notificationAsync } from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import * as SecureStore from "expo-secure-store";
import { Linking } from "react-native";

import { clipboard } from "../clipboard";
import { clock } from "../clock";
import { haptics } from "../haptics";
import { links } from "../links";
import { readLocale } from "../locale";
import { secrets } from "../secrets";
import { storage } from "../storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-haptics");
jest.mock("expo-localization");
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test("a secret stays on this phone, and a locked keychain is not taken for an empty one", async () => {
  await secrets.set("session", "abc");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "abc", {
    keychainAccessible: "after first unlock, this device only",
  });
  SecureStore.getItemAsync.mockRejectedValue(new Error("User interaction is not allowed."));
  await expect(secrets.get("session")).rejects.toThrow("not allowed");
});

test("small values are kept, listed and removed", async () => {
  await AsyncStorage.setItem("theme", "dark");
  await storage.set("scans", "[]");
  await storage.remove("theme");
  expect(await storage.keys()).toEqual(["scans"]);
  expect([await storage.get("scans"), await storage.get("theme")]).toEqual(["[]", null]);
});

test("a link is opened without asking first, and one that nothing opens rejects", async () => {
  await links.open("tel:+14155550132");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+14155550132");
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
  Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));
  await expect(links.open("mailto:ana@example.com")).rejects.toThrow("Unable to open");
});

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

test("a scan is felt as a success", () => {
  notificationAsync.mockResolvedValue(undefined);
  haptics.success();
  expect(notificationAsync).toHaveBeenCalledWith("success");
});

test("a timer runs once unless it is cancelled", () => {
  jest.useFakeTimers();
  const ran = [];
  clock.after(100, () => ran.push("kept"));
  clock.after(100, () => ran.push("cancelled"))();
  jest.advanceTimersByTime(1000);
  jest.useRealTimers();
  expect(ran).toEqual(["kept"]);
});
