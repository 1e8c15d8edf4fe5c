import { serverAddress } from "./server-address";

const testServer = process.env.EXPO_PUBLIC_SERVER_URL;

afterEach(() => {
  process.env.EXPO_PUBLIC_SERVER_URL = testServer;
  globalThis.__DEV__ = true;
});

test("a release build refuses an http server", () => {
  globalThis.__DEV__ = false;
  expect(serverAddress).toThrow(/https/);
  process.env.EXPO_PUBLIC_SERVER_URL = "https://larder.example.com/";
  expect(serverAddress()).toBe("https://larder.example.com");
});
