import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { ShareSheet } from "@/types/sharing";

function sharedFolder(): Directory {
  return new Directory(Paths.cache, "shared");
}

/** The file stays until `clearFiles`: on Android its receiver may read it after the sheet closes. */
async function writeAndShare(
  name: string,
  mimeType: string,
  content: string,
  encoding: "utf8" | "base64",
): Promise<void> {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile: ({ name, mimeType, text }) => writeAndShare(name, mimeType, text, "utf8"),
  sharePicture: (name, pngBase64) => writeAndShare(name, "image/png", pngBase64, "base64"),
  async clearFiles() {
    const folder = sharedFolder();
    if (folder.exists) folder.delete();
  },
};
