import { serverAddress } from "./server-address";

/** The loadable address of a stored file, or of a file that is still on this device. */
export function mediaUrl(url: string, size: "thumb" | "medium" | "full" = "full"): string {
  return url.startsWith("/") ? `${serverAddress()}${url}${size === "full" ? "" : `?size=${size}`}` : url;
}
