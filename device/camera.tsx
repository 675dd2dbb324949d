import {
  Camera as ExpoCamera,
  CameraView,
  scanFromURLAsync,
  type BarcodeScanningResult,
  type BarcodeSettings,
} from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useLayoutEffect, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Camera, CameraFeedProps } from "@/types/camera";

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

export const camera: Camera = {
  permission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  Feed,
  async readPhoto() {
    // The system's picker hands over the one photo, so it needs no permission.
    const photo = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
    if (!photo) return null;
    return (await scanFromURLAsync(photo.uri, QR_ONLY.barcodeTypes)).map(contentOf);
  },
};
