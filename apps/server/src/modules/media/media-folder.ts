import { mkdir, mkdtemp, open, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import { imageSizes, sizedUrl, type ImageSize, type StoredMedia } from "@larder/contract";

/** Inside the media folder, so that a finished file moves into place by a rename. It is never served. */
const incoming = ".incoming";

/** The names of an upload's files: itself and, for an image, its smaller copies. */
export function fileNamesOf(url: StoredMedia["url"]): string[] {
  const copies = url.endsWith(".mp4") ? [] : Object.keys(imageSizes).map((size) => sizedUrl(url, size as ImageSize));
  return [url, ...copies].map((each) => path.basename(each));
}

/** Lends `run` a folder to work in. */
export async function withScratchFolder<Result>(
  mediaDir: string,
  run: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(path.join(mediaDir, incoming), { recursive: true });
  const folder = await mkdtemp(path.join(mediaDir, incoming, "upload-"));
  try {
    return await run(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

async function sync(entry: string, mode: "r" | "r+"): Promise<void> {
  const handle = await open(entry, mode);
  await handle.sync().finally(() => handle.close());
}

/** Moves an upload's files into place. Once this returns, they survive a power cut. */
export async function publishFiles(mediaDir: string, scratch: string, url: string): Promise<void> {
  await Promise.all(
    fileNamesOf(url).map(async (name) => {
      await sync(path.join(scratch, name), "r+");
      await rename(path.join(scratch, name), path.join(mediaDir, name));
    }),
  );
  // Windows cannot sync a folder.
  if (process.platform !== "win32") {
    await sync(mediaDir, "r");
  }
}

export async function removeFiles(mediaDir: string, urls: string[]): Promise<void> {
  for (const name of urls.flatMap(fileNamesOf)) {
    await rm(path.join(mediaDir, name), { force: true });
  }
}

/** Clears what uploads that were cut off by a crash left behind. */
export async function clearAbandonedUploads(mediaDir: string, before: string): Promise<void> {
  const root = path.join(mediaDir, incoming);
  await mkdir(root, { recursive: true });
  for (const name of await readdir(root)) {
    // An upload that has just ended has taken its folder away.
    const details = await stat(path.join(root, name)).catch(() => undefined);
    if (details && details.mtime.toISOString() < before) {
      await rm(path.join(root, name), { recursive: true, force: true });
    }
  }
}
