import { randomUUID } from "node:crypto";
import { basename, extname, join } from "node:path";

import type { Disk } from "./disk";
import type { Os } from "./permission";

/** The native halves of expo-sharing and expo-document-picker 57. */
export function createSheets(os: Os, disk: Disk) {
  const sheets = {
    /** Android's receiver may read its file after the sheet has closed, so `read` waits for a call. */
    shared: [] as { name: string; mimeType: string; read: () => Buffer }[],
    /** The file that the user will pick. Without one, they cancel. */
    document: undefined as { name: string; content: string | Uint8Array } | undefined,
    modules: {
      ExpoSharing: {
        async shareAsync(uri: string, { mimeType }: { mimeType: string }) {
          if (!uri.startsWith("file://")) throw new Error("Only local file URLs are supported");
          sheets.shared.push({ name: basename(uri), mimeType, read: () => disk.read(uri) });
        },
      },
      ExpoDocumentPicker: {
        async getDocumentAsync() {
          if (!sheets.document) return { canceled: true, assets: null };
          const { name, content } = sheets.document;
          // iOS makes one copy, and the library another.
          if (os === "ios") disk.write(join(disk.home, "tmp/app.evermet-Inbox", name), content);
          const copy = join(disk.cache, "DocumentPicker", randomUUID() + extname(name));
          return { canceled: false, assets: [{ name, uri: disk.write(copy, content) }] };
        },
      },
    },
  };
  return sheets;
}
