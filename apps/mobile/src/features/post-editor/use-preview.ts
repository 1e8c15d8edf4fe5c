import { useEffect, useState } from "react";
import { reopenFile } from "@/src/lib/held-files";
import type { Attachment } from "./post-draft";

/** The picture that stands for an attachment: the copy on this device while there is one, else the stored one. */
export function usePreview({ kind, main, still }: Attachment): string | null {
  const part = kind === "video" ? still : main;
  const held = part?.file?.uri;
  const [local, setLocal] = useState<string | null>();
  useEffect(() => {
    if (held) {
      void reopenFile(held).then(setLocal);
    }
  }, [held]);
  return held && local !== null ? (local ?? null) : (part?.url ?? null);
}
