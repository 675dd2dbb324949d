import type { Store } from "@/server/store";

import type { Tables } from "./tables";

export function signInCodeStore(tables: Tables): Store["signInCodes"] {
  const { codes } = tables;
  return {
    async update(email, step) {
      const { next, outcome } = step(codes.get(email) ?? { mailedAt: [] });
      if (next) codes.set(email, next);
      return outcome;
    },
  };
}
