import type { FastifyInstance } from "fastify";

import { ApiError } from "../errors";

/** A person in a push is six levels deep. */
export const MAX_JSON_DEPTH = 32;
/** The most that 2 MB of valid people can hold is under 300,000. */
export const MAX_JSON_VALUES = 400_000;

/** Checks the structure without building it, which for 2 MB of brackets would hold everyone up. */
function findExcess(json: string): ApiError | undefined {
  let depth = 0;
  let values = 0;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '"') {
      for (at++; at < json.length && json[at] !== '"'; at++) if (json[at] === "\\") at++;
    } else if (character === "]" || character === "}") {
      depth--;
    } else if (character === "[" || character === "{" || character === ",") {
      if (++values > MAX_JSON_VALUES) return new ApiError("too_large");
      if (character !== "," && ++depth > MAX_JSON_DEPTH) {
        return new ApiError("bad_request", { message: "The request is nested too deeply." });
      }
    }
  }
  return undefined;
}

/** Takes JSON alone. An empty body counts as none, whatever type its client names. */
export function acceptJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("remove", "remove");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      if (!body) return done(null);
      const excess = findExcess(body);
      return excess ? done(excess) : parseJson(request, body, done);
    },
  );
  app.addContentTypeParser<string>("*", { parseAs: "string" }, (_request, body, done) =>
    done(body ? new ApiError("bad_request") : null),
  );
}
