import AsyncStorage from "@react-native-async-storage/async-storage";

import type { ListableStore } from "@/types/storage";

export const storage: ListableStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
};
