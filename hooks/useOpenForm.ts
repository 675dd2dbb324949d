import { useRoute } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "./useServices";

/** While true, a session that the server ends leaves the form on screen, to be saved or given up. */
export function useOpenForm(isOpen: boolean = true): void {
  const { openForms } = useServices().session;
  const { key } = useRoute();
  useEffect(() => (isOpen ? openForms.add(key) : undefined), [isOpen, key, openForms]);
}
