import { clear, del, get, set } from "idb-keyval";

// A blob address dies with its page, so a draft's files are copied into IndexedDB under their first address.
// Where that is full or forbidden they last until the page closes, and the draft then asks for them again.

const readable = new Map<string, string>();

export async function holdFile(uri: string): Promise<void> {
  readable.set(uri, uri);
  await set(uri, await (await fetch(uri)).blob()).catch(() => undefined);
}

/** Where a file that was held can be read now, or null if it is gone. */
export async function reopenFile(uri: string): Promise<string | null> {
  const blob = readable.has(uri) ? undefined : await get<Blob>(uri).catch(() => undefined);
  if (blob) {
    readable.set(uri, URL.createObjectURL(blob));
  }
  return readable.get(uri) ?? null;
}

export async function releaseFile(uri: string): Promise<void> {
  URL.revokeObjectURL(readable.get(uri) ?? uri);
  readable.delete(uri);
  await del(uri).catch(() => undefined);
}

export async function releaseAllFiles(): Promise<void> {
  await clear().catch(() => undefined);
}
