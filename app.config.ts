import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APP_ID = "app.evermet.mobile";
// The theme's light primary and dark band.
const BLUE = "#0B5FC7";
const NAVY = "#0B2542";

const cameraPermission = "Evermet uses the camera to scan someone's card. Nothing is recorded.";
const contactsPermission =
  "Evermet lists your contacts so that you can choose who joins your book. Only the ones you choose are copied and synced to your account.";
const faceIDPermission = "Evermet uses Face ID to sign you in with your passkey.";
// Without a text, iOS ends the app when Save Image is chosen in the share sheet.
const savePicturePermission = "Evermet saves the picture of your card when you choose Save Image.";
// Never shown. The App Store wants a text for all that a linked library could ask for.
const photosPermission = "Evermet looks for a card's code in the one photo that you choose.";
const microphonePermission = "Evermet scans cards without sound, and never uses the microphone.";

/** Libraries ask for these on behalf of features that Evermet doesn't use. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_CONTACTS",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.WRITE_SETTINGS",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

// eas.json sets the variant of each build.
const isDevelopment = (process.env.APP_VARIANT ?? "development") === "development";

function readServerUrl(): URL {
  const address = process.env.EVERMET_SERVER_URL || (isDevelopment ? "http://localhost:3000" : "");
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (url?.protocol === "https:" || (isDevelopment && url?.protocol === "http:")) return url;
  throw new Error(
    "Set EVERMET_SERVER_URL to the server's address, such as https://evermet.example.com. Only a development build may use http.",
  );
}

const server = readServerUrl();
const serverPath = server.pathname.replace(/\/+$/, "");
// Both systems check the app's claim to a host with that host, and only over https.
const canClaimHost = server.protocol === "https:";
const sharedLinks = { scheme: "https", host: server.hostname, path: `${serverPath}/c` };

const config: ExpoConfig = {
  name: "Evermet",
  slug: "evermet",
  scheme: "evermet",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BLUE,
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: canClaimHost
      ? [`applinks:${server.hostname}`, `webcredentials:${server.hostname}`]
      : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: isDevelopment },
      NSPhotoLibraryAddUsageDescription: savePicturePermission,
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: BLUE,
    },
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: canClaimHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: sharedLinks,
          },
        ]
      : undefined,
  },
  plugins: [
    "./plugins/withoutPush.ts",
    "./plugins/withoutMirroring.ts",
    // An app built with the iOS 27 SDK crashes at launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-camera", { cameraPermission, microphonePermission, recordAudioAndroid: false }],
    ["expo-contacts", { contactsPermission }],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    ["expo-image-picker", { cameraPermission, microphonePermission, photosPermission }],
    ["expo-localization", { supportsRTL: false }],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: BLUE }],
    ["expo-secure-store", { faceIDPermission }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon.png",
        imageWidth: 160,
        backgroundColor: BLUE,
        dark: { image: "./assets/images/splash-icon.png", backgroundColor: NAVY },
      },
    ],
  ],
  extra: { serverUrl: server.origin + serverPath },
};

export default config;
