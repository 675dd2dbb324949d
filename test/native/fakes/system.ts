import { randomUUID } from "node:crypto";

import { createNativeContacts } from "@/test/fakes/nativeContacts";
import { createFakeStore } from "@/test/fakes/system";

import { createCamera } from "./camera";
import { createDisk } from "./disk";
import { createNotifications } from "./notifications";
import type { Os } from "./permission";
import { createSheets } from "./sheets";
import { createSqlite } from "./sqlite";

const THIS_DEVICE_ONLY = 1;

/** All of a phone that outlives the app's process, and the native modules that reach it. */
export function createSystem(os: Os) {
  const disk = createDisk(os);
  const parts = {
    disk,
    camera: createCamera(os, disk),
    notifications: createNotifications(os),
    sheets: createSheets(os, disk),
    sqlite: createSqlite(os, disk),
  };
  const { phone: addressBook, ...contactsModule } = createNativeContacts(os);
  const asyncStorage = createFakeStore();
  const keychain = createFakeStore();
  const backedUpKeys = new Set<string>();
  const linking = { url: null as string | null };

  const modules = {
    ...Object.assign({}, ...Object.values(parts).map((part) => part.modules)),
    ExpoContactsNext: contactsModule,
    ExpoCrypto: { randomUUID: () => randomUUID() },
    ExpoLinking: {
      getLinkingURL: () => linking.url,
      clearInitialURL: () => void (linking.url = null),
    },
    ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true }) },
    ExpoSecureStore: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: THIS_DEVICE_ONLY,
      getValueWithKeyAsync: keychain.get,
      setValueWithKeyAsync(value: string, key: string, { keychainAccessible }) {
        if (keychainAccessible !== THIS_DEVICE_ONLY) backedUpKeys.add(key);
        return keychain.set(key, value);
      },
      deleteValueWithKeyAsync: keychain.remove,
    },
    ReactNativePasskeys: { isSupported: () => true },
  };

  /** What a new iPhone gets from this one's backup: the documents, but not AsyncStorage. */
  async function restoreBackup() {
    asyncStorage.values.clear();
    for (const key of await keychain.keys()) if (!backedUpKeys.has(key)) await keychain.remove(key);
  }

  return { ...parts, addressBook, asyncStorage, keychain, linking, modules, restoreBackup };
}

export type System = ReturnType<typeof createSystem>;
