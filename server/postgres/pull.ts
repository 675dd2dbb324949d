import { liveTokenOf, type Code } from "@/protocol/codes";
import { LIMITS } from "@/protocol/limits";
import type { PullQuery } from "@/protocol/sync";

import type { PullPage } from "../store/records";
import { MAIN_CODE } from "./codes";
import type { Query } from "./database";
import { INBOX_VERSION } from "./swaps";
import { ownRow } from "./users";

interface PageRow {
  main_code: Code;
  counter: string;
  epoch: string;
  inbox_version: string;
  changes: string | null;
  last_seq: string | null;
  is_cut: boolean | null;
}

/** What a change takes up around its payload. */
const ENVELOPE_BYTES = 150;

/** The first of `rows` as JSON, up to `$2` bytes. Payloads are handed on unparsed. */
function pageOf(rows: string): string {
  return `
    SELECT max(seq) FILTER (WHERE fits) AS last_seq, bool_or(NOT fits) AS is_cut, string_agg(
      concat(
        '{"type":', to_json(type), ',"id":', to_json(id), ',"updatedAt":', to_json(updated_at),
        ',"version":"' || version || '"',
        ',"deleted":', to_json(payload IS NULL), ',"payload":', coalesce(payload, 'null'), '}'
      ),
      ',' ORDER BY seq
    ) FILTER (WHERE fits) AS changes
    FROM (
      SELECT type, id, updated_at, version, payload, seq, row_number() OVER running = 1 OR (
        row_number() OVER running <= ${LIMITS.pullChanges} AND
        sum(coalesce(octet_length(payload), 0) + ${ENVELOPE_BYTES}) OVER running <= $2
      ) AS fits
      FROM (${rows}) AS candidates
      WINDOW running AS (ORDER BY seq ROWS UNBOUNDED PRECEDING)
    ) AS measured`;
}

// Given the number, a planner that takes the book to be smaller would sort all of it.
const FIRST_ROWS = "ORDER BY seq LIMIT (SELECT $3::integer)";

/** One statement, so that the changes, the counter and the token are of one moment. */
function pullOf(rows: string): string {
  return `
    SELECT counter, epoch, ${INBOX_VERSION} AS inbox_version,
      ${MAIN_CODE} AS main_code, page.*
    FROM users, (${pageOf(`${rows} ${FIRST_ROWS}`)}) AS page WHERE users.id = $1`;
}

const AFTER = "SELECT * FROM records WHERE owner_id = $1 AND seq >";
const PULL_ALL = pullOf(`
  (${AFTER} $4 AND (payload IS NOT NULL OR type <> 'person') ${FIRST_ROWS})
  UNION ALL (${AFTER} $5 AND payload IS NULL AND type = 'person' ${FIRST_ROWS})`);
// OFFSET keeps the planner to the small index, where it would step over the whole book in order.
const PULL_WITHOUT_PEOPLE = pullOf(`
  SELECT * FROM (SELECT * FROM records WHERE owner_id = $1 AND type <> 'person' OFFSET 0) AS others
  WHERE seq > $4`);

export async function pullPage(
  query: Query,
  userId: string,
  { since, bytes, deletedSince, people }: PullQuery,
): Promise<PullPage> {
  // One more than can fit, which tells whether the page is the last.
  const rows = Math.min(LIMITS.pullChanges, Math.ceil(bytes / ENVELOPE_BYTES)) + 1;
  const values = [userId, bytes, rows, since];
  const page = ownRow(
    people
      ? await query<PageRow>(PULL_ALL, [...values, Math.max(since, deletedSince)])
      : await query<PageRow>(PULL_WITHOUT_PEOPLE, values),
  );
  return {
    changesJson: `[${page.changes ?? ""}]`,
    cursor: Number(page.is_cut ? page.last_seq : page.counter),
    counter: Number(page.counter),
    epoch: Number(page.epoch),
    inboxVersion: Number(page.inbox_version),
    cardToken: liveTokenOf(page.main_code),
  };
}

const READ_BY_KEYS = pageOf(`
  SELECT held.* FROM unnest($3::text[], $4::text[]) AS wanted (type, id), LATERAL (
    SELECT * FROM records WHERE owner_id = $1 AND type = wanted.type AND id = wanted.id LIMIT 1
  ) AS held`);

export async function readChanges(
  query: Query,
  userId: string,
  keys: { type: string; id: string }[],
  bytes: number,
): Promise<string> {
  const values = [userId, bytes, keys.map(({ type }) => type), keys.map(({ id }) => id)];
  const [page] = await query<PageRow>(READ_BY_KEYS, values);
  return `[${page?.changes ?? ""}]`;
}
