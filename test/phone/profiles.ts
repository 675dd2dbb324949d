import eas from "@/eas.json";

/** The settings that EAS builds a profile with. */
export function settingsOf(
  profile: keyof typeof eas.build,
  serverUrl = "https://evermet.example.com",
) {
  return { ...eas.build[profile].env, EVERMET_SERVER_URL: serverUrl, EXPO_NO_DOTENV: "1" };
}
