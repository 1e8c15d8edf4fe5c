/** A file on this device, as a picker returns it. */
export type LocalFile = { uri: string; name?: string; mimeType?: string };

export type RawAnswer = { status: number; text: string };

export type FileTransfer = {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
};

type JsonTransfer = Pick<FileTransfer, "url" | "headers" | "signal"> & { method: string; body: unknown };

export async function sendJson({ url, method, headers, body, signal }: JsonTransfer): Promise<RawAnswer> {
  const response = await fetch(url, {
    method,
    signal,
    headers: body === undefined ? headers : { ...headers, "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}
