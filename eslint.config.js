const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const { readdirSync } = require("node:fs");
const path = require("node:path");

/** The app's folders. Each imports only from those after it. */
const LAYERS = [
  "app",
  "components",
  "hooks",
  "context",
  "services",
  "device",
  "utils",
  "types",
  "constants",
  "protocol",
];
/** The same rule one level down. */
const TOPICS = {
  services: [
    "import",
    "session",
    "export",
    "sync",
    "exchange",
    "reminders",
    "card",
    "book",
    "api",
    "storage",
  ],
  utils: [
    "scannedCodes",
    "contactFiles",
    "combine",
    "export",
    "vcard",
    "contacts",
    "card",
    "identity",
    "forms",
    "reminders",
    "people",
    "search",
    "birthdays",
    "handles",
    "phones",
    "dates",
    "text",
  ],
};
const PLAIN_TYPESCRIPT = ["services", "utils", "protocol", "server"];
const TESTS = ["test/**", "**/__tests__/**", "playwright.config.ts"];

const filesIn = (folders) => folders.map((folder) => `${folder}/**`);
const layersBut = (name) => LAYERS.filter((layer) => layer !== name);

const oneWayZones = (folders) =>
  folders.slice(1).map((folder, index) => ({
    target: folder,
    from: folders.slice(0, index + 1),
    message: `Imports point one way: ${folders.join(" > ")}.`,
  }));

function topicFolders([layer, topics]) {
  for (const entry of readdirSync(path.join(__dirname, layer), { withFileTypes: true })) {
    if (entry.isDirectory() && entry.name !== "__tests__" && !topics.includes(entry.name)) {
      throw new Error(`Give ${layer}/${entry.name} its place among TOPICS.`);
    }
  }
  return topics.map((topic) => `${layer}/${topic}`);
}

const IMPORT_ZONES = [
  ...[LAYERS, ...Object.entries(TOPICS).map(topicFolders)].flatMap(oneWayZones),
  { target: layersBut("device"), from: "device", message: "Only entry points import adapters." },
  { target: "server", from: layersBut("protocol"), message: "The server shares only protocol/." },
  { target: [...LAYERS, "index.ts"], from: "server", message: "The app shares only protocol/." },
  {
    target: [...LAYERS, "index.ts", "app.config.ts", "plugins", "server"],
    from: ["dev", "test"],
    message: "A release works with dev/ and test/ deleted.",
  },
];

// Node and Chromium have all of these, so no test would notice them.
const NOT_IN_HERMES = [
  { property: "toSorted" },
  { object: "Array", property: "fromAsync" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "globalThis", property: "crypto" },
  ...["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
];
const GLOBALS_NOT_ON_PHONES = [
  "Buffer",
  "crypto",
  "document",
  "localStorage",
  "location",
  "navigator",
  "window",
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "ios/", "android/", "test-results/"]),
  expo,
  {
    // TypeScript checks these, and they parse every imported library to do it again.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
  {
    // Playwright reads a fixture's needs from its first parameter, even when there are none.
    files: ["test/browser/**"],
    rules: { "no-empty-pattern": ["warn", { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: filesIn(PLAIN_TYPESCRIPT),
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [{ name: "zustand", message: "Use zustand/vanilla, which needs no React." }],
          patterns: [
            {
              regex: "^@?(react|expo)($|[-/])",
              message: "This folder is plain TypeScript. Take what it needs as an argument.",
            },
          ],
        },
      ],
    },
  },
  {
    files: [...filesIn(LAYERS), "index.ts"],
    ignores: TESTS,
    rules: {
      "import/no-nodejs-modules": "error",
      "no-restricted-properties": [
        "error",
        ...NOT_IN_HERMES.map((member) => ({ ...member, message: "Hermes lacks it." })),
      ],
      "no-restricted-globals": [
        "error",
        ...GLOBALS_NOT_ON_PHONES.map((name) => ({ name, message: "Phones lack it." })),
      ],
    },
  },
]);
