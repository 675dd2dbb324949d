import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, ButtonRow, Screen, useIsCramped, useToastedAction } from "@/components";
import { SPACE } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useAccount, useDevice } from "@/hooks/useServices";
import { UserError } from "@/utils/errors";

import { CameraArea } from "./components/CameraArea";
import { CameraHint } from "./components/CameraHint";
import { CodeOffer } from "./components/CodeOffer";
import { OccasionRow } from "./components/OccasionRow";
import { PasteLinkDialog } from "./components/PasteLinkDialog";
import { useCodeReader } from "./useCodeReader";
import { describeForeignCode } from "./wording";

export function ScannerScreen(): ReactElement {
  const isFocused = useIsFocused();
  const { camera } = useDevice();
  const { exchange } = useAccount();
  const { overlay, onCameraCode, openOrOffer, open, closeOffer } = useCodeReader();
  // Without icons the buttons still share a line, and leave the camera its room.
  const isNarrow = useIsNarrow();
  const isCramped = useIsCramped();
  const [isPasting, setPasting] = useState(false);

  const readFromPhoto = useToastedAction(async () => {
    const codes = await camera.readPhoto();
    if (codes?.length === 0) throw new UserError("No code was found in this photo.");
    if (codes) openOrOffer(exchange.readCodes(codes));
  });

  const offer = overlay?.kind === "offer" && (
    <CodeOffer
      summary={describeForeignCode(overlay.code)}
      onAdd={() => open(overlay.code)}
      onClose={() => closeOffer(overlay.code)}
    />
  );

  return (
    <Screen title="Scan" subtitle="Point the camera at their code" footer={isCramped && offer}>
      <OccasionRow />
      <View style={styles.camera}>
        {isFocused && <CameraArea onCode={(content) => isPasting || onCameraCode(content)} />}
        {overlay?.kind === "refusal" && <CameraHint message={overlay.message} />}
        {overlay?.kind === "repeat" && (
          <CameraHint message="You've scanned this code." onOpenAgain={() => open(overlay.code)} />
        )}
        {!isCramped && <View style={styles.overCamera}>{offer}</View>}
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : "image-outline"}
          label="From a photo"
          onPress={readFromPhoto}
        />
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : "link-outline"}
          label="Paste a link"
          onPress={() => setPasting(true)}
        />
      </ButtonRow>
      {isPasting && (
        <PasteLinkDialog
          onText={(text) => openOrOffer(exchange.readPasted(text))}
          onClose={() => setPasting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { flexGrow: 1 },
  overCamera: { position: "absolute", start: SPACE.md, end: SPACE.md, bottom: SPACE.md },
});
