import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useAccount, useDevice } from "@/hooks/useServices";
import type { ForeignScan, ScannedCode } from "@/services/exchange/scannedCode";
import { messageOf } from "@/utils/errors";

const HINT_SHOWN_MS = 2500;

/** What is shown over the camera. An offer stays, and the others go soon after their code does. */
type Overlay =
  | { kind: "offer"; code: ForeignScan }
  | { kind: "repeat"; code: ScannedCode }
  | { kind: "refusal"; message: string };

interface CodeReader {
  overlay: Overlay | undefined;
  closeOffer: (code: ScannedCode) => void;
  /** For the camera, which reports a code many times a second. */
  see: (content: string) => void;
  /** Opens an Evermet code, and offers to add from any other. */
  take: (code: ScannedCode) => void;
  open: (code: ScannedCode) => void;
}

export function useCodeReader(): CodeReader {
  const navigation = useNavigation();
  const { clock, haptics } = useDevice();
  const { exchange } = useAccount();
  const [overlay, setOverlay] = useState<Overlay>();
  // On coming back from a result, the code that gave it is often still in view.
  const handled = useRef(new Set<string>());
  const { key } = useRoute();
  const isChosenTab = useNavigationState(({ routes, index }) => routes[index]?.key === key);

  useEffect(() => {
    if (!isChosenTab) handled.current.clear();
  }, [isChosenTab]);
  useEffect(() => {
    if (overlay && overlay.kind !== "offer")
      return clock.after(HINT_SHOWN_MS, () => setOverlay(undefined));
  }, [clock, overlay]);

  function closeOffer(code: ScannedCode): void {
    handled.current.add(code.text);
    setOverlay(undefined);
  }

  function open(code: ScannedCode): void {
    closeOffer(code);
    if ("token" in code) navigation.navigate("ScanResult", { token: code.token });
    else navigation.navigate("ContactResult", { code: code.text });
  }

  function take(code: ScannedCode): void {
    haptics.success();
    if ("token" in code) open(code);
    else setOverlay({ kind: "offer", code });
  }

  function see(content: string): void {
    const isOffered = overlay?.kind === "offer" && overlay.code.text === content;
    // Unlike state, `isFocused` changes as soon as a result is opened.
    if (isOffered || !navigation.isFocused()) return;
    try {
      const code = exchange.readCodes([content]);
      if (!handled.current.has(content)) return take(code);
      setOverlay({ kind: "repeat", code });
    } catch (error) {
      setOverlay({ kind: "refusal", message: messageOf(error) });
    }
  }

  return { overlay, closeOffer, see, take, open };
}
