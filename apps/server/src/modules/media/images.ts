import { writeFile } from "node:fs/promises";
import path from "node:path";
import { imageSizes, limits, sizedUrl, type ImageSize, type StoredMedia } from "@larder/contract";
import sharp, { type ResizeOptions } from "sharp";
import { invalid } from "../../platform/errors";

// Each upload is read once, so libvips' cache would only hold memory and open files.
sharp.cache(false);

function within(edge: number): ResizeOptions {
  return { width: edge, height: edge, fit: "inside", withoutEnlargement: true };
}

function unreadable(): never {
  throw invalid({ file: "This picture is damaged and cannot be read. Choose another." });
}

/** Writes the picture upright and within the size limit, with its smaller copies. Only pixels are carried over. */
export async function convertImage(source: string, folder: string, name: string): Promise<StoredMedia> {
  const original = sharp(source, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { width, height, hasAlpha } = await original.metadata().catch(unreadable);
  if (width * height > limits.imagePixels) {
    throw invalid({ file: `A picture can have at most ${limits.imagePixels / 1_000_000} megapixels.` });
  }
  const { data, info } = await original
    .resize(within(limits.imageLongEdge))
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);

  const pixels = sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  const url = `/media/${name}.${hasAlpha ? "webp" : "jpg"}`;
  const versions = [
    { url, image: hasAlpha ? pixels.clone().webp({ quality: 85, effort: 2 }) : pixels.clone().jpeg({ quality: 85 }) },
    ...Object.entries(imageSizes).map(([size, edge]) => ({
      url: sizedUrl(url, size as ImageSize),
      image: pixels.clone().resize(within(edge)).webp({ quality: 80, effort: 2 }),
    })),
  ];
  for (const version of versions) {
    await writeFile(path.join(folder, path.basename(version.url)), await version.image.toBuffer());
  }
  return { url, kind: "image", width: info.width, height: info.height };
}
