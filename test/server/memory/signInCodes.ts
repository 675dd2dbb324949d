import type { CodeRule } from "@/server/rules/signInCodes";
import type { Store } from "@/server/store";

import type { Tables } from "./tables";

export function updateCodes<T>({ codes }: Tables, email: string, rule: CodeRule<T>) {
  const { next, outcome } = rule(codes.get(email) ?? { mailedAt: [] });
  if (next) codes.set(email, next);
  return outcome;
}

export function signInCodeStore(tables: Tables): Store["signInCodes"] {
  return { update: async (email, rule) => updateCodes(tables, email, rule) };
}
