import { useState, type ReactElement } from "react";

import { Button, EmptyState, LoadingState, useToastedAction } from "@/components";
import { useDevice } from "@/hooks/useServices";

import { useCameraPermission } from "../useCameraPermission";
import { Viewfinder } from "./Viewfinder";

/** The camera, or why there is none. It is open for as long as this is mounted. */
export function CameraArea({ onCode }: { onCode: (content: string) => void }): ReactElement {
  const { links } = useDevice();
  const permission = useCameraPermission();
  const [hasFailed, setFailed] = useState(false);
  const openSettings = useToastedAction(() => links.openSystemSettings());

  if (permission === "asking") return <LoadingState message="Opening the camera…" />;
  if (permission !== "granted") {
    return (
      <EmptyState
        icon="camera-outline"
        tone="warning"
        title="The camera isn't available"
        message="Evermet needs the camera to read a card's code. It takes no pictures. Check that it's allowed in your phone's settings."
      >
        <Button label="Open settings" onPress={openSettings} />
      </EmptyState>
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-outline"
        tone="danger"
        title="The camera didn't start"
        message="Another app may be using it. A photo of the code or its link works too."
      >
        <Button label="Try again" onPress={() => setFailed(false)} />
      </EmptyState>
    );
  }
  return <Viewfinder onCode={onCode} onFailure={() => setFailed(true)} />;
}
