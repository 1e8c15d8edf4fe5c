import { sizedUrl, type ImageSize } from "@larder/contract";
import { serverAddress } from "./server-address";

/** The loadable address of a stored file, or of one that is still on this device. Lists pass a `size`. */
export function mediaUrl(url: string, size?: ImageSize): string {
  return url.startsWith("/") ? serverAddress() + (size ? sizedUrl(url, size) : url) : url;
}
