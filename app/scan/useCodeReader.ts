import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useAccount, useDevice } from "@/hooks/useServices";
import type { ForeignScan, ScannedCode } from "@/services/exchange/scannedCode";
import { isCardLink } from "@/utils/card/link";
import { messageOf } from "@/utils/errors";

/** A code counts as in view for this long after the camera last reported it. */
const IN_VIEW_MS = 2000;

/** What is shown over the camera. An offer stays, and the others go once their code has. */
type Overlay =
  | { kind: "offer"; code: ForeignScan }
  | { kind: "repeat"; code: ScannedCode }
  | { kind: "refusal"; message: string };

interface CodeReader {
  overlay: Overlay | undefined;
  /** For the camera, which reports a code many times a second. */
  onCameraCode: (content: string) => void;
  /** Opens an Evermet code, and offers to add from any other. */
  openOrOffer: (code: ScannedCode) => void;
  open: (code: ScannedCode) => void;
  closeOffer: (code: ScannedCode) => void;
}

export function useCodeReader(): CodeReader {
  const navigation = useNavigation();
  const { clock, haptics, serverUrl } = useDevice();
  const { exchange } = useAccount();
  const [overlay, setOverlay] = useState<Overlay>();
  const offered = useRef<{ text: string; seenAt: number }>(undefined);
  // After a result, the code that gave it is often still in view, and must not open again.
  const handled = useRef(new Set<string>());
  const { key } = useRoute();
  const isChosenTab = useNavigationState(({ routes, index }) => routes[index]?.key === key);

  useEffect(() => {
    if (!isChosenTab) handled.current.clear();
  }, [isChosenTab]);
  useEffect(() => {
    if (!overlay || overlay.kind === "offer") return undefined;
    return clock.after(IN_VIEW_MS, () => setOverlay(undefined));
  }, [clock, overlay]);

  function show(next: Overlay | undefined): void {
    offered.current =
      next?.kind === "offer" ? { text: next.code.text, seenAt: clock.elapsed() } : undefined;
    setOverlay(next);
  }

  function closeOffer(code: ScannedCode): void {
    handled.current.add(code.text);
    show(undefined);
  }

  function open(code: ScannedCode): void {
    closeOffer(code);
    if ("token" in code) navigation.navigate("ScanResult", { token: code.token });
    else navigation.navigate("ContactResult", { code: code.text });
  }

  function openOrOffer(code: ScannedCode): void {
    haptics.success();
    if ("token" in code) open(code);
    else show({ kind: "offer", code });
  }

  /** A printed card may show two codes, and the offer must not flicker between them. */
  function yieldsToOffer(content: string): boolean {
    const offer = offered.current;
    if (!offer) return false;
    if (content === offer.text) offer.seenAt = clock.elapsed();
    const isOfferInView = clock.elapsed() - offer.seenAt < IN_VIEW_MS;
    return handled.current.has(content) || (isOfferInView && !isCardLink(content, serverUrl));
  }

  function onCameraCode(content: string): void {
    // Unlike state, `isFocused` changes as soon as a result is opened.
    if (!navigation.isFocused() || yieldsToOffer(content)) return;
    try {
      const code = exchange.readCodes([content]);
      if (handled.current.has(content)) show({ kind: "repeat", code });
      else openOrOffer(code);
    } catch (error) {
      show({ kind: "refusal", message: messageOf(error) });
    }
  }

  return { overlay, onCameraCode, openOrOffer, open, closeOffer };
}
