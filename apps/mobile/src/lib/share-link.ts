import { Share } from "react-native";
import { serverAddress } from "./server-address";

/** Offers a line of text and the link to a page of the app through the system's share sheet. */
export async function shareLink(text: string, path: string): Promise<void> {
  await Share.share({ message: `${text}\n${serverAddress()}${path}` });
}
