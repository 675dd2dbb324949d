import type { ComponentType } from "react";

import type { Permission } from "./system";

export interface CameraFeedProps {
  torchOn: boolean;
  /** Called again and again while a code is in view. */
  onCode: (content: string) => void;
  onFailure: () => void;
}

export interface Camera {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Fills its parent. The camera is open while this is mounted. */
  Feed: ComponentType<CameraFeedProps>;
  /** Lets the user pick a photo, and gives the codes in it, or null if they picked none. */
  readPhoto(): Promise<string[] | null>;
}
