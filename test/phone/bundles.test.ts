import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { runExpo } from "@/dev/launcher/expo";

import { settingsOf } from "./profiles";

const HERMES_MAGIC = "c61fbc03c103191f";

const folder = mkdtempSync(path.join(tmpdir(), "evermet-phone-"));
const read = (file) => readFileSync(path.join(folder, file));
const readJson = (file) => JSON.parse(read(file).toString());

beforeAll(() =>
  runExpo(
    [
      "export",
      "--platform",
      "ios",
      "--platform",
      "android",
      "--source-maps",
      "--output-dir",
      folder,
    ],
    settingsOf("production"),
  ),
);

afterAll(() => rmSync(folder, { recursive: true, force: true }));

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  const bundle = () => readJson("metadata.json").fileMetadata[platform].bundle;
  const sources = () => readJson(`${bundle()}.map`).sources;

  test("is Hermes bytecode", () => {
    expect(read(bundle()).toString("hex", 0, 8)).toBe(HERMES_MAGIC);
  });

  test("holds the app and its real adapters, and nothing from dev/, test/ or server/", () => {
    const ours = sources().filter((file) => !file.includes("node_modules/"));
    expect(ours).toEqual(
      expect.arrayContaining(["/index.ts", "/app/App.tsx", "/device/secrets.ts"]),
    );
    expect(ours.filter((file) => /^\/(dev|test|server)\/|__tests__/.test(file))).toEqual([]);
  });

  test("holds no library of the server or the browser, and app/ is not taken for Expo Router's", () => {
    const libraries = new Set(sources().map((file) => /.*node_modules\/([^/]+)/.exec(file)?.[1]));
    const unwanted = ["expo-router", "fastify", "pg", "react-native-web", "zxing-wasm"];
    expect(libraries).toContain("react-native");
    expect(unwanted.filter((name) => libraries.has(name))).toEqual([]);
  });
});
