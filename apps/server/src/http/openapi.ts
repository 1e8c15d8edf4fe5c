import swagger from "@fastify/swagger";
import type { Route } from "@larder/contract";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";

/** Serves `/api/openapi.json` for the routes that are mounted after this. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Larder API", version: "1" },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform(operation) {
      const { route } = (operation.route.config ?? {}) as { route?: Route };
      const schema = route ? { ...operation.schema, ...documentation(route) } : { hide: true };
      return jsonSchemaTransform({ ...operation, schema });
    },
  });
  app.get("/api/openapi.json", () => app.swagger());
}

function documentation({ name, summary, access, idempotent, upload }: Route): object {
  return {
    operationId: name,
    summary,
    description: `Access: ${access}.`,
    security: access === "public" ? [] : [{ session: [] }],
    headers: z.object({
      ...(access !== "public" && { "X-Company-Id": z.guid().optional() }),
      ...(idempotent && { "Idempotency-Key": z.string().optional() }),
    }),
    ...(upload && { consumes: ["multipart/form-data"], body: z.object({ file: z.file() }) }),
  };
}
