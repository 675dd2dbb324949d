/** Adds each piece of text on a line of its own, unless the notes have it already. */
export function addToNotes(notes: string, additions: readonly string[]): string {
  return additions.reduce((text, addition) => {
    if (!addition || `\n${text}\n`.includes(`\n${addition}\n`)) return text;
    return text ? `${text}\n${addition}` : addition;
  }, notes);
}
