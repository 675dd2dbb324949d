import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { ROOT, runExpo } from "@/dev/launcher/expo";
import { packages } from "@/package-lock.json";
import { shareLink } from "@/utils/card/link";

import { settingsOf } from "./profiles";

/** The config, with the native files that a build would generate from it. */
async function introspect(settings) {
  const config = JSON.parse(await runExpo(["config", "--type", "introspect", "--json"], settings));
  const { ios, android } = config._internal.modResults;
  return { config, ios, manifest: android.manifest.manifest };
}

/** Gradle adds these to the app's own. */
function permissionsOfLibraries() {
  return Object.keys(packages)
    .map((folder) => path.join(ROOT, folder, "android/src/main/AndroidManifest.xml"))
    .filter((file) => existsSync(file))
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*:name="(.+?)"/g),
    ])
    .map(([, name]) => name);
}

/** The links that a browser or a message may hand to the app. */
function androidLinksIn(manifest) {
  return manifest.application[0].activity[0]["intent-filter"]
    .filter(({ category }) => JSON.stringify(category).includes("BROWSABLE"))
    .flatMap(({ $: filter, data }) =>
      data.map(({ $ }) => ({ ...$, "android:autoVerify": filter?.["android:autoVerify"] })),
    );
}

describe("a production build", () => {
  let config, ios, manifest;
  beforeAll(async () => {
    ({ config, ios, manifest } = await introspect(
      settingsOf("production", "https://evermet.example.com/"),
    ));
  });

  test("asks Android for exactly what the app uses", () => {
    const listed = manifest["uses-permission"].map(({ $ }) => $);
    const asked = new Set([
      ...listed.map((entry) => entry["android:name"]),
      ...permissionsOfLibraries(),
    ]);
    for (const entry of listed)
      if (entry["tools:node"] === "remove") asked.delete(entry["android:name"]);
    expect([...asked].sort()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.READ_CONTACTS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
    ]);
  });

  test("is never mirrored, which would show a sharing switch as on when it is off", () => {
    expect(manifest.application[0].$["android:supportsRtl"]).toBe("false");
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test("starts on iOS in one scene", () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
        ],
      },
    });
  });

  test("is left out of Android's backup", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("is entitled on iOS to its server's domain alone, and does not run in the background", () => {
    expect(ios.entitlements).toEqual({
      "com.apple.developer.associated-domains": [
        "applinks:evermet.example.com",
        "webcredentials:evermet.example.com",
      ],
    });
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test("explains each iOS permission in our own words", () => {
    const ours = expect.stringMatching(/^Evermet .+\.$/);
    const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
    expect(Object.fromEntries(texts)).toEqual({
      NSCameraUsageDescription: ours,
      NSContactsUsageDescription: ours,
      NSFaceIDUsageDescription: ours,
      NSMicrophoneUsageDescription: ours,
      NSPhotoLibraryAddUsageDescription: ours,
      NSPhotoLibraryUsageDescription: ours,
      // expo-dev-client takes this one out while Xcode builds a release, if its words are unchanged.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  test("opens card links, and talks to its server over https only", () => {
    expect(androidLinksIn(manifest)).toEqual([
      { "android:scheme": "evermet" },
      {
        "android:autoVerify": "true",
        "android:scheme": "https",
        "android:host": "evermet.example.com",
        "android:path": "/c",
      },
    ]);
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("evermet");
    expect(config.extra.serverUrl).toBe("https://evermet.example.com");
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: false });
  });

  test("has each picture that it names", () => {
    const pictures = new Set(JSON.stringify(config).match(/assets\/images\/[\w-]+\.png/g));
    expect(pictures.size).toBe(4);
    expect([...pictures].filter((file) => !existsSync(path.join(ROOT, file)))).toEqual([]);
  });
});

test.each([
  ["production", ""],
  ["production", "evermet.example.com"],
  ["preview", "http://evermet.example.com"],
])("a %s build refuses the server address '%s'", async (profile, serverUrl) => {
  await expect(introspect(settingsOf(profile, serverUrl))).rejects.toThrow(
    "Set EVERMET_SERVER_URL",
  );
});

test("a server under a path has the links that it shares claimed there", async () => {
  const { config, manifest } = await introspect(
    settingsOf("preview", "https://example.com/evermet/"),
  );
  const shared = new URL(shareLink("token", config.extra.serverUrl));
  expect(shared.pathname).toBe("/evermet/c");
  expect(androidLinksIn(manifest)[1]["android:path"]).toBe(shared.pathname);
});

test("a development build may use a server on the local network", async () => {
  const { config, ios, manifest } = await introspect(
    settingsOf("development", "http://192.168.1.20:3000"),
  );
  expect(config.extra.serverUrl).toBe("http://192.168.1.20:3000");
  expect(ios.entitlements).toEqual({});
  expect(JSON.stringify(androidLinksIn(manifest))).not.toContain("android:host");
});
