import type { FastifyInstance } from "fastify";

import { ApiError } from "../errors";

/** Takes JSON alone. An empty body counts as none, whatever type its client names. */
export function acceptJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("remove", "remove");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null)),
  );
  app.addContentTypeParser<string>("*", { parseAs: "string" }, (_request, body, done) =>
    done(body ? new ApiError("bad_request") : null),
  );
}
