import { LIMITS } from "@/protocol/limits";
import { MAX_LINE_LENGTH } from "@/utils/lines";

import { parseProperty, type Property } from "./property";

// Files that were joined may have no line break between two cards.
const BEGIN = /^\s*(?:END:VCARD\s*)?BEGIN: ?VCARD\s*$/i;
const END = /^END: ?VCARD/i;
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;
const ATTACHMENT = /^(?:PHOTO|LOGO|SOUND|KEY)[;:]/i;
/** More than the fullest entry exports. */
const MAX_PROPERTIES = 10 * LIMITS.listItems;

export function beginsVcard(line: string): boolean {
  return BEGIN.test(line);
}

/**
 * Gathers the lines of vCard 2.1, 3.0 or 4.0 into cards. It is our own since ical.js refuses
 * version 2.1, vcf loses the continued lines of Android's text, and both stop at one bad card.
 */
export class VcardReader {
  /** Cards that lack their first line, or their last before the next card begins. */
  brokenCards = 0;
  /** The outermost first. Version 2.1 puts an assistant's card inside another, after "AGENT:". */
  private readonly openCards: Property[][] = [];
  /** Inner cards wait here, to be given after the one that holds them. */
  private readonly endedCards: Property[][] = [];
  private unfolded = "";
  private isAttachment = false;
  private isQuotedPrintable = false;
  private hasSoftBreak = false;

  constructor(private readonly onCard: (properties: Property[]) => void) {}

  addLine(line: string): void {
    let text = line;
    if (!this.hasSoftBreak || END.test(line)) {
      if (line[0] === " " || line[0] === "\t") text = line.slice(1);
      else {
        this.endProperty();
        this.isAttachment = ATTACHMENT.test(line);
        this.isQuotedPrintable = QUOTED_PRINTABLE.test(line);
      }
    }
    // Quoted-printable text goes on after a closing "=", with no space to start the next line.
    this.hasSoftBreak = this.isQuotedPrintable && text.endsWith("=");
    if (this.hasSoftBreak) text = text.slice(0, -1);
    if (!this.isAttachment && this.unfolded.length < MAX_LINE_LENGTH) this.unfolded += text;
  }

  /** Gives what there is of a last card that has no end, and then the whole cards inside it. */
  finish(): Property[][] {
    this.endProperty();
    return [...this.openCards.slice(0, 1), ...this.endedCards];
  }

  private endProperty(): void {
    const line = this.unfolded;
    this.unfolded = "";
    if (END.test(line)) this.endCard();
    const properties = this.openCards.at(-1);
    if (beginsVcard(line)) this.beginCard(properties?.at(-1));
    else if (properties && properties.length < MAX_PROPERTIES) {
      // An inner card's END is kept too, so that its AGENT takes no second card.
      const property = parseProperty(line);
      if (property) properties.push(property);
    }
  }

  private beginCard(after: Property | undefined): void {
    // Only one level deep, since open cards count towards no limit.
    if (after?.name !== "AGENT" || after.value.trim() || this.openCards.length > 1) {
      this.brokenCards += this.openCards.splice(0).length;
      this.giveEndedCards();
    }
    this.openCards.push([]);
  }

  private endCard(): void {
    const properties = this.openCards.pop();
    if (properties) this.endedCards.push(properties);
    else this.brokenCards += 1;
    if (this.openCards.length === 0) this.giveEndedCards();
  }

  private giveEndedCards(): void {
    for (const properties of this.endedCards.splice(0).reverse()) this.onCard(properties);
  }
}
