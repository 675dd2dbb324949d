import { numberLine } from "../phones/search";
import { fold } from "../text/fold";

export interface Searchable {
  foldedName: string;
  /** A line with the name run together, a `numberLine`, and then all the other text. */
  foldedText: string;
  /** "YYYY-MM-DD". */
  metDate?: string;
}

/** How German and Nordic letters are written on a keyboard that lacks them. */
const DIGRAPHS: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };
const DIGRAPH_LETTER = /[äöüøå]/g;
// Looking back from the letter for its word's start is far quicker than trying each word.
const WORD_WITH_DIGRAPH_LETTER = /[äöüøåÄÖÜØÅ](?<=(\S+))(\S*)/g;
const GAP_IN_NAME = /[ .-]+(?![ .\d-])/g;

/** Folds "Müller" to "mueller", where `fold` gives "muller". */
export function foldWithDigraphs(word: string): string {
  return fold(word.toLowerCase().replace(DIGRAPH_LETTER, (letter) => DIGRAPHS[letter] ?? letter));
}

/** The second spelling of each word that has one, each after a space. */
function digraphSpellings(text: string): string {
  let spellings = "";
  for (let word; (word = WORD_WITH_DIGRAPH_LETTER.exec(text));) {
    spellings += ` ${foldWithDigraphs(`${word[1]}${word[2]}`)}`;
  }
  return spellings;
}

export function searchTextOf(
  name: string,
  texts: readonly (string | undefined)[],
  numbers: readonly string[],
  metDate?: string,
): Searchable {
  const foldedName = fold(name);
  const text = texts.join("\n");
  const foldedText = [
    foldedName.replace(GAP_IN_NAME, "") + digraphSpellings(name),
    numberLine(numbers),
    fold(text) + digraphSpellings(text),
  ].join("\n");
  return { foldedName, foldedText, metDate };
}
