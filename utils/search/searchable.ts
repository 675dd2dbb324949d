import { numberLine } from "../phones/search";
import { DIGRAPHS, foldLowerCase, foldWithDigraphs } from "../text/fold";

export interface Searchable {
  foldedName: string;
  /** A line with the name run together, one with `numbers`, and then all the other text. */
  foldedText: string;
  /** Where the first line of `foldedText` ends. */
  nameEnd: number;
  /** A `numberLine`. */
  numbers: string;
  /** "YYYY-MM-DD". */
  metDate?: string;
}

// Looking back from the letter for its word's start is far quicker than trying each word.
const WORD_WITH_DIGRAPH_LETTER = new RegExp(
  `[${Object.keys(DIGRAPHS).join("")}](?<=(\\S+))(\\S*)`,
  "g",
);
const GAP_IN_NAME = /[ .-]+(?![ .\d-])/g;

/** The second spelling of each word that has one, each after a space. */
function digraphSpellings(lowerCase: string, folded: string): string {
  if (folded === lowerCase) return "";
  let spellings = "";
  for (let word; (word = WORD_WITH_DIGRAPH_LETTER.exec(lowerCase));) {
    spellings += ` ${foldWithDigraphs(`${word[1]}${word[2]}`)}`;
  }
  return spellings;
}

export function searchTextOf(
  name: string,
  texts: readonly (string | undefined)[],
  phones: readonly string[],
  metDate?: string,
): Searchable {
  const lowerName = name.toLowerCase();
  const foldedName = foldLowerCase(lowerName);
  const text = texts.join("\n").toLowerCase();
  const folded = foldLowerCase(text);
  const nameLine = foldedName.replace(GAP_IN_NAME, "") + digraphSpellings(lowerName, foldedName);
  const numbers = numberLine(phones);
  const foldedText = [nameLine, numbers, folded + digraphSpellings(text, folded)].join("\n");
  return { foldedName, foldedText, nameEnd: nameLine.length, numbers, metDate };
}
