import { api } from "@larder/contract";
import { create } from "zustand";
import { reopenFile } from "@/src/lib/held-files";
import { request } from "@/src/lib/request";
import { RequestError } from "@/src/lib/request-error";
import { changeAttachments, isStored, savedDraft, type Attachment } from "./post-draft";

export type Upload = { progress: number; error?: unknown };

const useUploadStates = create<Record<string, Upload | undefined>>(() => ({}));
const underWay = new Map<string, { finished: Promise<void>; controller: AbortController }>();
/** One file at a time: on a weak line, six at once would all time out. */
let queue = Promise.resolve();

/** By attachment id, for those that are waiting, being sent or failed. */
export function useUploads(): Record<string, Upload | undefined> {
  return useUploadStates();
}

function report(id: string, upload?: Upload): void {
  useUploadStates.setState(({ [id]: _before, ...rest }) => (upload ? { ...rest, [id]: upload } : rest), true);
}

async function sendPart(slot: string, id: string, name: "main" | "still", signal: AbortSignal): Promise<void> {
  const part = savedDraft(slot)?.attachments.find((attachment) => attachment.id === id)?.[name];
  if (!part || part.url || signal.aborted) {
    return;
  }
  const uri = part.file && (await reopenFile(part.file.uri));
  if (!uri) {
    throw new RequestError(410, {
      code: "file_gone",
      message: "It is no longer on this device. Remove it and add it again.",
    });
  }
  const { url } = await request(api.uploadMedia, {
    file: { ...part.file, uri },
    signal,
    onProgress: name === "main" ? (progress) => report(id, { progress }) : undefined,
  });
  changeAttachments(slot, (attachment) =>
    attachment.id === id ? { ...attachment, [name]: { ...part, url } } : attachment,
  );
}

/** Stores an attachment's files, and goes on if the editor is left. It never rejects: a failure shows in `useUploads`. */
export function upload(slot: string, { id }: Attachment): Promise<void> {
  const running = underWay.get(id);
  if (running) {
    return running.finished;
  }
  const controller = new AbortController();
  report(id, { progress: 0 });
  queue = queue
    .then(() => sendPart(slot, id, "still", controller.signal))
    .then(() => sendPart(slot, id, "main", controller.signal))
    .then(
      () => report(id),
      (error: unknown) => report(id, controller.signal.aborted ? undefined : { progress: 0, error }),
    )
    .finally(() => underWay.delete(id));
  underWay.set(id, { finished: queue, controller });
  return queue;
}

/** Uploads whatever of a draft is not stored yet. */
export async function uploadRest(slot: string): Promise<void> {
  const waiting = savedDraft(slot)?.attachments.filter((attachment) => !isStored(attachment)) ?? [];
  await Promise.all(waiting.map((attachment) => upload(slot, attachment)));
}

export function cancelUpload({ id }: Attachment): void {
  underWay.get(id)?.controller.abort();
  report(id);
}
