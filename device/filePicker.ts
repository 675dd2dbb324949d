import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { FilePicker, PickedFile } from "@/types/filePicker";

/** iOS hands over a copy in tmp/<bundle id>-Inbox, which the library copies again and leaves. */
function inboxes(): (Directory | File)[] {
  if (Platform.OS !== "ios") return [];
  const temporary = new Directory(Paths.document.parentDirectory, "tmp");
  return temporary.list().filter(({ name }) => name.endsWith("-Inbox"));
}

async function clearCopies(): Promise<void> {
  for (const folder of [new Directory(Paths.cache, "DocumentPicker"), ...inboxes()]) {
    if (folder.exists) folder.delete();
  }
}

async function pick(): Promise<PickedFile | undefined> {
  try {
    // Any type, since mail and cloud apps label contact files in many ways. It is copied, since a
    // cloud app's own stream may have no size and allow no seeking.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    if (!asset) return undefined;
    const handle = new File(asset.uri).open(FileMode.ReadOnly);
    return {
      name: asset.name,
      size: handle.size ?? 0,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  } finally {
    // A deleted file can still be read through its open handle, and goes with it, even in a crash.
    await clearCopies();
  }
}

export const filePicker: FilePicker = { pick, clearCopies };
