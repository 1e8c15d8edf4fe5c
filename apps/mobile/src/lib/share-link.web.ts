import { setStringAsync } from "expo-clipboard";
import { showToast } from "@/components/ui/toast";
import { serverAddress } from "./server-address";

/** Uses the browser's share sheet. Where there is none, it copies the link. */
export async function shareLink(text: string, path: string): Promise<void> {
  const url = serverAddress() + path;
  try {
    await navigator.share({ text, url });
  } catch (error) {
    if (!(error instanceof DOMException && error.name === "AbortError")) {
      const copied = await setStringAsync(url);
      showToast(copied ? "Link copied" : `Copy this link: ${url}`, copied ? "success" : "info");
    }
  }
}
