import { api } from "@larder/contract";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { request } from "@/src/lib/request";
import { pickImages, type LocalImage } from "./pick-images";

export type PictureUpload = { image: LocalImage; progress: number; error?: unknown };

type Options = { onStored: (url: string) => void; onBusyChange?: (busy: boolean) => void };

type Uploads = {
  /** Under way or failed. */
  uploads: PictureUpload[];
  /** Why the last pick gave nothing. */
  problem: "denied" | "failed" | null;
  pick: (limit: number) => Promise<void>;
  send: (image: LocalImage) => Promise<void>;
  drop: (image: LocalImage) => void;
  clearProblem: () => void;
};

export const unreadablePicture = "That file could not be read as a picture. Choose a JPEG or PNG.";

/** Picks pictures for a form field and uploads them in order. A failed one stays until it is retried or dropped. */
export function usePictureUploads({ onStored, onBusyChange }: Options): Uploads {
  const [uploads, setUploads] = useState<PictureUpload[]>([]);
  const [problem, setProblem] = useState<Uploads["problem"]>(null);
  const [dropped] = useState(() => new WeakSet<LocalImage>());
  const latestOnStored = useRef(onStored);
  useLayoutEffect(() => {
    latestOnStored.current = onStored;
  });

  const busy = uploads.length > 0;
  const reportBusy = useEffectEvent((value: boolean) => onBusyChange?.(value));
  useEffect(() => {
    reportBusy(busy);
  }, [busy]);

  function update(next: PictureUpload): void {
    setUploads((all) => all.map((upload) => (upload.image === next.image ? next : upload)));
  }

  function drop(image: LocalImage): void {
    dropped.add(image);
    setUploads((all) => all.filter((upload) => upload.image !== image));
  }

  async function send(image: LocalImage): Promise<void> {
    update({ image, progress: 0 });
    try {
      const { url } = await request(api.uploadMedia, {
        file: image,
        onProgress: (progress) => update({ image, progress }),
      });
      if (!dropped.has(image)) {
        latestOnStored.current(url);
        drop(image);
      }
    } catch (error) {
      update({ image, progress: 0, error });
    }
  }

  async function pick(limit: number): Promise<void> {
    const picked = await pickImages(limit);
    setProblem(picked.status === "denied" || picked.status === "failed" ? picked.status : null);
    const images = picked.status === "picked" ? picked.images : [];
    setUploads((all) => [...all, ...images.map((image) => ({ image, progress: 0 }))]);
    for (const image of images) {
      await send(image);
    }
  }

  return { uploads, problem, pick, send, drop, clearProblem: () => setProblem(null) };
}
