import type { FastifyInstance } from "fastify";

/** Takes JSON alone. Clients often name that type on an empty body, which then counts as none. */
export function acceptJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("remove", "remove");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null)),
  );
}
