import type { SignInCodeRule } from "@/server/rules/signInCodes";
import type { Store } from "@/server/store";

import type { Tables } from "./tables";

export function updateSignInCode<T>({ codes }: Tables, email: string, rule: SignInCodeRule<T>) {
  const { next, outcome } = rule(codes.get(email) ?? { mailedAt: [] });
  if (next) codes.set(email, next);
  return outcome;
}

export function signInCodeStore(tables: Tables): Store["signInCodes"] {
  return { update: async (email, rule) => updateSignInCode(tables, email, rule) };
}
