import { fillPath, type Answer, type Route, type Sent } from "@larder/contract";

export type Input<R extends Route> = {
  params?: Sent<R, "params">;
  query?: Sent<R, "query">;
  body?: Sent<R, "body"> | FormData;
  key?: string;
};

export type Client = ReturnType<typeof createClient>;

/** Calls the API over HTTP as one user acting for one company. */
export function createClient(url: string, token?: string, companyId?: string) {
  /** Gives the status and body, whatever they are. */
  async function attempt<R extends Route>(route: R, { params, query, body, key }: Input<R> = {}) {
    const search = new URLSearchParams(
      Object.entries(query ?? {}).flatMap(([name, value]) =>
        value === undefined || value === null ? [] : [[name, String(value)]],
      ),
    );
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${fillPath(route, params)}?${search}`, {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(companyId && { "x-company-id": companyId }),
        ...(key && { "idempotency-key": key }),
        ...(isJson && { "content-type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, body: await response.json() };
  }

  /** Gives the answer, and throws on a refusal. */
  async function call<R extends Route>(route: R, input?: Input<R>): Promise<Answer<R>> {
    const { status, body } = await attempt(route, input);
    if (status !== 200) {
      throw new Error(`${route.name} answered ${status}: ${JSON.stringify(body)}`);
    }
    return body;
  }

  /** The items of every page of a list. */
  async function all<R extends Route>(route: R, input: Input<R> = {}) {
    const items = [];
    let cursor;
    do {
      const page = await call(route, { ...input, query: { ...input.query, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  return { attempt, call, all };
}

/** The body for a route that takes a file. */
export function fileForm(bytes: Uint8Array | string, name: string, fields: Record<string, string> = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([field, value]) => form.append(field, value));
  form.append("file", new Blob([bytes]), name);
  return form;
}
