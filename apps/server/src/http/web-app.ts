import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { bundledPath } from "../bundled-path";
import { notFound } from "../platform/errors";

/** Serves the web build. Any other page address belongs to the app's router. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: bundledPath("web"), suppressWarning: true });
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === "GET" && !/^\/(api|media|_expo|assets)\/|^\/(index\.html)?$/.test(request.url);
    if (!isPage) {
      throw notFound("address");
    }
    return reply.sendFile("index.html");
  });
}
