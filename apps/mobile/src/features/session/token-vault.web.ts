import AsyncStorage from "@react-native-async-storage/async-storage";

// A browser has no keychain.
const KEY = "larder.token";

export function readToken(): Promise<string | null> {
  return AsyncStorage.getItem(KEY);
}

export function writeToken(token: string | null): Promise<void> {
  return token ? AsyncStorage.setItem(KEY, token) : AsyncStorage.removeItem(KEY);
}
