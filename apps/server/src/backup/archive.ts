import { readFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { StartError } from "../platform/errors";

const manifest = z.object({
  format: z.literal(1),
  madeAt: z.string(),
  /** How many migrations the database had had. */
  migrations: z.int().positive(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.int() })),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
  media: z.object({ files: z.int(), bytes: z.int() }),
});
export type Manifest = z.output<typeof manifest>;

/**
 * A backup is a folder. Each table is a gzipped file with one row per line: a JSON array of its values as PostgreSQL
 * prints them, which every engine and version reads back exactly.
 */
export function archiveAt(folder: string): { manifest: string; media: string; table: (name: string) => string } {
  return {
    manifest: path.join(folder, "manifest.json"),
    media: path.join(folder, "media"),
    table: (name) => path.join(folder, `${encodeURIComponent(name)}.jsonl.gz`),
  };
}

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifest.parse(JSON.parse(await readFile(archiveAt(folder).manifest, "utf8")));
  } catch {
    throw new StartError(`${folder} is not a backup that this Larder can read.`);
  }
}
