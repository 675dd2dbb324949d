import { setImmediate as nextTurn } from "node:timers/promises";

/** The keys, in SQL. Shown how many there are, PostgreSQL would plan the statement every time. */
export const ANY_KEY = "ANY ((SELECT $1::text[])::text[])";

/**
 * Answers all the look-ups of one turn of the event loop with one query, since under load a round
 * trip costs more than a row. It is no cache: the query starts after each of them was asked.
 */
export function batched<Row extends { key: string }>(
  findAll: (keys: string[]) => Promise<Row[]>,
): (key: string) => Promise<Row | undefined> {
  let keys: string[] = [];
  let gathering: Promise<Map<string, Row>> | undefined;

  async function gather(): Promise<Map<string, Row>> {
    await nextTurn();
    const asked = keys;
    keys = [];
    gathering = undefined;
    return new Map((await findAll(asked)).map((row) => [row.key, row]));
  }

  return async (key) => {
    keys.push(key);
    gathering ??= gather();
    return (await gathering).get(key);
  };
}
