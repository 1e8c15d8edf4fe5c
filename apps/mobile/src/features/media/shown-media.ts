import type { StoredMedia } from "@larder/contract";

/** A picture or video with what its author added to it. */
export type ShownMedia = StoredMedia & { alt?: string | null; posterUrl?: string | null };

/** What a screen reader says for one of several pictures. */
export function describePicture(pictures: ShownMedia[], index: number): string {
  return pictures[index]?.alt || (pictures.length > 1 ? `Picture ${index + 1} of ${pictures.length}` : "Picture");
}
