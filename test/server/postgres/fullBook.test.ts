import { BOOK_FULL_MESSAGE, LIMITS } from "@/protocol/limits";
import { openDatabase, type Database } from "@/server/postgres/database";
import { createPostgresStore } from "@/server/postgres/store";
import { planPush } from "@/server/rules/push";
import type { Store } from "@/server/store";

import { signUp, type Member } from "../caller";
import { people, person, removal } from "../changes";
import { serverForSuite, startPostgresServer } from "../servers";

const server = serverForSuite(startPostgresServer);
const first = person();
let ana: Member;
let connection: Database;
let costAt100: number;

const write = ({ records }: Store, changes: ReturnType<typeof people>) =>
  records.push(ana.user.id, changes, (state) => planPush(state, changes, Date.now()));

const pageAfter = (since: number) => ({
  since,
  bytes: LIMITS.pullBytes,
  deletedSince: 0,
  people: true,
});

function rowsReadBy(job: (store: Store) => Promise<unknown>): Promise<number> {
  return connection.transaction(async (query) => {
    const store = createPostgresStore({ ...connection, query, transaction: (work) => work(query) });
    const rowsRead = async () => {
      const [row] = await query(
        "SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables WHERE relname = 'records'",
      );
      return Number(row?.count);
    };
    const before = await rowsRead();
    await job(store);
    return (await rowsRead()) - before;
  });
}

/** Of pushing one change, pulling it, and resolving the card. */
const cost = () =>
  rowsReadBy(async (store) => {
    const { counterBefore } = await write(store, [person({}, first.id)]);
    const { cardToken } = await store.records.pull(ana.user.id, pageAfter(counterBefore));
    await store.cards.findByToken(cardToken.token);
  });

/** ANALYZE draws its sample at random. This one holds every record but those that are `missed`. */
const analyzeWithout = (missed: string) =>
  connection.query(`
    BEGIN;
    SET LOCAL default_statistics_target = 1000;
    CREATE TEMPORARY TABLE missed ON COMMIT DROP AS SELECT * FROM records WHERE ${missed};
    DELETE FROM records WHERE ${missed};
    ANALYZE;
    INSERT INTO records TABLE missed;
    COMMIT`);

beforeAll(async () => {
  connection = openDatabase(server.databaseUrl, { max: 1, idleTimeoutMillis: 0 });
  await connection.query("ALTER TABLE records SET (autovacuum_enabled = false)");
  ana = await signUp(server, "Ana", first, ...people(99));
  // Often enough for the connection to settle on plans that suit a small book.
  for (let i = 0; i < 10; i++) costAt100 = await cost();
  for (let i = 0; i < 10; i++) await write(server.store, people((LIMITS.people - 100) / 10));
}, 180_000);
afterAll(() => connection.close());

test("a page of a book that PostgreSQL has no statistics for reads only its own rows", async () => {
  const rows = await rowsReadBy(({ records }) => records.pull(ana.user.id, pageAfter(1000)));
  expect(rows).toBeGreaterThanOrEqual(LIMITS.pullChanges);
  expect(rows).toBeLessThan(2 * LIMITS.pullChanges);
});

test("one change and a scan read no more rows at 100,000 people than at 100", async () => {
  expect(costAt100).toBeGreaterThan(0);
  expect(await cost()).toBeLessThanOrEqual(costAt100);
});

test.each([
  ["every record", "false"],
  ["people alone", "type <> 'person'"],
])("one change and a scan read no more rows with statistics on %s", async (_sample, missed) => {
  await analyzeWithout(missed);
  for (let i = 0; i < 10; i++) expect(await cost()).toBeLessThanOrEqual(costAt100);
});

test("a full book takes edits, and a new person only in place of a deleted one", async () => {
  const { body } = await ana.call("POST /sync/push", { changes: [person()] });
  expect(body.results).toMatchObject([{ status: "rejected", message: BOOK_FULL_MESSAGE }]);
  expect(await ana.push(person({}, first.id), removal(person()), person())).toEqual([
    "applied",
    "applied",
    "rejected",
  ]);
  expect(await ana.push(removal(first), removal(first))).toEqual(["applied", "applied"]);
  expect(await ana.push(person(), person({}, first.id))).toEqual(["applied", "rejected"]);
});

test("the card is pulled ahead of the book without reading the book", async () => {
  const query = { ...pageAfter(0), people: false };
  expect(await rowsReadBy(({ records }) => records.pull(ana.user.id, query))).toBeLessThan(10);
});

test("a new phone's pull steps over none of 100,000 tombstones", async () => {
  await connection.query("UPDATE records SET payload = NULL WHERE type = 'person' AND seq > 20");
  await connection.query("VACUUM records");
  const query = { ...pageAfter(0), deletedSince: Number.MAX_SAFE_INTEGER };
  expect(await rowsReadBy(({ records }) => records.pull(ana.user.id, query))).toBeLessThanOrEqual(
    20,
  );
  const { cursor, counter } = await server.store.records.pull(ana.user.id, query);
  expect(cursor).toBe(counter);
});
