import type { FastifyInstance } from "fastify";
import helmet from "helmet";
import { isBehindTls, type Settings } from "../platform/settings";

// Picked files are previewed, shrunk and read through blob: and data: addresses.
const ownOrPicked = ["'self'", "blob:", "data:"];

export function addSecurityHeaders(app: FastifyInstance, settings: Settings): void {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The barcode reader is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ownOrPicked,
        mediaSrc: ownOrPicked,
        connectSrc: ownOrPicked,
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Other hosts of the operator's domain are not Larder's to bind.
    strictTransportSecurity: isBehindTls(settings) && { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
  app.addHook("onRequest", (request, reply, done) => {
    reply.raw.setHeader("Permissions-Policy", "camera=(self), microphone=(), geolocation=()");
    setHeaders(request.raw, reply.raw, () => done());
  });
}
