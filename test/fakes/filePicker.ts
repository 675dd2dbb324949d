import type { FilePicker } from "@/types/filePicker";

export function createFakeFilePicker() {
  const picker = {
    /** What the user will choose. Without it, they close the picker. */
    next: undefined as { name: string; content: string | Uint8Array } | undefined,
    openFiles: 0,
    async pick() {
      if (!picker.next) return undefined;
      const { name, content } = picker.next;
      const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
      picker.openFiles += 1;
      return {
        name,
        size: bytes.length,
        read: async (offset: number, length: number) => bytes.subarray(offset, offset + length),
        close: () => void (picker.openFiles -= 1),
      };
    },
    clearCopies: async () => undefined,
  };
  return picker satisfies FilePicker;
}
