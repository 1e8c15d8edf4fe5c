import { limits } from "@larder/contract";
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from "expo-image-picker";
import { Platform } from "react-native";
import type { LocalFile } from "@/src/lib/transport";
import type { LocalImage } from "./pick-images";
import { cutStill } from "./video-still";

export type PickedVideo =
  | { status: "picked"; video: LocalFile; still: LocalImage | null }
  | { status: "refused"; reason: string }
  | { status: "cancelled" | "denied" };

const MEGABYTE = 1024 * 1024;

/** Lets the user choose one video, and turns away one past the limits before any of it is sent. */
export async function pickVideo(): Promise<PickedVideo> {
  try {
    if (!(await requestMediaLibraryPermissionsAsync()).granted) {
      return { status: "denied" };
    }
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["videos"],
      // iPhones record HEVC, which not every client plays. Android's picker cannot convert.
      videoExportPreset: VideoExportPreset.H264_1280x720,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const [asset] = assets ?? [];
    if (!asset) {
      return { status: "cancelled" };
    }
    const { uri, fileName, fileSize = 0, mimeType, duration } = asset;
    // The picker counts seconds in a browser and milliseconds on a phone.
    const seconds = Math.round((duration ?? 0) / (Platform.OS === "web" ? 1 : 1000));
    if (seconds > limits.videoSeconds) {
      return {
        status: "refused",
        reason: `That video is ${seconds} seconds long. Trim it to ${limits.videoSeconds} or less.`,
      };
    }
    if (fileSize > limits.videoBytes) {
      const [size, limit] = [fileSize, limits.videoBytes].map((bytes) => Math.ceil(bytes / MEGABYTE));
      return { status: "refused", reason: `That video is ${size} MB. Choose one of ${limit} MB or less.` };
    }
    // Whether the file can be played is for the server to say, so a video without a still goes on.
    const still = await cutStill(uri).catch(() => null);
    return { status: "picked", video: { uri, name: fileName ?? "video.mp4", mimeType }, still };
  } catch {
    return { status: "refused", reason: "That file could not be read as a video. Choose an MP4 or MOV." };
  }
}
