/** A request that failed. Status 0 means that no answer came, so a write may or may not have been saved. */
export class RequestError extends Error {
  readonly status: number;
  readonly code: string;
  /** Messages by field path, from a 422. */
  readonly fields: Record<string, string>;
  /** The whole answer, for refusals that carry more than a message. */
  readonly body: unknown;

  constructor(status: number, body: { code: string; message: string; fields?: Record<string, string> }) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.body = body;
  }
}

export function hasStatus(error: unknown, status: number): error is RequestError {
  return error instanceof RequestError && error.status === status;
}

/** Whether sending the same request again could succeed. */
export function isRetryable(error: unknown): boolean {
  return !(error instanceof RequestError) || error.status === 0 || error.status === 429 || error.status >= 500;
}

/** A sentence about a failure that is fit to show. */
export function failureMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : "Something went wrong. Try again.";
}
