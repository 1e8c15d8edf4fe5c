import path from "node:path";
import { z } from "zod";
import { StartError } from "./errors";

function rate(standard: number): z.ZodDefault<z.ZodCoercedNumber> {
  return z.coerce.number().int().positive().default(standard);
}

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATA_DIR: z.string().default("data"),
  MEDIA_DIR: z.string().optional(),
  DATABASE_URL: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("warn"),
  REQUESTS_PER_MINUTE: rate(3_000),
  SIGN_IN_STARTS_PER_MINUTE: rate(120),
  CODES_PER_QUARTER_HOUR: rate(5),
  WRONG_CODES_PER_EMAIL: rate(20),
  WRONG_CODES_PER_ADDRESS: rate(100),
  INVITATIONS_PER_DAY: rate(50),
  UPLOAD_MEGABYTES_PER_DAY: rate(2_048),
});

export type Settings = z.output<typeof environment> & { PUBLIC_URL: string; MEDIA_DIR: string };

export function readSettings(env: Record<string, string | undefined>): Settings {
  const parsed = environment.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new StartError(`These settings are not valid:\n${z.prettifyError(parsed.error)}`);
  }
  const { PORT, PUBLIC_URL, DATA_DIR, MEDIA_DIR } = parsed.data;
  return {
    ...parsed.data,
    PUBLIC_URL: new URL(PUBLIC_URL ?? `http://localhost:${PORT}`).origin,
    DATA_DIR: path.resolve(DATA_DIR),
    MEDIA_DIR: path.resolve(MEDIA_DIR ?? path.join(DATA_DIR, "media")),
  };
}
