import { getLocales } from "expo-localization";

import type { Locale } from "@/types/system";

export function readLocale(): Locale {
  const [{ languageTag, regionCode }] = getLocales();
  return { languageTag, region: regionCode || undefined };
}
