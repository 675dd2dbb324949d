import { randomInt } from "node:crypto";
import { constants as zlib } from "node:zlib";

import compress from "@fastify/compress";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";

import { checkChange, type Change } from "@/protocol/changes";
import { LIMITS } from "@/protocol/limits";
import type { PullQuery, PushResult } from "@/protocol/sync";

import type { Context } from "../context";
import { ApiError, parseRequest } from "../errors";
import { sessionOf } from "../http/guard";
import { planPush, type PushPlan, type PushState } from "../rules/push";

const cursorSchema = z.int().min(0);
const pushSchema = z.object({
  changes: z.custom<unknown[]>(Array.isArray, "Send a list of changes."),
  since: cursorSchema.optional(),
  epoch: cursorSchema.optional(),
});
const queryNumberSchema = z.coerce.number().pipe(cursorSchema);
const pullSchema: z.ZodType<PullQuery> = z.object({
  since: queryNumberSchema.default(0),
  epoch: queryNumberSchema.optional(),
  bytes: queryNumberSchema.pipe(z.int().min(1).max(LIMITS.pullBytes)).default(LIMITS.pullBytes),
  deletedSince: queryNumberSchema.default(0),
  people: z.stringbool().default(true),
});

// An epoch is random, since a count would go back with the backup and be used twice.
const EPOCHS = 2 ** 40;

/** As much of a malformed change as its result can name. */
const nameSchema = z
  .object({ type: z.string().catch(""), id: z.string().catch("") })
  .catch({ type: "", id: "" });

interface Push {
  since: number | undefined;
  epoch: number | undefined;
  changes: Change[];
  /** By their place in the request. */
  malformed: Map<number, PushResult>;
}

function takePush(request: FastifyRequest, now: Date): Push {
  const { changes: inputs, since, epoch } = parseRequest(pushSchema, request.body);
  // Parsed junk can be thirty times its size, too much to hold while waiting for the database.
  request.body = undefined;
  if (inputs.length > LIMITS.pushChanges) throw new ApiError("too_large");

  const push: Push = { since, epoch, changes: [], malformed: new Map() };
  for (const [index, input] of inputs.entries()) {
    const checked = checkChange(input, now);
    if (checked.ok) {
      push.changes.push(checked.change);
    } else {
      const { message } = checked;
      push.malformed.set(index, { ...nameSchema.parse(input), status: "rejected", message });
    }
  }
  return push;
}

/** The push of a phone that is ahead would raise the counter, and so hide that the server went back. */
function refuseIfAhead({ since, epoch }: Push, state: PushState): void {
  if (!since || epoch === undefined) return;
  if (epoch !== state.epoch || since > state.counter) throw new ApiError("cursor_ahead");
}

/** An object's JSON, led by a member that is JSON already. */
function jsonWith(name: string, json: string, rest: object): string {
  return `{"${name}":${json},${JSON.stringify(rest).slice(1)}`;
}

export async function syncRoutes(app: FastifyInstance, { store, now }: Context): Promise<void> {
  await app.register(compress, {
    globalDecompression: false,
    encodings: ["br", "gzip"],
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 3 },
  });

  app.post(
    "/sync/push",
    { bodyLimit: LIMITS.pushBytes },
    async (request, reply): Promise<string> => {
      const { userId } = sessionOf(request);
      const time = new Date(now());
      const push = takePush(request, time);
      const plan = await store.records.push(userId, push.changes, (state): PushPlan => {
        refuseIfAhead(push, state);
        return planPush(state, push.changes, time.getTime());
      });
      const { results, counterBefore, writes, hasNews } = plan;
      const conflicts = results.filter(
        ({ current }, index) => current && current !== push.changes[index]?.base,
      );
      for (const [index, result] of push.malformed) results.splice(index, 0, result);
      const hasEverything = push.since === counterBefore && !hasNews;
      const answer = {
        results,
        now: time,
        ...(hasEverything && { cursor: counterBefore + writes.length }),
      };

      reply.type("application/json");
      if (conflicts.length === 0) return JSON.stringify(answer);
      // The phone sized its push to its link, so a reply of that size gets through too.
      const bytes = Number(request.headers["content-length"]) || LIMITS.pullBytes;
      return jsonWith("conflicts", await store.records.read(userId, conflicts, bytes), answer);
    },
  );

  app.get("/sync/pull", async (request, reply): Promise<string> => {
    const { userId } = sessionOf(request);
    const query = parseRequest(pullSchema, request.query);
    const { changesJson, ...page } = await store.records.pull(userId, query);
    if (query.since > page.counter && query.epoch === page.epoch) {
      page.epoch = randomInt(1, EPOCHS);
      await store.records.startEpoch(userId, page.epoch);
    }
    reply.type("application/json");
    return jsonWith("changes", changesJson, {
      ...page,
      more: page.cursor < page.counter,
      now: new Date(now()),
    });
  });
}
