import { expect, test } from "vitest";
import { phonePlan } from "../../../scripts/phone-plan.mjs";
import { withSmtpDefaults } from "../src/platform/mailer";
import { readSettings } from "../src/platform/settings";

const behindTls = { PUBLIC_URL: "https://larder.example/", SMTP_URL: "smtps://mail.example" };

test("with no settings it serves this computer only, and trusts no proxy", () => {
  expect(readSettings({ PORT: "" })).toMatchObject({
    HOST: "127.0.0.1",
    PUBLIC_URL: "http://localhost:4000",
    TRUSTED_PROXIES: [],
  });
});

test("behind TLS it may listen anywhere", () => {
  expect(readSettings({ ...behindTls, HOST: "0.0.0.0", TRUSTED_PROXIES: "loopback, 10.0.0.0/8" })).toMatchObject({
    PUBLIC_URL: "https://larder.example",
    TRUSTED_PROXIES: ["loopback", "10.0.0.0/8"],
  });
});

test.each([
  [{ HOST: "0.0.0.0" }, "Plain HTTP is only for this computer"],
  [{ HOST: "::" }, "Plain HTTP is only for this computer"],
  [{ PUBLIC_URL: "http://larder.example" }, "Plain HTTP is only for this computer"],
  [{ PUBLIC_URL: "http://127.0.0.1.example" }, "Plain HTTP is only for this computer"],
  [{ PUBLIC_URL: "https://larder.example" }, "needs SMTP_URL"],
  [{ PUBLIC_URL: "larder.example" }, "PUBLIC_URL"],
  [{ ...behindTls, PUBLIC_URL: "https://example.com/larder" }, "without a path"],
  [{ PORT: "eighty" }, "PORT"],
  [{ MAIL_FROM: "Larder" }, "MAIL_FROM"],
  [{ TRUSTED_PROXIES: "true" }, "TRUSTED_PROXIES"],
  [{ TRUSTED_PROXIES: "0.0.0.0/0" }, "forge their address"],
  [{ REQUESTS_PER_MINUTE: "0" }, "REQUESTS_PER_MINUTE"],
])("%o is refused", (env, words) => {
  expect(() => readSettings(env)).toThrow(words);
});

test("a refusal names the setting, not its password", () => {
  const read = () => readSettings({ DATABASE_URL: "mysql://a:hunter2@db", SMTP_URL: "imap://a:hunter2@mail" });
  expect(read).toThrow(/DATABASE_URL.*SMTP_URL/s);
  expect(read).not.toThrow("hunter2");
});

test.each([
  ["smtp://mail.example:587", "true"],
  ["smtp://mail.example?requireTLS=false", "false"],
  ["smtp://localhost", "false"],
])("mail by %s needs TLS: %s", (address, needed) => {
  expect(new URL(withSmtpDefaults(address)).searchParams.get("requireTLS")).toBe(needed);
});

test("npm run phone gives the server and the app the computer's address on the Wi-Fi", () => {
  const offline = { lo: [{ address: "127.0.0.1" }], docker0: [{ address: "172.17.0.1" }] };
  expect(phonePlan(offline, {})).toBeUndefined();
  const { server, expo } = phonePlan({ ...offline, wlan0: [{ address: "fe80::1" }, { address: "192.168.1.7" }] }, {});
  expect(readSettings(server)).toMatchObject({ HOST: "192.168.1.7", PUBLIC_URL: "http://192.168.1.7:4000" });
  expect(expo.EXPO_PUBLIC_SERVER_URL).toBe("http://192.168.1.7:4000");
});
