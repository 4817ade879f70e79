import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

/** Reads settings, and names every one that is missing or wrong. An empty value counts as none. */
export function parseSettings<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name} is not valid: ${message}` : `${name} is required`;
  });
  throw new SettingsError(lines.join('\n'));
}

const webAddress = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(/\/+$/, ''));
const port = z.coerce.number().int().min(0).max(65_535);

const jsonObject = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('expected JSON');
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), z.unknown()));

const modelSettingsSchema = z.object({
  MODEL_BASE_URL: webAddress,
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string().trim().optional(),
  MODEL_EXTRA_BODY: jsonObject.optional(),
});
export type ModelSettings = z.output<typeof modelSettingsSchema>;

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string(),
  DATABASE_CONNECTIONS: z.coerce.number().int().min(3).default(10),
});

const settingsSchema = z.object({
  ...databaseSettingsSchema.shape,
  AUTH_SECRET: z.string().min(32, 'expected 32 characters or more'),
  ...modelSettingsSchema.shape,
  MODEL_PROVIDER_NAME: z.string().optional(),
  MODEL_PROVIDER_COUNTRY: z.string().optional(),
  MODEL_PROVIDER_RETENTION: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  PORT: port.default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: webAddress.optional(),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  FREE_CALLS_PER_DAY: z.coerce.number().int().positive().default(20_000),
  METRICS_PORT: port.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SUPPORT_EMAIL: z.email().optional(),
  MINIMUM_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'expected a version such as 1.2.0')
    .optional(),
  IOS_STORE_URL: webAddress.optional(),
  ANDROID_STORE_URL: webAddress.optional(),
  IOS_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: z.string().optional(),
});
export type Settings = z.output<typeof settingsSchema>;

export function readSettings(env: Environment): Settings {
  return parseSettings(settingsSchema, env);
}

export function readModelSettings(env: Environment): ModelSettings {
  return parseSettings(modelSettingsSchema, env);
}
