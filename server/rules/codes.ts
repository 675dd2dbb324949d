import { SHARE_FIELDS } from "@/protocol/card";
import type { Change } from "@/protocol/changes";
import {
  hasEnded,
  MAIN_CODE_ID,
  MOST_CODES,
  MOST_CODES_EVER,
  type Code,
  type CodeRequest,
  type SwitchKey,
} from "@/protocol/codes";

import { ApiError } from "../errors";
import { newCardToken } from "../secrets";

/** What the server holds under one code id. */
interface HeldCode {
  id: string;
  /** Null once it has been removed, and absent if it was never made. */
  code: Code | null | undefined;
  /** How many codes the user has. */
  count: number;
  /** The same, with the removed ones. */
  countEver: number;
}

/** Gives the code to store, null to remove it, or the held one itself to leave it alone. */
export type CodeRule = (held: HeldCode) => HeldCode["code"];

export function newCode(name: string, now: number): Code {
  const createdAt = new Date(now).toISOString();
  return {
    name,
    createdAt,
    changedAt: createdAt,
    revision: 0,
    token: newCardToken(),
    tokenCreatedAt: createdAt,
    endsAt: null,
    ended: false,
  };
}

function nextStamp({ changedAt }: Code, now: number): string {
  return new Date(Math.max(now, Date.parse(changedAt) + 1)).toISOString();
}

function changed(code: Code, change: Partial<Code>, now: number): Code {
  return { ...code, ...change, changedAt: nextStamp(code, now) };
}

/** An end that is still to come holds for the new token too. */
export function withNewToken(code: Code, now: number): Code {
  const fresh = { token: newCardToken(), tokenCreatedAt: nextStamp(code, now), ended: false };
  const endsAt = hasEnded(code, now) ? null : code.endsAt;
  return changed(code, { ...fresh, endsAt, revision: code.revision + 1 }, now);
}

/** Writes down an end that has passed, so that a clock that steps back can't undo it. */
export function withEndNoted(code: Code, now: number): Code {
  return hasEnded(code, now) && !code.ended ? changed(code, { ended: true }, now) : code;
}

function afterRequest(code: Code, request: CodeRequest, now: number): Code | null {
  if ("revision" in request && request.revision !== code.revision) return code;
  if ("token" in request && request.token !== code.token) return code;
  const revision = code.revision + 1;
  switch (request.action) {
    case "create":
      return code;
    case "rename":
      return changed(code, { name: request.name, revision }, now);
    case "setEnd":
      return hasEnded(code, now) ? code : changed(code, { endsAt: request.endsAt, revision }, now);
    case "regenerate":
      return withNewToken(code, now);
    case "remove":
      return null;
  }
}

export function ruleFor(request: CodeRequest, now: number): CodeRule {
  return ({ id, code, count, countEver }) => {
    if (request.action === "remove" && id === MAIN_CODE_ID) {
      throw new ApiError("bad_request", { message: "Your first code can't be removed." });
    }
    if (request.action === "create" && code === undefined) {
      if (countEver >= MOST_CODES_EVER) {
        const message =
          "You have made 1,000 codes, which is the most. Rename and regenerate one instead.";
        throw new ApiError("too_many_codes", { message });
      }
      if (count >= MOST_CODES) throw new ApiError("too_many_codes");
      return newCode(request.name, now);
    }
    const next = code && afterRequest(code, request, now);
    return next && withEndNoted(next, now);
  };
}

/** The record by which the user's phones learn of a code. */
export function codeRecord(id: string, code: Code): Change {
  return { type: "code", id, updatedAt: code.changedAt, deleted: false, payload: code };
}

interface CodePlan {
  /** As it is afterwards. */
  code: Code | null;
  /** Absent if nothing changes. */
  record?: Change;
  /** The switches that go with a removed code. */
  switchedOff: SwitchKey[];
}

export function planCodeChange(held: HeldCode, rule: CodeRule): CodePlan {
  const { id, code: before } = held;
  const code = rule(held) ?? null;
  if (code && code !== before) return { code, record: codeRecord(id, code), switchedOff: [] };
  if (code || !before) return { code, switchedOff: [] };
  return {
    code,
    record: { ...codeRecord(id, before), deleted: true, payload: null },
    switchedOff: SHARE_FIELDS.map((field) => ({ codeId: id, field })),
  };
}
