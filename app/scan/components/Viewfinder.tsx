import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Tappable } from "@/components";
import { FIXED_COLORS, RADIUS, SPACE } from "@/constants/theme";
import { useDevice } from "@/hooks/useServices";

interface Props {
  onCode: (content: string) => void;
  onFailure: () => void;
}

export function Viewfinder({ onCode, onFailure }: Props): ReactElement {
  const { camera } = useDevice();
  const [torchOn, setTorchOn] = useState(false);

  return (
    <View role="group" aria-label="Camera" style={styles.viewfinder}>
      <camera.Feed torchOn={torchOn} onCode={onCode} onFailure={onFailure} />
      <View style={styles.frame} />
      <Tappable
        role="switch"
        aria-label="Torch"
        aria-checked={torchOn}
        onPress={() => setTorchOn(!torchOn)}
        style={[styles.torch, torchOn && styles.torchOn]}
      >
        <Icon name={torchOn ? "flashlight" : "flashlight-outline"} size={22} color="onBrand" />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    minHeight: 220,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: FIXED_COLORS.viewfinder,
  },
  frame: {
    width: "64%",
    maxWidth: 280,
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: RADIUS.dialog,
    borderColor: FIXED_COLORS.white,
    // Dims all but the frame, which would otherwise vanish over a bright screen.
    boxShadow: `0 0 0 600px ${FIXED_COLORS.scrim}`,
  },
  torch: {
    position: "absolute",
    top: SPACE.md,
    end: SPACE.md,
    alignItems: "center",
    borderRadius: RADIUS.round,
    backgroundColor: FIXED_COLORS.cameraScrim,
  },
  torchOn: { backgroundColor: FIXED_COLORS.brand },
});
