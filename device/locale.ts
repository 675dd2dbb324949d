import { getCalendars, getLocales } from "expo-localization";

import type { Locale } from "@/types/system";

export function readLocale(): Locale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    languageTag,
    region: regionCode || undefined,
    uses24Hours: uses24hourClock ?? undefined,
  };
}
