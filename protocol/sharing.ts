import {
  handleField,
  SHARE_FIELDS,
  type Card,
  type CardSwitches,
  type CardValues,
  type SharedCard,
  type ShareField,
} from "./card";
import { MAIN_CODE_ID, parseSwitchId } from "./codes";
import { HANDLE_PLATFORMS } from "./handle";

const HANDLE_FIELDS = HANDLE_PLATFORMS.map(
  (platform) => [platform, handleField(platform)] as const,
);

export function switchesOn(fields: readonly ShareField[]): CardSwitches {
  return Object.fromEntries(fields.map((field) => [field, true]));
}

export const ALL_ON = switchesOn(SHARE_FIELDS);

/** Gathers stored `card` records, and one code's `share` records, into a card. */
export function assembleCard(
  records: Iterable<{ type: string; id: string; payload?: unknown }>,
  codeId: string = MAIN_CODE_ID,
): Card {
  const values: Record<string, unknown> = {};
  const switches: CardSwitches = {};
  for (const { type, id, payload } of records) {
    if (!payload) continue;
    if (type === "card") values[id] = (payload as { value: unknown }).value;
    const key = type === "share" ? parseSwitchId(id) : undefined;
    if (key?.codeId === codeId) switches[key.field] = (payload as { on: boolean }).on;
  }
  return { values, switches };
}

/**
 * The one rule for what a card gives away: the preview, a scan and a swap all come from it.
 * A card with no name gives nothing. `atMost` can hold a field back, but never adds one.
 */
export function shareCard(
  ownerId: string,
  { values, switches }: Card,
  atMost: readonly ShareField[] = SHARE_FIELDS,
): SharedCard | null {
  if (!values.displayName) return null;
  const ifOn = <F extends ShareField>(field: F): CardValues[F] | undefined =>
    switches[field] && atMost.includes(field) ? values[field] : undefined;
  const phone = ifOn("phone");
  const email = ifOn("email");
  const city = ifOn("city");
  const birthday = ifOn("birthday");
  return {
    ownerId,
    displayName: values.displayName,
    ...(phone && { phone }),
    ...(email && { email }),
    ...(city && { city }),
    ...(birthday && { birthday }),
    handles: HANDLE_FIELDS.flatMap(([platform, field]) => {
      const handle = ifOn(field);
      return handle ? [{ platform, ...handle }] : [];
    }),
  };
}

/** The values that a shared card holds, so that `shareCard` can filter it again. */
export function sharedValues({ ownerId: _ownerId, handles, ...plain }: SharedCard): CardValues {
  const values: CardValues = plain;
  for (const { platform, ...handle } of handles) values[handleField(platform)] = handle;
  return values;
}
