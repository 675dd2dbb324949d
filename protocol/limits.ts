/** Longest text of each kind, in characters. */
export const TEXT_LIMITS = {
  name: 200,
  howMet: 140,
  place: 200,
  notes: 2000,
  label: 100,
  phone: 100,
  email: 254,
  tag: 100,
  username: 200,
  url: 2000,
} as const;

export const LIMITS = {
  /** Each of a person's phones, emails, handles and tags. */
  listItems: 200,
  personBytes: 64_000,
  people: 100_000,
  /** Several times a real book of 100,000. Tombstones count too, by their overhead. */
  bookBytes: 400_000_000,
  recordOverheadBytes: 200,
  pushChanges: 500,
  pushBytes: 2_000_000,
  pullChanges: 1000,
  pullBytes: 1_000_000,
} as const;

/** No text takes more bytes than this for each unit of its length. */
export const MAX_UTF8_BYTES_PER_UNIT = 3;

export function jsonBytes(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** What a value takes up as JSON. */
export function bytesOf(value: unknown): number {
  return jsonBytes(value).length;
}

export const BOOK_FULL_MESSAGE = "Your book is full. It holds up to 100,000 people.";
export const ACCOUNT_FULL_MESSAGE =
  "Your account is full: it holds up to 400 MB. Delete some people to make room.";
