import { File, UploadType } from "expo-file-system";
import type { FileTransfer, RawAnswer } from "./transport";

/** Streams a file from disk as the multipart field `file`. */
export async function sendFile({ url, headers, file, signal, onProgress }: FileTransfer): Promise<RawAnswer> {
  const { status, body } = await new File(file.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    sessionType: "foreground",
    fieldName: "file",
    mimeType: file.mimeType,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  return { status, text: body };
}
