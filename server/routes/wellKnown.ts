import type { FastifyInstance } from "fastify";

import { CARD_PAGE_PATH } from "@/protocol/links";

import type { Context } from "../context";
import { OPEN } from "../http/guard";

/** The files by which iOS and Android learn which apps get this domain's links and passkeys. */
export async function wellKnownRoutes(app: FastifyInstance, { settings }: Context): Promise<void> {
  const cardPage = new URL(settings.publicUrl).pathname.replace(/\/+$/, "") + CARD_PAGE_PATH;
  // A link with no fragment holds no card, so it stays in the browser.
  const components = [{ "/": cardPage, "#": "?*" }];
  app.get("/.well-known/apple-app-site-association", OPEN, async () => ({
    applinks: { details: [{ appIDs: settings.appleAppIds, components }] },
    webcredentials: { apps: settings.appleAppIds },
  }));

  app.get("/.well-known/assetlinks.json", OPEN, async () => {
    if (!settings.androidPackage) return [];
    const relation = [
      "delegate_permission/common.handle_all_urls",
      "delegate_permission/common.get_login_creds",
    ];
    const target = {
      namespace: "android_app",
      package_name: settings.androidPackage,
      sha256_cert_fingerprints: settings.androidCertFingerprints,
    };
    return [{ relation, target }];
  });
}
