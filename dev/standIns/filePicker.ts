import { getDocumentAsync } from "expo-document-picker";

import type { FilePicker } from "@/types/filePicker";

/** The picker works in a browser, but expo-file-system doesn't, so the browser's `File` is read. */
export const filePicker: FilePicker = {
  async pick() {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset?.file) return undefined;
    const { file, uri } = asset;
    return {
      name: file.name,
      size: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      close: () => URL.revokeObjectURL(uri),
    };
  },
  clearCopies: async () => undefined,
};
