import dotenv from 'dotenv';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { linkTemplatesSchema } from './films/filmLinks.js';

const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string('is required, such as postgres://user:password@localhost:5432/thumbwar')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const providerSchema = z.object({
  id: z.string('is required').regex(/^[a-z0-9-]+$/, 'must be a lower-case word, such as google'),
  name: z.string('is required').min(1),
  issuer: z.url({
    protocol: /^https?$/,
    error: 'must be a URL, such as https://accounts.google.com',
  }),
  clientId: z.string('is required').min(1),
});

function parseJson(text, parseContext) {
  try {
    return JSON.parse(text);
  } catch (error) {
    parseContext.addIssue(`must be JSON (${error.message})`);
    return z.NEVER;
  }
}

const parseAddress = (mailbox) => parseAddresses(mailbox)[0]?.address;

/** An address, with or without a display name. */
const mailboxSchema = z
  .string('is required, such as "Thumbwar <hello@example.com>"')
  .refine((mailbox) => parseAddress(mailbox)?.includes('@'), 'must contain an email address');

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

/** The settings that have defaults. */
export const optionalSettingsSchema = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  PUBLIC_URL: httpUrlSchema.transform((url) => new URL(url).origin).optional(),
  CONTACT_EMAIL: mailboxSchema.optional(),
  PRIVACY_URL: httpUrlSchema.optional(),
  TERMS_URL: httpUrlSchema.optional(),
  TRUST_PROXY: z.coerce.number('must be the number of proxies').int().min(0).default(0),
  // Under the app's own timeout of 12 seconds.
  DATABASE_TIMEOUT_MS: z.coerce
    .number('must be a number of milliseconds')
    .int()
    .min(100)
    .max(3_600_000)
    .default(8000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  FILM_LINKS: z.string().transform(parseJson).pipe(linkTemplatesSchema).default([]),
  PRERENDERED_POSTERS: z.coerce.number('must be a number of films').int().min(0).default(20_000),
  OIDC_PROVIDERS: z.string().transform(parseJson).pipe(z.array(providerSchema)).default([]),
});

const serverSettingsSchema = z.object({
  ...databaseSettingsSchema.shape,
  ...optionalSettingsSchema.shape,
  SMTP_URL: z
    .string('is required, such as smtp://127.0.0.1:2525')
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .refine(URL.canParse, 'must be a URL; percent-encode any /, ? or # in the password'),
  MAIL_FROM: mailboxSchema,
});

/** Returns the address at which users reach the operator. */
export function getContactEmail({ CONTACT_EMAIL, MAIL_FROM }) {
  return parseAddress(CONTACT_EMAIL ?? MAIL_FROM) ?? null;
}

/** Reads the environment and .env through `schema`. An empty variable counts as unset. */
export function loadSettings(schema) {
  dotenv.config({ quiet: true });
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new Error(`Invalid settings:\n${problems.join('\n')}`);
}

export function loadDatabaseSettings() {
  return loadSettings(databaseSettingsSchema);
}

export function loadServerSettings() {
  return loadSettings(serverSettingsSchema);
}
