import type { FastifyInstance } from "fastify";
import type { Settings } from "../platform/settings";

/** The sign-in page must open in the browser, where the passkeys are. */
const browserOnly = ["/handoff*", "/api/*", "/media/*"];

/** The files by which iOS and Android check that the phone app may open this server's links. */
export function serveAppLinks(app: FastifyInstance, settings: Settings): void {
  const { IOS_APP_IDS, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } = settings;
  if (IOS_APP_IDS.length > 0) {
    const components = [...browserOnly.map((pattern) => ({ "/": pattern, exclude: true })), { "/": "*" }];
    app.get("/.well-known/apple-app-site-association", () => ({
      applinks: { details: [{ appIDs: IOS_APP_IDS, components }] },
    }));
  }
  if (ANDROID_CERT_FINGERPRINTS.length > 0) {
    app.get("/.well-known/assetlinks.json", () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
}
