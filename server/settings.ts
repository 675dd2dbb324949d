import parseAddresses from "nodemailer/lib/addressparser";
import { z } from "zod";

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  authSecret: string;
  /** Where phones reach the server. Passkeys are bound to its host name. */
  publicUrl: string;
  port: number;
  host: string;
  /** Whether to believe X-Forwarded-For, or the proxy addresses to believe it from. */
  trustProxy: boolean | string[];
  rateLimitPerMinute: number;
  requestsInFlightPerUser: number;
  appleAppIds: string[];
  androidPackage: string | undefined;
  androidCertFingerprints: string[];
  appStoreUrl: string | undefined;
  playStoreUrl: string | undefined;
  /** Where users can write to whoever runs this server. */
  contactEmail: string;
}

export type Environment = Record<string, string | undefined>;

const required = z.string("is not set");

function url(protocol: RegExp, example: string): z.ZodType<string> {
  return required.pipe(z.url({ protocol, error: `must be an address like ${example}` }));
}

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function commaList(item: z.ZodType, error: string): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(",").map((part) => part.trim()))
    .refine((parts) => z.array(item).safeParse(parts).success, { error, abort: true });
}

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const LOOPBACK_ADDRESSES = ["127.0.0.0/8", "::1"];
const PROXY_ERROR = "must be true, false, or addresses like 127.0.0.1,10.0.0.0/8";

const variables = z.object({
  DATABASE_URL: required.regex(
    /^postgres(ql)?:\/\//,
    "must be an address like postgres://user:password@host:5432/evermet",
  ),
  SMTP_URL: url(/^smtps?$/, "smtps://user:password@host:465"),
  MAIL_FROM: required.includes("@", "must hold an email address"),
  AUTH_SECRET: required.min(32, "must have 32 characters or more"),
  PUBLIC_URL: url(/^https?$/, "https://evermet.example.com"),
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default("localhost"),
  TRUST_PROXY: z
    .union([z.stringbool(), commaList(proxyAddress, PROXY_ERROR)], PROXY_ERROR)
    .default(LOOPBACK_ADDRESSES),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(600),
  // Three phones with three requests each, and fewer than a process has database connections.
  REQUESTS_IN_FLIGHT_PER_USER: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(9),
  APPLE_APP_IDS: commaList(
    z.string().regex(/^[A-Z\d]{10}\.[\w.-]+$/),
    "must be like TEAMID1234.com.example.evermet",
  ).default([]),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: commaList(
    z.string().regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/i),
    "must be SHA-256 fingerprints: 32 pairs of hex digits with colons between",
  ).default([]),
  APP_STORE_URL: url(/^https$/, "https://apps.apple.com/app/id1234567890").optional(),
  PLAY_STORE_URL: url(
    /^https$/,
    "https://play.google.com/store/apps/details?id=com.example.evermet",
  ).optional(),
  CONTACT_EMAIL: z.email("must be an address like privacy@example.com").optional(),
});

const environmentSchema = variables.refine(
  (env) => Boolean(env.ANDROID_PACKAGE) === env.ANDROID_CERT_FINGERPRINTS.length > 0,
  { path: ["ANDROID_PACKAGE"], error: "and ANDROID_CERT_FINGERPRINTS must be set together" },
);

/** Throws one line for each setting that is missing or wrong. No line holds a value. */
function parse<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join("\n"),
  );
}

function addressIn(sender: string): string {
  return parseAddresses(sender)[0]?.address ?? sender;
}

export function readSettings(environment: Environment): Settings {
  const env = parse(environmentSchema, environment);
  return {
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    authSecret: env.AUTH_SECRET,
    publicUrl: env.PUBLIC_URL,
    port: env.PORT,
    host: env.HOST,
    trustProxy: env.TRUST_PROXY,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    requestsInFlightPerUser: env.REQUESTS_IN_FLIGHT_PER_USER,
    appleAppIds: env.APPLE_APP_IDS,
    androidPackage: env.ANDROID_PACKAGE,
    androidCertFingerprints: env.ANDROID_CERT_FINGERPRINTS.map((print) => print.toUpperCase()),
    appStoreUrl: env.APP_STORE_URL,
    playStoreUrl: env.PLAY_STORE_URL,
    contactEmail: env.CONTACT_EMAIL ?? addressIn(env.MAIL_FROM),
  };
}

export function readDatabaseUrl(environment: Environment): string {
  return parse(variables.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
