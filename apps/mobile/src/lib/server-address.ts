import Constants from "expo-constants";

const DEV_SERVER_PORT = 4000;

/** The server's origin: `EXPO_PUBLIC_SERVER_URL`, or in development the computer that serves the bundle. */
export function serverAddress(): string {
  const devHost = Constants.expoConfig?.hostUri?.split(":")[0];
  const address = process.env.EXPO_PUBLIC_SERVER_URL ?? (devHost && `http://${devHost}:${DEV_SERVER_PORT}`);
  if (!address) {
    throw new Error("Set EXPO_PUBLIC_SERVER_URL to the address of your Larder server, then build again.");
  }
  if (!__DEV__ && !address.startsWith("https://")) {
    throw new Error("A release build needs an https address in EXPO_PUBLIC_SERVER_URL.");
  }
  return address.replace(/\/+$/, "");
}
