import { messageOf } from "@/utils/errors";

/** What `read` finds wrong with a box's text, if anything. */
export function errorIn(text: string, read: (text: string) => unknown): string | undefined {
  try {
    read(text);
    return undefined;
  } catch (error) {
    return messageOf(error);
  }
}
