import { File } from "expo-file-system";

// A picked file is already a copy in the app's cache folder, which outlives a restart and which the system tidies.

export async function holdFile(_uri: string): Promise<void> {}

/** Where a file that was held can be read now, or null if it is gone. */
export async function reopenFile(uri: string): Promise<string | null> {
  return new File(uri).exists ? uri : null;
}

export async function releaseFile(_uri: string): Promise<void> {}

export async function releaseAllFiles(): Promise<void> {}
