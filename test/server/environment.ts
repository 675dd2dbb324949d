import type { Environment } from "@/server/settings";

/** Overrides that put back the limits which a test server otherwise has out of reach. */
export const DEFAULT_LIMITS: Environment = {
  RATE_LIMIT_PER_MINUTE: undefined,
  REQUESTS_IN_FLIGHT_PER_USER: undefined,
};

/** Settings for a test server. Whoever uses the database or SMTP gives its real address. */
export function testEnvironment(overrides: Environment = {}): Environment {
  return {
    DATABASE_URL: "postgres://unused.invalid/evermet",
    SMTP_URL: "smtp://unused.invalid",
    MAIL_FROM: "Evermet <hello@evermet.example>",
    AUTH_SECRET: "a secret that only the tests ever use",
    PUBLIC_URL: "https://evermet.example",
    HOST: "127.0.0.1",
    PORT: "0",
    RATE_LIMIT_PER_MINUTE: "1000000000",
    REQUESTS_IN_FLIGHT_PER_USER: "1000",
    ...overrides,
  };
}
