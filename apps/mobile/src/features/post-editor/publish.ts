import { api, type Post } from "@larder/contract";
import { z } from "zod";
import { request } from "@/src/lib/request";
import { hasStatus, RequestError } from "@/src/lib/request-error";
import { newRequestKey } from "@/src/lib/request-key";
import { changeAttachments, draftsWritten, isStored, NEW_POST, saveDraft, savedDraft, type Part } from "./post-draft";
import { uploadRest } from "./uploads";

const sweptUploads = z.object({ missingUrls: z.array(z.string()).min(1) });

async function send(slot: string): Promise<Post> {
  await uploadRest(slot);
  const draft = savedDraft(slot);
  if (!draft?.attachments.every(isStored)) {
    const message = "Nothing was published, because a file is not uploaded. Retry it or remove it.";
    throw new RequestError(424, { code: "not_uploaded", message });
  }
  const body = {
    text: draft.text,
    media: draft.attachments.map(({ main, still, alt }) => ({ url: main.url ?? "", stillUrl: still?.url, alt })),
    productIds: draft.products.map(({ id }) => id),
  };
  if (slot !== NEW_POST) {
    return request(api.updatePost, { params: { id: slot }, body });
  }
  const key = draft.key ?? newRequestKey();
  saveDraft(slot, { ...draft, key });
  await draftsWritten();
  return request(api.createPost, { body: { ...body, clientId: key }, idempotencyKey: key });
}

/** Creates or updates the post once all of the draft's files are stored. The draft stays until that is certain. */
export async function publish(slot: string): Promise<Post> {
  try {
    return await send(slot);
  } catch (error) {
    const missing = hasStatus(error, 422) ? sweptUploads.safeParse(error.body).data?.missingUrls : undefined;
    if (!missing) {
      throw error;
    }
    const unstore = (part: Part): Part => (missing.includes(part.url ?? "") ? { ...part, url: null } : part);
    changeAttachments(slot, (each) => ({
      ...each,
      main: unstore(each.main),
      still: each.still && unstore(each.still),
    }));
    return send(slot);
  }
}
