import { deleteDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import { databases } from "../databases";

jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: "/app/SQLite",
  deleteDatabaseAsync: jest.fn(),
}));

const mockFolders = new Map();
jest.mock("expo-file-system", () => ({
  Directory: function (uri) {
    this.exists = mockFolders.has(uri);
    this.list = () => [...mockFolders.get(uri)].map((name) => ({ name }));
  },
}));

beforeEach(() => mockFolders.clear());

const quoted = (name) => Platform.select({ ios: name, android: `'${name}'` });

function onDisk(names, open?) {
  const files = new Set(names);
  mockFolders.set("file:///app/SQLite", files);
  deleteDatabaseAsync.mockImplementation(async (name) => {
    if (name === open)
      throw new Error(`Unable to delete database ${quoted(name)} that is currently open.`);
    if (!files.delete(name)) throw new Error(`Database ${quoted(name)} not found`);
  });
  return files;
}

test("the files are listed, and there are none before SQLite has made its folder", async () => {
  expect(await databases.list()).toEqual([]);
  onDisk(["a.db", "b.db"]);
  await databases.remove("a.db");
  expect(await databases.list()).toEqual(["b.db"]);
});

test("removing a database takes its journals, and can be done twice", async () => {
  const files = onDisk(["a.db", "a.db-wal", "a.db-shm", "b.db"]);
  await databases.remove("a.db");
  await databases.remove("a.db");
  expect([...files]).toEqual(["b.db"]);
});

test("a journal left by a removal that was cut short is removed too", async () => {
  const files = onDisk(["a.db-wal"]);
  await databases.remove("a.db");
  expect(files.size).toBe(0);
});

test("an open database is refused, and keeps its journal", async () => {
  const files = onDisk(["a.db", "a.db-wal"], "a.db");
  await expect(databases.remove("a.db")).rejects.toThrow("currently open");
  expect(files.size).toBe(2);
});
