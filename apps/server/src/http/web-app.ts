import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { bundledPath } from "../bundled-path";
import { notFound } from "../platform/errors";

const hashedFile = /^\/(_expo\/static|assets)\//;
const notAPage = /^\/(api|media|_expo|assets|\.well-known)(\/|$)|^\/(index\.html)?$/;

/** Serves the web build, with the compressed copies made by the build. Any other page belongs to the app's router. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: bundledPath("web"),
    suppressWarning: true,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply) {
      reply.header(
        "cache-control",
        hashedFile.test(reply.request.url) ? "public, max-age=31536000, immutable" : "no-cache",
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const [pathname = ""] = request.url.split("?");
    if (!["GET", "HEAD"].includes(request.method) || notAPage.test(pathname)) {
      throw notFound("address");
    }
    return reply.sendFile("index.html");
  });
}
