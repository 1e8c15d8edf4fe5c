import * as SecureStore from "expo-secure-store";

const KEY = "larder.token";

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

export function writeToken(token: string | null): Promise<void> {
  return token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY);
}
