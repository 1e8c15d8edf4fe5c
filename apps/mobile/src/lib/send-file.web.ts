import type { FileTransfer, RawAnswer } from "./transport";

/** Sends a picked file as the multipart field `file`. Unlike `fetch`, XMLHttpRequest reports upload progress. */
export async function sendFile({ url, headers, file, signal, onProgress }: FileTransfer): Promise<RawAnswer> {
  const form = new FormData();
  form.append("file", await (await fetch(file.uri, { signal })).blob(), file.name ?? "upload");
  return new Promise((resolve, reject) => {
    const transfer = new XMLHttpRequest();
    transfer.open("POST", url);
    Object.entries(headers).forEach(([name, value]) => transfer.setRequestHeader(name, value));
    transfer.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    transfer.onload = () => resolve({ status: transfer.status, text: transfer.responseText });
    transfer.onerror = transfer.onabort = () => reject(new Error("The upload was cut off."));
    signal.addEventListener("abort", () => transfer.abort());
    transfer.send(form);
  });
}
