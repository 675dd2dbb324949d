import { constants as zlib } from "node:zlib";

import compress from "@fastify/compress";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";

import { checkChange, type Change } from "@/protocol/changes";
import { LIMITS } from "@/protocol/limits";
import type { PushReply, PushResult } from "@/protocol/sync";

import type { Context } from "../context";
import { ApiError, parseRequest } from "../errors";
import { sessionOf } from "../http/guard";
import { impliedSwitchOffs, planPush } from "../rules/push";

const cursorSchema = z.int().min(0);
const pushSchema = z.object({
  changes: z.custom<unknown[]>(Array.isArray, "Send a list of changes."),
  since: cursorSchema.optional(),
});
const pullSchema = z.object({ since: z.coerce.number().pipe(cursorSchema).default(0) });

/** As much of a malformed change as its result can name. */
const nameSchema = z
  .object({ type: z.string().catch(""), id: z.string().catch("") })
  .catch({ type: "", id: "" });

interface Push {
  since: number | undefined;
  changes: Change[];
  /** By their place in the request. */
  malformed: Map<number, PushResult>;
}

function takePush(request: FastifyRequest, now: Date): Push {
  const { changes: inputs, since } = parseRequest(pushSchema, request.body);
  // Parsed junk can be thirty times its size, too much to hold while waiting for the database.
  request.body = undefined;
  if (inputs.length > LIMITS.pushChanges) throw new ApiError("too_large");

  const push: Push = { since, changes: [], malformed: new Map() };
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

export async function syncRoutes(app: FastifyInstance, { store, now }: Context): Promise<void> {
  await app.register(compress, {
    globalDecompression: false,
    encodings: ["br", "gzip"],
    brotliOptions: { params: { [zlib.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 3 },
  });

  app.post("/sync/push", { bodyLimit: LIMITS.pushBytes }, async (request): Promise<PushReply> => {
    const { since, changes, malformed } = takePush(request, new Date(now()));
    const implied = [...impliedSwitchOffs(changes).values()];
    const { results, counterBefore, writes } = await store.records.push(
      sessionOf(request).userId,
      [...changes, ...implied],
      (state) => planPush(state, changes),
    );
    for (const [index, result] of malformed) results.splice(index, 0, result);
    const hasEverything = since === counterBefore && implied.length === 0;
    return { results, ...(hasEverything && { cursor: counterBefore + writes.length }) };
  });

  app.get("/sync/pull", async (request, reply): Promise<string> => {
    const { since } = parseRequest(pullSchema, request.query);
    const page = await store.records.pull(sessionOf(request).userId, since);
    reply.type("application/json");
    return (
      `{"changes":${page.changesJson},"cursor":${page.cursor},"more":${page.more},` +
      `"cardToken":${JSON.stringify(page.cardToken)}}`
    );
  });
}
