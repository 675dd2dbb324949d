import { clipboard } from "@/device/clipboard";
import type { ShareSheet } from "@/types/sharing";

import { announce } from "./announce";
import { controls } from "./controls";

const fileUrls: string[] = [];

controls.sharedTexts = [];

function download(name: string, content: Blob): void {
  const href = URL.createObjectURL(content);
  fileUrls.push(href);
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

/** Files are downloaded, and text goes to the clipboard. */
export const shareSheet: ShareSheet = {
  async shareText(text) {
    controls.sharedTexts.push(text);
    await clipboard.copy(text);
    announce("A phone would open its share sheet. Here, the text was copied.");
  },
  async shareFile({ name, mimeType, text }) {
    download(name, new Blob([text], { type: mimeType }));
  },
  async sharePicture(name, pngBase64) {
    download(name, await (await fetch(`data:image/png;base64,${pngBase64}`)).blob());
  },
  async clearFiles() {
    fileUrls.splice(0).forEach(URL.revokeObjectURL);
  },
};
