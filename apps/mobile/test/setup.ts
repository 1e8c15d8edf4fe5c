import { configure } from "@testing-library/react-native";

// Stand-ins for the phone's own services. Everything above them, and the server, is real.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock("expo-crypto", () => {
  const { createHash, randomBytes, randomFillSync } = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    getRandomBytes: randomBytes,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm.replace("-", "")).update(text).digest(encoding),
  };
});

jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn(), useVideoPlayer: jest.fn(), VideoView: () => null }));

// The platform's calendar is native; this stands where it would, and takes its events.
jest.mock("@react-native-community/datetimepicker", () => jest.requireActual("react-native").View);

// Nothing is laid out here, and a list that measures no height shows no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(2_000),
    measureFirstChildLayout: box(2_000),
    measureItemLayout: box(100),
  };
});

for (const [name, value] of Object.entries(globalThis.nodeNetworking)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
configure({ asyncUtilTimeout: 30_000 });

// Answers from a real server arrive when they will, and cannot be wrapped in act().
const logError = console.error;
console.error = (...args) => {
  if (!/not wrapped in act|not configured to support act/.test(String(args[0]))) {
    logError(...args);
  }
};
