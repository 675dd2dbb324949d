import { isDeepStrictEqual } from "node:util";

/** One state of one record. The model shares no code with the app or the server. */
export interface Version {
  /** "type/id" */
  key: string;
  stamp: number;
  /** Parsed JSON. Null once deleted. */
  payload: any;
}

/** Takes note of a broken rule. Throwing instead would be caught by the code under test. */
export type Check = (holds: unknown, rule: string, evidence?: unknown) => void;

export function versionOf(change: {
  type: string;
  id: string;
  updatedAt: string;
  payload?: unknown;
}): Version {
  const { type, id, updatedAt, payload } = change;
  return { key: `${type}/${id}`, stamp: Date.parse(updatedAt), payload: plain(payload) };
}

export function plain(value: unknown) {
  return JSON.parse(JSON.stringify(value ?? null));
}

export function includesVersion(versions: Version[], wanted: Version) {
  return versions.some(
    ({ key, stamp, payload }) =>
      stamp === wanted.stamp && key === wanted.key && isDeepStrictEqual(payload, wanted.payload),
  );
}
