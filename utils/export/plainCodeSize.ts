import type { SharedCard, ShareField } from "@/protocol/card";
import { shareCard, sharedValues, switchesOn } from "@/protocol/sharing";

import { fieldsInWords, fieldsOf } from "../card/describe";
import { plainCodeOf } from "./vcard";

/** What a code of 85 modules holds. On a 320-point screen, each module is then 3 points wide. */
export const PLAIN_CODE_BYTES = 644;

/** Says what to change if the card makes a plain code too dense for a camera to read. */
export function plainCodeProblem(card: SharedCard): string | undefined {
  const values = sharedValues(card);
  function bytesWith(fields: ShareField[]): number {
    const part = shareCard(card.ownerId, { values, switches: switchesOn(fields) }) ?? card;
    return new TextEncoder().encode(plainCodeOf(part)).length;
  }

  if (bytesWith(fieldsOf(card)) <= PLAIN_CODE_BYTES) return undefined;
  if (bytesWith([]) > PLAIN_CODE_BYTES) return "Shorten your name to make it fit.";
  const longestFirst = fieldsOf(card).sort((left, right) => bytesWith([right]) - bytesWith([left]));
  let count = 1;
  while (bytesWith(longestFirst.slice(count)) > PLAIN_CODE_BYTES) count += 1;
  return `Switch off your ${fieldsInWords(longestFirst.slice(0, count))} to make it fit.`;
}
