import { getRandomBytes } from "expo-crypto";

/** A random `Idempotency-Key`, or id for something that exists only on this device. */
export function newRequestKey(): string {
  // Browsers offer randomUUID only over https, which a phone on the local network lacks.
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
