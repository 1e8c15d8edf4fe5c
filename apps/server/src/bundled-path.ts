import { fileURLToPath } from "node:url";

/** A folder that ships with the server. `src/` and the built `dist/server/` both sit one level below theirs. */
export function bundledPath(name: "migrations" | "web"): string {
  return fileURLToPath(new URL(`../${name}`, import.meta.url));
}
