import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { pino, type DestinationStream, type Logger } from "pino";
import type { Settings } from "./settings";

const jsonString = /"(?:[^"\\]|\\.)*"/g;
const emailAddress = /[^\s"\\<>]{1,64}(@|%40)[\w-]+(\.[\w-]+)*\.[a-z]{2,}/gi;
const secret = /(?<![\w-])[\w-]{43}(?![\w-])/g;

/** JSON lines that hold no token, sign-in code, e-mail address or text that a user wrote. */
export function createLog({ LOG_LEVEL }: Pick<Settings, "LOG_LEVEL">, destination?: DestinationStream): Logger {
  return pino(
    {
      level: LOG_LEVEL,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: safePartsOf, req: describeRequest },
      hooks: {
        // Given only an error, pino would use its message as the line's.
        logMethod(args, write) {
          const [first, message] = args as unknown[];
          const error = first instanceof Error ? first : (first as { err?: Error } | undefined)?.err;
          const isOwnMessage = error instanceof Error && (message ?? error.message) === error.message;
          write.apply(this, isOwnMessage ? [first as object, "An error occurred"] : args);
        },
        // For what libraries put in their messages.
        streamWrite: (line) => line.replace(jsonString, (text) => JSON.stringify(mask(JSON.parse(text)))),
      },
    },
    destination,
  );
}

function mask(text: string): string {
  return text.replace(emailAddress, "[e-mail]").replace(secret, "[secret]");
}

/** The route's pattern, never the address: invitation tokens and search text travel in addresses. */
function describeRequest({ method, routeOptions }: FastifyRequest): object {
  return { method, route: routeOptions?.url };
}

/** Drizzle's message lists the statement's parameters, and PostgreSQL quotes the values that it refuses. */
function safePartsOf(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { code, table, column, constraint } = error as Error & Record<string, unknown>;
  const isQuery = error instanceof DrizzleQueryError;
  return {
    type: error.constructor.name,
    message: isQuery ? error.query.slice(0, 1_000) : error.message.replace(/".*"|\b\d{6}\b/gs, "…"),
    code,
    table,
    column,
    constraint,
    stack: error.stack?.replace(error.message, "").match(/(?<=^\s+at ).*/gm),
    cause: error.cause ? safePartsOf(error.cause) : undefined,
  };
}
