import type { KeyValueStore } from "@/types/storage";

function slotOf(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`A phone's secure store refuses the key "${key}".`);
  return `secure-store/${key}`;
}

export const secrets: KeyValueStore = {
  get: async (key) => localStorage.getItem(slotOf(key)),
  set: async (key, value) => localStorage.setItem(slotOf(key), value),
  remove: async (key) => localStorage.removeItem(slotOf(key)),
};
