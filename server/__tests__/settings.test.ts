import { DEFAULT_LIMITS, testEnvironment } from "@/test/server/environment";

import { readSettings } from "../settings";

test("every missing setting is named, and a blank one counts as missing", () => {
  const names = ["DATABASE_URL", "SMTP_URL", "MAIL_FROM", "AUTH_SECRET", "PUBLIC_URL"];
  const lines = names.map((name) => `${name} is not set.`);
  expect(() => readSettings({ MAIL_FROM: " " })).toThrow(new Error(lines.join("\n")));
});

test.each([
  ["DATABASE_URL", "mysql://root:hunter2@db/evermet"],
  ["SMTP_URL", "mail.example.org:587"],
  ["MAIL_FROM", "Evermet"],
  ["AUTH_SECRET", "x".repeat(31)],
  ["PUBLIC_URL", "evermet.example.org"],
  ["PORT", "eighty"],
  ["TRUST_PROXY", "my proxy"],
  ["RATE_LIMIT_PER_MINUTE", "-5"],
  ["REQUESTS_IN_FLIGHT_PER_USER", "a few"],
  ["APPLE_APP_IDS", "org.example.evermet"],
  ["ANDROID_PACKAGE", "org.example.evermet"],
  ["ANDROID_CERT_FINGERPRINTS", "AB:CD"],
  ["APP_STORE_URL", "javascript:alert(1)"],
  ["PLAY_STORE_URL", "http://play.example.org"],
  ["CONTACT_EMAIL", "the front desk"],
])("%s=%s is refused by name, without its value", (name, value) => {
  const read = () => readSettings(testEnvironment({ [name]: value }));
  expect(read).toThrow(new RegExp(`^${name} .*must .*$`));
  expect(read).not.toThrow(value);
});

test("the optional settings have cautious defaults", () => {
  const environment = testEnvironment({ PORT: "", HOST: "", ...DEFAULT_LIMITS });
  expect(readSettings(environment)).toMatchObject({
    port: 3000,
    host: "localhost",
    trustProxy: ["127.0.0.0/8", "::1"],
    rateLimitPerMinute: 600,
    requestsInFlightPerUser: 9,
  });
});

test("the contact address is the sender's, unless it is set", () => {
  expect(readSettings(testEnvironment()).contactEmail).toBe("hello@evermet.example");
  const environment = testEnvironment({ CONTACT_EMAIL: "privacy@example.org" });
  expect(readSettings(environment).contactEmail).toBe("privacy@example.org");
});

test.each([
  ["true", true],
  ["false", false],
  ["::1, 10.0.0.0/8", ["::1", "10.0.0.0/8"]],
])("TRUST_PROXY=%s is understood", (TRUST_PROXY, trustProxy) => {
  expect(readSettings(testEnvironment({ TRUST_PROXY }))).toMatchObject({ trustProxy });
});
