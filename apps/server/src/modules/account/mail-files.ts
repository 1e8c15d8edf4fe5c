import { existsSync } from "node:fs";
import { readdir, readFile, rm } from "node:fs/promises";
import path from "node:path";
import type { Settings } from "../../platform/settings";

/** Removes the copies of a person's mail that a server without SMTP keeps in its mail folder. */
export async function eraseMailFiles({ DATA_DIR }: Settings, email: string): Promise<void> {
  const folder = path.join(DATA_DIR, "mail");
  const names = existsSync(folder) ? await readdir(folder) : [];
  for (const file of names.filter((name) => name.endsWith(".eml")).map((name) => path.join(folder, name))) {
    if (/^To:\s+<?([^\s>]+)/m.exec(await readFile(file, "utf8"))?.[1] === email) {
      await rm(file);
    }
  }
}
