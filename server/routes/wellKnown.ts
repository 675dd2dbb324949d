import type { FastifyInstance } from "fastify";

import type { Context } from "../context";
import { OPEN } from "../http/guard";

/** The files by which iOS and Android learn which apps may use this domain's passkeys. */
export async function wellKnownRoutes(app: FastifyInstance, { settings }: Context): Promise<void> {
  app.get("/.well-known/apple-app-site-association", OPEN, async () => ({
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
