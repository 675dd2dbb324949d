import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useAccount, useDevice } from "@/hooks/useServices";
import { CameraReader, IN_VIEW_MS, type Sighting } from "@/services/exchange/cameraReader";
import type { ForeignScan, ScannedCode } from "@/services/exchange/scannedCode";

/** What is shown over the camera. An offer stays, and the others go once their code has. */
type Overlay = { kind: "offer"; code: ForeignScan } | Exclude<Sighting, { kind: "new" }>;

interface CodeReader {
  overlay: Overlay | undefined;
  onCameraCode: (content: string) => void;
  /** Opens an Evermet code, and offers to add from any other. */
  openOrOffer: (code: ScannedCode) => void;
  open: (code: ScannedCode) => void;
  closeOffer: (code: ScannedCode) => void;
}

export function useCodeReader(): CodeReader {
  const navigation = useNavigation();
  const { clock, haptics } = useDevice();
  const { exchange } = useAccount();
  const [reader] = useState(() => new CameraReader(exchange, clock));
  const [overlay, setOverlay] = useState<Overlay>();
  const { key } = useRoute();
  const isChosenTab = useNavigationState(({ routes, index }) => routes[index]?.key === key);

  useEffect(() => {
    if (!isChosenTab) reader.forgetHandled();
  }, [isChosenTab, reader]);
  useEffect(() => {
    if (!overlay || overlay.kind === "offer") return undefined;
    return clock.after(IN_VIEW_MS, () => setOverlay(undefined));
  }, [clock, overlay]);

  function closeOffer(code: ScannedCode): void {
    reader.markHandled(code);
    setOverlay(undefined);
  }

  function open(code: ScannedCode): void {
    closeOffer(code);
    if ("token" in code) navigation.navigate("ScanResult", { token: code.token });
    else navigation.navigate("ContactResult", { code: code.text });
  }

  function openOrOffer(code: ScannedCode): void {
    haptics.success();
    if ("token" in code) return open(code);
    reader.markOffered(code);
    setOverlay({ kind: "offer", code });
  }

  function onCameraCode(content: string): void {
    // Unlike state, `isFocused` changes as soon as a result is opened.
    const sighting = navigation.isFocused() ? reader.read(content) : undefined;
    if (sighting?.kind === "new") openOrOffer(sighting.code);
    else if (sighting) setOverlay(sighting);
  }

  return { overlay, onCameraCode, openOrOffer, open, closeOffer };
}
