/** Such as "1 person" or "1,204 people". */
export function formatCount(count: number, noun: string, languageTag: string): string {
  const plural = noun === "person" ? "people" : `${noun}s`;
  return `${count.toLocaleString(languageTag)} ${count === 1 ? noun : plural}`;
}
