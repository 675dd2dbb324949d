import { useFocusEffect, useIsFocused, useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, ButtonRow, Screen, useToastedAction } from "@/components";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useAccount, useDevice } from "@/hooks/useServices";
import { NOT_A_CARD_MESSAGE, tokenInCode, tokenInText } from "@/utils/card/link";
import { UserError } from "@/utils/errors";

import { CameraArea } from "./components/CameraArea";
import { PasteLinkDialog } from "./components/PasteLinkDialog";

// On coming back from a result, the code that gave it is often still in view.
const SAME_CODE_PAUSE_MS = 3000;

export function ScannerScreen(): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { camera, clock, haptics, serverUrl } = useDevice();
  const { exchange } = useAccount();
  // Without icons the buttons still share a line, and leave the camera its room.
  const isNarrow = useIsNarrow();
  const [isPasting, setPasting] = useState(false);
  // The camera repeats itself faster than state or navigation can change.
  const lastRead = useRef({ content: "", isOpen: false, pausedUntil: 0 });

  useFocusEffect(
    useCallback(() => {
      const { content, isOpen } = lastRead.current;
      const pausedUntil = isOpen ? clock.now() + SAME_CODE_PAUSE_MS : 0;
      lastRead.current = { content, isOpen: false, pausedUntil };
    }, [clock]),
  );

  function openCard(token: string | undefined): void {
    if (!token) throw new UserError(NOT_A_CARD_MESSAGE);
    exchange.refuseOwnCode(token);
    haptics.success();
    navigation.navigate("ScanResult", { token });
  }

  function readFromCamera(content: string): void {
    const last = lastRead.current;
    if (isPasting || last.isOpen) return;
    if (content === last.content && clock.now() < last.pausedUntil) return;
    openCard(tokenInCode(content, serverUrl));
    lastRead.current = { ...last, content, isOpen: true };
  }

  const readFromPhoto = useToastedAction(async () => {
    const codes = await camera.readPhoto();
    if (codes?.length === 0) throw new UserError("No code was found in this photo.");
    if (codes) openCard(codes.map((code) => tokenInCode(code, serverUrl)).find(Boolean));
  });

  return (
    <Screen title="Scan" subtitle="Point the camera at an Evermet code">
      <View style={styles.camera}>{isFocused && <CameraArea onCode={readFromCamera} />}</View>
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
          onText={(text) => openCard(tokenInText(text, serverUrl))}
          onClose={() => setPasting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { flexGrow: 1 },
});
