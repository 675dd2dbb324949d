import {
  Camera as ExpoCamera,
  CameraView,
  scanFromURLAsync,
  type BarcodeScanningResult,
  type BarcodeSettings,
} from "expo-camera";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useLayoutEffect, useRef, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";

import type { Camera, CameraFeedProps } from "@/types/camera";
import { UserError } from "@/utils/errors";

const QR_ONLY: BarcodeSettings = { barcodeTypes: ["qr"] };

/** On Android `data` is shortened for display, and a missing `raw` arrives as the word "null". */
function contentOf({ raw, data }: BarcodeScanningResult): string {
  return raw && raw !== "null" ? raw : (data ?? "");
}

function Feed(props: CameraFeedProps): ReactElement {
  // CameraView can keep the first callback that it was given, and call it after it has gone.
  const mounted = useRef<CameraFeedProps>(null);
  useLayoutEffect(() => {
    mounted.current = props;
    return () => {
      mounted.current = null;
    };
  });
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={props.torchOn}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={(result) => mounted.current?.onCode(contentOf(result))}
      onMountError={() => mounted.current?.onFailure()}
    />
  );
}

async function readPhoto(): Promise<string[] | null> {
  // On Android this is the check that `scanFromURLAsync` makes. The camera works without Google Play.
  if (Platform.OS === "android" && !CameraView.isModernBarcodeScannerAvailable) {
    throw new UserError("Reading a photo needs Google Play. Use the camera, or paste a link.");
  }
  // The system's picker hands over a copy of the one photo, so it needs no permission.
  const photo = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
  if (!photo) return null;
  try {
    return (await scanFromURLAsync(photo.uri, QR_ONLY.barcodeTypes)).map(contentOf);
  } catch (cause) {
    throw new UserError("This phone couldn't read the photo. Use the camera, or paste a link.", {
      cause,
    });
  } finally {
    if (photo.uri.startsWith("file:")) new File(photo.uri).delete();
  }
}

export const camera: Camera = {
  permission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  Feed,
  readPhoto,
};
