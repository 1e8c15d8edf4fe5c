import type { z } from "zod";
import type { Permission } from "./roles";

/** Who may call a route: anyone, any signed-in user, or a member whose role holds the permission. */
export type Access = "public" | "user" | Permission;

type RouteSpec = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Below `/api`, with `:name` for each entry of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
  /** Honours the `Idempotency-Key` header. */
  idempotent?: true;
  /** Takes multipart form data with the field `file`, in place of a JSON body. */
  upload?: true;
};

export type Route = RouteSpec & { name: string };

type Part = "params" | "query" | "body";

/** One part of a request as the caller writes it. */
export type Sent<R extends Route, P extends Part> = R[P] extends z.ZodType ? z.input<R[P]> : undefined;
/** One part of a request after validation. */
export type Received<R extends Route, P extends Part> = R[P] extends z.ZodType ? z.output<R[P]> : undefined;
export type Answer<R extends Route> = z.output<R["response"]>;

type Named<T> = { [Name in keyof T]: T[Name] & { name: Name } };

export function defineRoutes<const T extends Record<string, RouteSpec>>(specs: T): Named<T> {
  return Object.fromEntries(Object.entries(specs).map(([name, spec]) => [name, { ...spec, name }])) as Named<T>;
}

/** The route's path below `/api`, with its parameters filled in. */
export function fillPath(route: Route, params: Record<string, unknown> = {}): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
