import { LIMITS } from "@/protocol/limits";
import type { ErrorCode } from "@/protocol/errors";
import { MAX_JSON_VALUES } from "@/server/http/jsonBodies";

import { answer, cardValue, people, person, share, times } from "./changes";

const PUSH = "POST /sync/push";
const SWAP = `POST /cards/${"A".repeat(22)}/swap`;
const ROUTES_WITH_BODIES = [
  "POST /auth/otp/request",
  "POST /auth/otp/verify",
  "POST /auth/passkey/register",
  "POST /auth/passkey/login",
  "POST /auth/sign-out",
  PUSH,
  SWAP,
];

export const nested = (depth: number) => "[".repeat(depth) + "]".repeat(depth);

type BadRequest = [name: string, route: string, body: unknown, code: ErrorCode];

const noise = {
  clientDataJSON: "e30",
  attestationObject: "\0",
  authenticatorData: "",
  signature: "",
};
const credential = (id: string) => ({
  credential: { id, rawId: id, type: "public-key", response: noise },
});

/** Requests that are refused whole. */
export const BAD_REQUESTS: BadRequest[] = [
  ...ROUTES_WITH_BODIES.flatMap((route): BadRequest[] => [
    ["broken JSON", route, '{"email":', "bad_request"],
    ["null", route, "null", "bad_request"],
    ["a number", route, "7", "bad_request"],
    ["deep nesting", route, nested(30_000), "bad_request"],
  ]),
  ...[
    7,
    "",
    "ana",
    "a\0@example.com",
    "\ud800@example.com",
    "a@example.com, b@example.com",
    "a@example.com\r\nBcc: b@example.com",
    `${"a".repeat(300)}@example.com`,
  ].map((email): BadRequest => [
    `the address ${JSON.stringify(email).slice(0, 40)}`,
    "POST /auth/otp/request",
    { email },
    "bad_request",
  ]),
  ...["-1", "1.5", "abc", "1e30", "%00", "1&since=2"].map((since): BadRequest => [
    "no such cursor",
    `GET /sync/pull?since=${since}`,
    undefined,
    "bad_request",
  ]),
  [
    "a number for a code",
    "POST /auth/otp/verify",
    { email: "a@example.com", code: 1 },
    "bad_request",
  ],
  [
    "NUL for a code",
    "POST /auth/otp/verify",
    { email: "a@example.com", code: "\0" },
    "code_expired",
  ],
  [
    "an attempt that is no UUID",
    "POST /auth/otp/verify",
    { email: "a@example.com", code: "1", attemptId: "1" },
    "bad_request",
  ],
  ["a huge body", "POST /auth/otp/verify", { code: "1".repeat(100_000) }, "too_large"],
  ["noise", "POST /auth/passkey/register", credential("AAAA"), "passkey_refused"],
  ["NUL in an id", "POST /auth/passkey/login", credential("\0"), "bad_request"],
  ["NUL for an id", "DELETE /auth/passkeys/%00", undefined, "bad_request"],
  ["a word for a flag", "POST /auth/sign-out", { others: "yes" }, "bad_request"],
  ["an id that is no UUID", SWAP, { id: "1" }, "bad_request"],
  ["no body", PUSH, undefined, "bad_request"],
  ["no list", PUSH, { changes: {} }, "bad_request"],
  ["text for a cursor", PUSH, { changes: [], since: "1" }, "bad_request"],
  ["501 changes", PUSH, { changes: people(LIMITS.pushChanges + 1) }, "too_large"],
  ["over 2 MB", PUSH, { changes: people(400, { notes: "李".repeat(2000) }) }, "too_large"],
  ["too many values", PUSH, { changes: [times(MAX_JSON_VALUES, () => 0)] }, "too_large"],
  ["no such route", "GET /users", undefined, "route_not_found"],
  ["a path that can't be decoded", "GET /%E0%A4", undefined, "bad_request"],
];

const tooMany = (item: unknown) => times(LIMITS.listItems + 1, () => item);

/** Changes that are rejected alone. */
export const BAD_CHANGES: [name: string, change: unknown][] = [
  ["null", null],
  ["a list", []],
  ["a number for a name", person({ firstName: 7 })],
  ["no payload", { ...person(), payload: null }],
  ["NUL in text", person({ notes: "a\0b" })],
  ["NUL in an id", person({}, "\0")],
  ["half a surrogate pair", cardValue("city", "a\ud83d")],
  ["30 February as a met date", person({ metDate: "2026-02-30" })],
  ["30 February as a stamp", { ...person(), updatedAt: "2026-02-30T00:00:00.000Z" }],
  ["a stamp that is not in UTC", { ...person(), updatedAt: "2026-02-01T00:00:00.000+01:00" }],
  ["31 April as a birthday", cardValue("birthday", { day: 31, month: 4 })],
  ["a birth year to come", person({ birthdayDay: 1, birthdayMonth: 1, birthdayYear: 9999 })],
  ["141 characters of how-met", person({ howMet: "a".repeat(141) })],
  ["2,001 characters of notes", person({ notes: "a".repeat(2001) })],
  ["201 tags", person({ tags: tooMany("a") })],
  ["201 phones", person({ phones: tooMany({ label: "", number: "1" }) })],
  ["201 emails", person({ emails: tooMany({ label: "", address: "a@example.com" }) })],
  ["201 handles", person({ handles: tooMany({ platform: "x", username: "a" }) })],
  ["a person over 64 kB", person({ tags: times(200, () => "🧗".repeat(100)) })],
  ["a link that is not http", cardValue("handle:other", { username: "a", url: "javascript:a()" })],
  ["a token for a card field", { ...cardValue("city", "A".repeat(22)), id: "currentToken" }],
  ["a built-in name for a card field", { ...cardValue("city", "a"), id: "constructor" }],
  ["a switch for the name", { ...share("city", false), id: "displayName" }],
  ["a word for a switch", { ...share("city", true), payload: { on: "false" } }],
  ["a swap id that is no UUID", answer("1", "accepted")],
];
