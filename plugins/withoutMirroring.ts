import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * Android mirrors the layout for right-to-left languages, so a switch that is off looks on.
 * expo-localization's `supportsRTL` comes too late for the first launch: React Native reads the
 * direction before any module is created.
 */
const withoutMirroring: ConfigPlugin = (config) =>
  withAndroidManifest(config, (generated) => {
    const { $: application } = getMainApplicationOrThrow(
      ensureToolsAvailable(generated.modResults),
    );
    application["android:supportsRtl"] = "false";
    // Gradle refuses to merge a library's manifest that says otherwise.
    application["tools:replace"] = "android:supportsRtl";
    return generated;
  });

export default withoutMirroring;
