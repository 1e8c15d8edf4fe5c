import AsyncStorage from "@react-native-async-storage/async-storage";

/** Whose data a stored value is. */
export type Scope = { userId: string; companyId: string };

type Kind = "state" | "cache";

export function storagePrefix(kind: Kind, scope?: Partial<Scope>): string {
  return ["larder", kind, scope?.userId, scope?.companyId].filter(Boolean).join(".") + ".";
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Every stored text under a prefix, by its full key. Storage that cannot be read counts as empty. */
export async function readStored(prefix: string): Promise<Map<string, string>> {
  try {
    const pairs = await AsyncStorage.multiGet(await keysUnder(prefix));
    return new Map(pairs.map(([key, text]) => [key, text ?? ""]));
  } catch {
    return new Map();
  }
}

export async function removeStored(kind: Kind, scope: Partial<Scope>): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(storagePrefix(kind, scope)));
}
