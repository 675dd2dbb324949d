const INVISIBLE = /\p{Cf}/gu;

/** Text copied from other apps often carries direction marks and zero-width spaces. */
export function withoutInvisibles(text: string): string {
  return text.replace(INVISIBLE, "");
}
