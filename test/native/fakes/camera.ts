import { randomUUID } from "node:crypto";
import { join } from "node:path";

import type { Disk } from "./disk";
import { createPermission, type Os } from "./permission";

/** The native halves of expo-camera and expo-image-picker 57. A photo's file holds its code's text. */
export function createCamera(os: Os, disk: Disk) {
  const permission = createPermission(os);
  const camera = {
    permission,
    hasPlayStore: os === "android",
    /** The code in the photo that the user will pick. Without one, they cancel. */
    photo: undefined as string | undefined,
    modules: {
      ExpoCamera: {
        getCameraPermissionsAsync: permission.get,
        requestCameraPermissionsAsync: permission.request,
        get isModernBarcodeScannerAvailable(): boolean {
          return os === "ios" || camera.hasPlayStore;
        },
        async scanFromURLAsync(uri: string) {
          if (os === "android" && !camera.hasPlayStore) {
            throw new Error("MLKit is not available on this device.");
          }
          const content = disk.read(uri).toString();
          return [os === "ios" ? { data: content } : { data: content, raw: content }];
        },
      },
      ExponentImagePicker: {
        async launchImageLibraryAsync() {
          if (camera.photo === undefined) return { canceled: true, assets: null };
          const copy = join(disk.cache, "ImagePicker", `${randomUUID()}.png`);
          return { canceled: false, assets: [{ uri: disk.write(copy, camera.photo) }] };
        },
      },
    },
  };
  return camera;
}
