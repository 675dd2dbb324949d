import { personFieldSchemas, type PersonFields } from "@/protocol/person";
import { localIsoDate } from "@/utils/dates/dates";
import { parseInput } from "@/utils/errors";
import { readWords } from "@/utils/forms/contactText";
import { withTypedTags } from "@/utils/people/tags";

import type { Occasion } from "./exchangeState";
import type { ExchangeTable } from "./exchangeTable";
import type { ExchangeParts } from "./parts";
import { withoutCarriedLines } from "./pendingScans";
import { checkHowMet, withTaggedMeeting } from "./bookEntry";

/** An occasion ends by itself once it has gone unused for this long. */
export const OCCASION_IDLE_HOURS = 18;

/** An occasion as its form holds it. */
interface OccasionText extends Pick<Occasion, "howMet" | "sendBack" | "codeId"> {
  metPlace: string;
  /** With commas between them. */
  tags: string;
}

/** Each throws what is wrong with its box's text. */
export const OCCASION_READERS = {
  howMet: checkHowMet,
  metPlace: (text: string): string | undefined =>
    parseInput(personFieldSchemas.metPlace, readWords(text) || undefined),
  tags: (text: string): string[] => withTypedTags([], text),
};

export function lapsesAt({ usedAt }: Occasion): number {
  return usedAt + OCCASION_IDLE_HOURS * 3_600_000;
}

export class Occasions {
  constructor(
    private readonly parts: ExchangeParts,
    private readonly table: ExchangeTable,
  ) {}

  current(): Occasion | undefined {
    const { occasion } = this.table.state;
    return occasion && this.parts.device.clock.now() < lapsesAt(occasion) ? occasion : undefined;
  }

  /** Starts an occasion, in place of any that is on. */
  async start({ howMet, metPlace, tags, ...swap }: OccasionText): Promise<void> {
    const occasion = {
      ...swap,
      howMet: OCCASION_READERS.howMet(howMet),
      metPlace: OCCASION_READERS.metPlace(metPlace),
      tags: OCCASION_READERS.tags(tags),
      usedAt: this.parts.device.clock.now(),
    };
    await this.table.update(({ scans }) => ({ occasion, scans: withoutCarriedLines(scans) }));
  }

  end(): Promise<void> {
    return this.table.update(() => ({ occasion: undefined }));
  }

  /** The change that meeting someone makes: an occasion that is on gets its full time again. */
  renewal(): { occasion: Occasion | undefined } {
    const occasion = this.current();
    return { occasion: occasion && { ...occasion, usedAt: this.parts.device.clock.now() } };
  }

  markUsed(): Promise<void> {
    return this.table.update(() => this.renewal());
  }

  /** What Add person starts from. */
  fillIn(person: PersonFields): PersonFields {
    const occasion = this.current();
    if (!occasion) return person;
    const { howMet, metPlace, tags } = occasion;
    const metDate = localIsoDate(this.parts.device.clock.now());
    return withTaggedMeeting(person, { howMet, metPlace, tags, metDate });
  }

  /** Adds someone by hand, which counts as using the occasion. Gives their id. */
  async addPerson(fields: PersonFields): Promise<string> {
    const id = this.parts.device.newId();
    await this.table.updateWithBook(this.parts.book, () => ({
      ...this.renewal(),
      entry: { id, fields },
    }));
    return id;
  }
}
