import type { FastifyInstance } from "fastify";

import { CARD_PAGE_PATH, PRIVACY_PAGE_PATH } from "@/protocol/links";

import type { Context } from "../context";
import { OPEN } from "../http/guard";
import { cardPage } from "../pages/cardPage";
import { privacyPage } from "../pages/privacyPage";

/** The pages that a browser can open. Each is made once, from the settings alone. */
export async function pageRoutes(app: FastifyInstance, { settings }: Context): Promise<void> {
  const pages = {
    [CARD_PAGE_PATH]: cardPage(settings),
    [PRIVACY_PAGE_PATH]: privacyPage(settings),
  };
  for (const [path, { headers, body }] of Object.entries(pages)) {
    app.get(path, OPEN, (_request, reply) => reply.headers(headers).send(body));
  }
}
