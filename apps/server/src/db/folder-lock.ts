import { open } from "node:fs/promises";
import path from "node:path";
import { tryLock } from "fs-native-extensions";
import { StartError } from "../platform/errors";

/**
 * Two processes on one folder lose commits. The operating system holds this lock, so it ends the moment its process
 * does, and never while that process is only busy or paused.
 */
export async function lockFolder(dataDir: string): Promise<() => Promise<void>> {
  const file = await open(path.join(dataDir, "database.lock"), "a");
  if (!tryLock(file.fd)) {
    await file.close();
    throw new StartError(`Another Larder process is using ${dataDir}. Stop it, or choose another DATA_DIR.`);
  }
  return () => file.close();
}
