import { useRef, useState, type ReactElement } from "react";
import type { View } from "react-native";

import { Menu, showToast, useToastedAction, type MenuItem } from "@/components";
import type { CodeWithCard } from "@/hooks/useCodes";
import { useDevice } from "@/hooks/useServices";
import type { SharedCard } from "@/protocol/card";
import { shareLink } from "@/utils/card/link";
import { contactFileOf } from "@/utils/export/vcard";

import { CodePoster } from "./CodePoster";
import { Tile } from "./Tile";

interface Props {
  code: CodeWithCard;
  card: SharedCard;
  /** A token that may not be shown may not be shared either. */
  isLive: boolean;
}

export function ShareTile({ code, card, isLive }: Props): ReactElement {
  const { shareSheet, clipboard, viewCapture, serverUrl } = useDevice();
  const poster = useRef<View>(null);
  const [menu, setMenu] = useState<"unopened" | "open" | "closed">("unopened");
  const link = shareLink(code.token, serverUrl);

  const sharePicture = useToastedAction(async () => {
    const png = await viewCapture.toPng(poster);
    await shareSheet.sharePicture("evermet-card.png", png);
  });
  const sendLink = useToastedAction(() =>
    shareSheet.shareText(`Save my card with Evermet: ${link}`),
  );
  const copyLink = useToastedAction(async () => {
    await clipboard.copy(link);
    showToast("Link copied.");
  });
  const shareContactFile = useToastedAction(() => shareSheet.shareFile(contactFileOf(card)));

  const codeItems: MenuItem[] = [
    {
      icon: "image-outline",
      label: "As a picture",
      description: "Your name and your code",
      onPress: sharePicture,
    },
    {
      icon: "link-outline",
      label: "As a link",
      description: "Opens your card in Evermet",
      onPress: sendLink,
    },
    {
      icon: "copy-outline",
      label: "Copy link",
      description: "To paste into a message",
      onPress: copyLink,
    },
  ];
  const contactFileItem: MenuItem = {
    icon: "document-text-outline",
    label: "As a contact file",
    description: "For someone without Evermet",
    onPress: shareContactFile,
  };

  return (
    <>
      <Tile icon="share-outline" label="Share" onPress={() => setMenu("open")} />
      <Menu
        visible={menu === "open"}
        title={`Share your ${code.isOnlyOne ? "card" : code.label}`}
        items={isLive ? [...codeItems, contactFileItem] : [contactFileItem]}
        onClose={() => setMenu("closed")}
      />
      {isLive && menu !== "unopened" && (
        <CodePoster ref={poster} name={card.displayName} token={code.token} />
      )}
    </>
  );
}
