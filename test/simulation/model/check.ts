/** Takes note of a broken rule. Throwing instead would be caught by the code under test. */
export type Check = (holds: unknown, rule: string, evidence?: unknown) => void;

export function plain(value: unknown) {
  return JSON.parse(JSON.stringify(value ?? null));
}
