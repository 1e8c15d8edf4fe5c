import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { readStored, storagePrefix, type Scope } from "./device-storage";
import { onStoredElsewhere } from "./other-windows";
import { parseJson } from "./parse-json";

export type SavedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the present state is on disk, and rejects if it could not be written. */
  written: () => Promise<void>;
};

let opened: { prefix: string; texts: Map<string, string> } | null = null;
const reloaders = new Map<string, () => void>();

onStoredElsewhere((key, text) => {
  if (opened && key.startsWith(opened.prefix)) {
    opened.texts.set(key, text);
    reloaders.get(key.slice(opened.prefix.length))?.();
  }
});

/**
 * A zustand store of plain data that is saved per user and company, and is loaded before any screen shows.
 * Change it with `setState`. Stored data that `schema` refuses gives way to `initial`.
 */
export function createSavedStore<State extends object>(
  name: string,
  initial: State,
  schema?: z.ZodType<State>,
): SavedStore<State> {
  let reloading = false;
  let lastWrite = Promise.resolve();

  function load(): State {
    const stored = parseJson(opened?.texts.get(opened.prefix + name));
    const merged = { ...initial, ...(typeof stored === "object" && stored) };
    return schema ? (schema.safeParse(merged).data ?? initial) : merged;
  }

  const store = create<State>(load);
  store.subscribe((state) => {
    if (opened && !reloading) {
      lastWrite = AsyncStorage.setItem(opened.prefix + name, JSON.stringify(state));
      // Whoever depends on the write hears of its failure through `written`.
      lastWrite.catch(() => undefined);
    }
  });
  reloaders.set(name, () => {
    reloading = true;
    store.setState(load(), true);
    reloading = false;
  });
  return Object.assign(store, { written: () => lastWrite });
}

/** Reads a scope's saved state, and gives a function that swaps it into every store. */
export async function loadSavedStores(scope: Scope | null): Promise<() => void> {
  const prefix = scope && storagePrefix("state", scope);
  const next = prefix ? { prefix, texts: await readStored(prefix) } : null;
  return () => {
    opened = next;
    reloaders.forEach((reload) => reload());
  };
}
