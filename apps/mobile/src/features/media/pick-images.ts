import { limits } from "@larder/contract";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import type { LocalFile } from "@/src/lib/transport";

export type LocalImage = LocalFile & { width: number; height: number };

export type Picked = { status: "picked"; images: LocalImage[] } | { status: "cancelled" | "denied" | "failed" };

const JPEG_QUALITY = 0.88;

/** Logos and cut-outs come in these. As JPEG, their clear ground would turn black. */
const mayBeTransparent = /^image\/(png|webp|gif|svg)/;

/** Asks for photo access, lets the user choose up to `limit` pictures, and makes each ready to upload. */
export async function pickImages(limit: number): Promise<Picked> {
  try {
    if (!(await requestMediaLibraryPermissionsAsync()).granted) {
      return { status: "denied" };
    }
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    if (!assets) {
      return { status: "cancelled" };
    }
    // One at a time, since a decoded photo takes tens of megabytes.
    const images: LocalImage[] = [];
    for (const { uri, mimeType = "" } of assets.slice(0, limit)) {
      images.push(await shrinkImage(uri, mayBeTransparent.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG));
    }
    return { status: "picked", images };
  } catch {
    return { status: "failed" };
  }
}

/** Re-encodes, which also converts HEIC, at no more than the long-edge limit. */
export async function shrinkImage(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
  format = SaveFormat.JPEG,
): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(source);
  // Measured after decoding, because a picker's width and height can ignore the photo's orientation.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > limits.imageLongEdge) {
    const edge = image.width >= image.height ? "width" : "height";
    image.release();
    image = await context.resize({ [edge]: limits.imageLongEdge }).renderAsync();
  }
  const saved = await image.saveAsync({ format, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return {
    uri: saved.uri,
    width: saved.width,
    height: saved.height,
    name: `photo.${format}`,
    mimeType: `image/${format}`,
  };
}
