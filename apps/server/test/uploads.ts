import { readFileSync } from "node:fs";
import { api } from "@larder/contract";
import sharp from "sharp";
import { fileForm, type Client } from "./client";

/** A tiny video made with ffmpeg from its test patterns. */
export function videoFixture(name: string) {
  return readFileSync(new URL(`fixtures/${name}`, import.meta.url));
}

export function plainImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: "#c96" } });
}

export async function uploadImage(client: Client, width?: number, height?: number) {
  return client.call(api.uploadMedia, { body: fileForm(await plainImage(width, height).jpeg().toBuffer(), "a.jpg") });
}

export function uploadVideo(client: Client) {
  return client.call(api.uploadMedia, { body: fileForm(videoFixture("portrait-located.mov"), "clip.mov") });
}
