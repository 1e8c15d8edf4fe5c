import { useSyncExternalStore } from "react";
import { toPlainDate } from "@/src/lib/dates";

function everyFewSeconds(check: () => void): () => void {
  const timer = setInterval(check, 5_000);
  return () => clearInterval(timer);
}

/** The local day. It moves on at midnight, while a cart may well be open. */
export function useToday(): string {
  return useSyncExternalStore(everyFewSeconds, () => toPlainDate(new Date()));
}
