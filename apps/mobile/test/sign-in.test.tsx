import { createHash, randomUUID } from "node:crypto";
import { api, handoffRedirect } from "@larder/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import * as WebBrowser from "expo-web-browser";
import { redirectSystemPath } from "../app/+native-intent";
import { cast, fill, openApp, press, restartApp, signInByCode } from "./app";

jest.mock("expo-web-browser", () => ({ ...jest.requireActual("expo-web-browser"), openAuthSessionAsync: jest.fn() }));

async function everythingStored() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Plays the server's page in the system browser: `answer` turns its query into the query that it returns with. */
function browserAnswers(answer) {
  jest.mocked(WebBrowser.openAuthSessionAsync).mockImplementationOnce(async (address, redirect) => {
    const { origin, pathname, searchParams } = new URL(address);
    expect([origin + pathname, redirect]).toEqual([`${cast.url}/handoff`, handoffRedirect]);
    return {
      type: "success",
      url: `${redirect}?${new URLSearchParams(await answer(Object.fromEntries(searchParams)))}`,
    };
  });
}

test("a new user signs in by code and sets up a company, with the token in the keychain alone", async () => {
  const email = `${randomUUID()}@example.com`;
  await openApp(null);
  await signInByCode(email);
  await press(/Supplier/, "radio");
  await fill("Company name", "Alpine Dairy");
  await fill("VAT number", "IT01234567890");
  await fill("Address", "Via Roma 1, Milano");
  await fill("Phone", "+39 02 1234 5678");
  await press("Create company");
  await press("Company", "tab");
  await screen.findByText(`Owner · ${email}`);

  const token = await SecureStore.getItemAsync("larder.token");
  expect(token).toBeTruthy();
  expect(await everythingStored()).not.toContain(token);

  const app = restartApp();
  await screen.findByText(`Owner · ${email}`);
  expect(app.getPathname()).toBe("/company");
});

test("a deep link survives sign-in, and signing out leaves nothing behind", async () => {
  const chef = await cast.customer();
  const app = await openApp(null, "/account");
  await signInByCode(chef.email);
  await screen.findByText("Passkeys");
  expect(app.getPathname()).toBe("/account");

  await press("Sign out");
  await screen.findByText("Sign out of Larder?");
  await press("Yes, sign out");
  await screen.findByText("Send code");
  expect(await SecureStore.getItemAsync("larder.token")).toBeNull();
  await waitFor(async () => expect(await everythingStored()).toBe("[]"));
});

test("a passkey sign-in comes back from the browser with a code bound by PKCE", async () => {
  const chef = await cast.customer();
  await openApp(null);
  browserAnswers(async ({ code_challenge, code_challenge_method, state }) => {
    expect(code_challenge_method).toBe("S256");
    return { state, ...(await chef.call(api.startHandoff, { body: { codeChallenge: code_challenge } })) };
  });
  await press("Sign in with a passkey");
  expect(await screen.findByRole("button", { name: /^Profile.*Trattoria Sole/ })).toBeTruthy();
});

test.each([
  ["another phone's challenge", { code_challenge: createHash("sha256").update("other").digest("base64url") }],
  ["another visit's state", { state: "other" }],
])("a hand-off with %s signs nobody in", async (_, swapped) => {
  const chef = await cast.customer();
  await openApp(null);
  browserAnswers(async (query) => {
    const { code_challenge, state } = { ...query, ...swapped };
    return { state, ...(await chef.call(api.startHandoff, { body: { codeChallenge: code_challenge } })) };
  });
  await press("Sign in with a passkey");
  await screen.findByText(/again/i);
  expect(await SecureStore.getItemAsync("larder.token")).toBeNull();
});

test("adding a passkey opens the server's page for this account, with no token in the address", async () => {
  const chef = await cast.customer();
  await openApp(chef, "/account");
  browserAnswers((query) => {
    expect(query).toMatchObject({ intent: "add-passkey", login_hint: chef.email });
    expect(JSON.stringify(query)).not.toContain(chef.token);
    return { state: query.state };
  });
  await press("Add passkey");
  expect(await screen.findByText("Passkey added")).toBeTruthy();
});

test("links from the system become routes, except the return from the sign-in page", () => {
  const routeOf = (path, initial = false) => redirectSystemPath({ path, initial });
  expect(routeOf("https://larder.example.com/share/posts/1")).toBe("/posts/1");
  expect(routeOf("larder://posts/1")).toBe("larder://posts/1");
  expect(routeOf(`${handoffRedirect}?code=1`)).toBeNull();
  expect(routeOf(`${handoffRedirect}?code=1`, true)).toBe("/");
});
