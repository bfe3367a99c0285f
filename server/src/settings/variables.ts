import { createPrivateKey, X509Certificate } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import * as z from 'zod';

// No message quotes a value, since most are secrets.

const required = (message: string) => ({
  error: ({ input }: { input?: unknown }) => (input === undefined ? 'is missing' : message),
});

const text = z.string('is missing');
const address = (protocol: RegExp, example: string) => z.url({ protocol, ...required(`must look like ${example}`) });
const origin = (example: string) =>
  address(/^https?$/, example)
    .transform((url) => new URL(url))
    .refine(({ pathname }) => pathname === '/', 'must have no path')
    .transform((url) => url.origin);
const count = (max: number) => z.coerce.number(`must be a whole number from 1 to ${max}`).int().min(1).max(max);
const oneOf = <const Word extends string>(...words: Word[]) => z.enum(words, `must be one of ${words.join(', ')}`);
const list = (item: z.ZodType<string, string>) => text.transform((items) => items.split(/\s*,\s*/)).pipe(z.array(item));
const dsn = address(/^https?$/, 'https://KEY@HOST/PROJECT').regex(/\/\/\w+@.+\/\d+$/);

const file = <Content>(kind: string, parse: (bytes: Buffer) => Content) =>
  text.transform((path, context) => {
    try {
      return parse(readFileSync(path));
    } catch {
      context.addIssue(`must be the path of ${kind}`);
      return z.NEVER;
    }
  });

const ServiceAccount = z.object({ project_id: text, client_email: text, private_key: text });
const serviceAccountFile = file("a service account's JSON key", (bytes) =>
  ServiceAccount.parse(JSON.parse(String(bytes))),
);
const appleKeyFile = file('a .p8 key', (bytes) =>
  String(createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' })),
);

export const CORE = z.object({
  PUBLIC_URL: origin('https://defter.example.com'),
  SECRET: text.min(32, 'must be at least 32 characters long: openssl rand -base64 32'),
  DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
  S3_ENDPOINT: origin('https://s3.eu-central-1.amazonaws.com'),
  S3_REGION: text,
  S3_BUCKET: text,
  S3_ACCESS_KEY: text,
  S3_SECRET_KEY: text,
  SMTP_URL: address(/^smtps?$/, 'smtp://user:password@host:587'),
  MAIL_FROM: text.includes('@', 'must look like Set Defteri <posta@example.com>'),

  ROLE: oneOf('api', 'worker', 'both').default('both'),
  HOST: text.default('127.0.0.1'),
  PORT: count(65_535).default(3000),
  TRUSTED_PROXIES: list(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or ranges'),
  ).optional(),
  LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error').default('info'),
  SCAN_WORKERS: count(64).default(1),
  REPORT_WORKERS: count(64).default(1),
  READER_MODEL_FOLDER: text.refine(existsSync, 'must be the path of a folder').optional(),
  SENTRY_DSN: dsn.optional(),
  BROWSER_SENTRY_DSN: dsn.optional(),
  APP_ID: text.default('com.setdefteri.app'),
  APPLE_TEAM_ID: text.optional(),
  ANDROID_CERTIFICATES: list(
    text.toUpperCase().regex(/^(\w\w:){31}\w\w$/, 'must list SHA-256 fingerprints'),
  ).optional(),
});

export const DRIVE = z.object({ DRIVE_CLIENT_ID: text, DRIVE_CLIENT_SECRET: text });

export const APP_STORE = z.object({
  APP_STORE_APPLE_ID: text.regex(/^\d+$/, "must be the app's number in App Store Connect").transform(Number),
  APP_STORE_ROOT_FILE: file("Apple's root certificate", (bytes) => new X509Certificate(bytes).raw),
  APP_STORE_KEY_FILE: appleKeyFile,
  APP_STORE_KEY_ID: text,
  APP_STORE_ISSUER_ID: text,
});

export const PLAY = z.object({ PLAY_KEY_FILE: serviceAccountFile });

export const FCM = z.object({ FCM_KEY_FILE: serviceAccountFile });

export const APNS = z.object({
  APNS_KEY_FILE: appleKeyFile,
  APNS_KEY_ID: text,
  APNS_ENVIRONMENT: oneOf('production', 'sandbox').default('production'),
  APPLE_TEAM_ID: text,
});
