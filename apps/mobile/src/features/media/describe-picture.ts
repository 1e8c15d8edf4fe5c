import type { PostMedia } from "@larder/contract";

/** What a screen reader says for one of several pictures. */
export function describePicture(pictures: Pick<PostMedia, "alt">[], index: number): string {
  return pictures[index]?.alt || (pictures.length > 1 ? `Picture ${index + 1} of ${pictures.length}` : "Picture");
}
