import { StartError } from "./platform/errors";
import { readSettings } from "./platform/settings";
import { createServer } from "./server";

try {
  const server = await createServer(readSettings(process.env));
  console.log(`Larder is running at ${await server.listen()}`);
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => void server.close().then(() => process.exit()));
  }
} catch (error) {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
}
