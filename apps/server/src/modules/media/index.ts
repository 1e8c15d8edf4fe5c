import multipart from "@fastify/multipart";
import fastifyStatic from "@fastify/static";
import type { Module } from "../../platform/endpoint";
import { removalJobs, sweepMedia } from "./removal";
import { uploadEndpoint } from "./upload";

export { attachMedia } from "./attach-media";
export { eraseUserMedia } from "./removal";

export const mediaModule: Module = {
  endpoints: [uploadEndpoint],
  jobs: removalJobs,
  chores: [sweepMedia],
  async pages(app, newWork) {
    // For every route that takes a file. Each names its own limits when it reads the request.
    await app.register(multipart);
    await app.register(fastifyStatic, {
      root: newWork().settings.MEDIA_DIR,
      prefix: "/media/",
      decorateReply: false,
      allowedPath: (name) => /^\/[0-9a-f]{32}(-\w+)?\.\w+$/.test(name),
      cacheControl: false,
      setHeaders(reply) {
        // The app may be served from another origin than its server, as it is in development.
        reply.headers({
          "cache-control": "private, max-age=31536000, immutable",
          "cross-origin-resource-policy": "cross-origin",
        });
      },
    });
  },
};
