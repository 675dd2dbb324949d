import fs from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";

import { filePicker } from "../filePicker";

const mockHome = fs.mkdtempSync(join(tmpdir(), "evermet-picker-"));
beforeEach(() => void jest.replaceProperty(Platform, "OS", "ios"));
afterAll(() => fs.rmSync(mockHome, { recursive: true }));

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
// Over a real folder, so that reading a file after its deletion is really tried.
jest.mock("expo-file-system", () => {
  const disk = jest.requireActual("node:fs");
  const path = jest.requireActual("node:path");
  class Entry {
    constructor(...parts) {
      this.uri = path.join(...parts.map((part) => part.uri ?? part));
      this.name = path.basename(this.uri);
      this.parentDirectory = path.dirname(this.uri);
      this.exists = disk.existsSync(this.uri);
    }
    list = () => disk.readdirSync(this.uri).map((name) => new Entry(this, name));
    delete = () => disk.rmSync(this.uri, { recursive: true });
    open() {
      const descriptor = disk.openSync(this.uri);
      return {
        size: disk.fstatSync(descriptor).size,
        readBytes(length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, disk.readSync(descriptor, bytes, 0, length, this.offset));
        },
        close: () => disk.closeSync(descriptor),
      };
    }
  }
  const Paths = {
    get cache() {
      return new Entry(mockHome, "Library/Caches");
    },
    get document() {
      return new Entry(mockHome, "Documents");
    },
  };
  return { Directory: Entry, File: Entry, FileMode: {}, Paths };
});

/** As on iOS, where the system makes one copy and the library another. */
function copyIn(text: string) {
  const copies = ["tmp/app.evermet-Inbox/people.csv", "Library/Caches/DocumentPicker/1.csv"];
  for (const copy of copies) {
    fs.mkdirSync(dirname(join(mockHome, copy)), { recursive: true });
    fs.writeFileSync(join(mockHome, copy), text);
  }
  return { assets: [{ name: "people.csv", uri: join(mockHome, copies[1]) }] };
}

const copiesLeft = () =>
  fs.readdirSync(mockHome, { recursive: true }).filter((name) => name.endsWith(".csv"));

test("a picked file can be read, though no copy of it is left on the disk", async () => {
  jest.mocked(getDocumentAsync).mockImplementation(async () => copyIn("Name\nAna Ruiz"));
  const file = await filePicker.pick();
  expect(copiesLeft()).toEqual([]);
  expect([file.size, String.fromCharCode(...(await file.read(5, 64)))]).toEqual([13, "Ana Ruiz"]);
  file.close();
});

test("the copies of a pick that the app didn't live to see are cleared", async () => {
  copyIn("Name\nAna Ruiz");
  await filePicker.clearCopies();
  expect(copiesLeft()).toEqual([]);
});
