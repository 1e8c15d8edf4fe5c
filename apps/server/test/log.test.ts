import { DrizzleQueryError } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createLog } from "../src/platform/log";

function logged(write: (log: ReturnType<typeof createLog>) => void) {
  let line = "";
  write(createLog({ LOG_LEVEL: "debug" }, { write: (text) => void (line += text) }));
  return JSON.parse(line);
}

test("a failed statement is logged with its text and cause, but none of its values", () => {
  const cause = Object.assign(new Error('invalid input syntax for type uuid: "truffles"'), {
    code: "22P02",
    detail: "Failing row contains (truffles)",
  });
  const error = new DrizzleQueryError("select $1", ["truffles\n    at truffles"], cause);
  for (const line of [logged((log) => log.error(error)), logged((log) => log.error({ err: error }, error.message))]) {
    expect(line.err).toMatchObject({ message: "select $1", cause: { code: "22P02" } });
    expect(line.err.stack[0]).toContain("log.test.ts");
    expect(JSON.stringify(line)).not.toContain("truffles");
  }
});

test("a token or address in any message is masked, and the line stays JSON", () => {
  const token = fc
    .uint8Array({ minLength: 32, maxLength: 32 })
    .map((bytes) => Buffer.from(bytes).toString("base64url"));
  const email = fc.emailAddress().filter((address) => /\.[a-z]{2,}$/.test(address));
  fc.assert(
    fc.property(fc.oneof(token, email), fc.constantFrom(" ", "\n", "\t", '"', "\\", "/", "\x01"), (secret, edge) => {
      const { msg } = logged((log) => log.warn({}, `Refused${edge}${secret}${edge}`));
      expect(msg).not.toContain(secret);
    }),
    { seed: 6 },
  );
});
