import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string('must be set, for example to postgres://user:password@host:5432/swardline')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be a URL such as https://swardline.example.com' })
    .transform((url) => new URL(url))
    .refine(({ pathname }) => pathname === '/', 'must not have a path')
    .transform(({ origin }) => origin),
  MEDIA_DIR: z
    .string('must be set to the directory for photos and documents')
    .transform((path) => resolve(path)),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be a URL such as smtps://user:password@mail.example.com',
  }),
  MAIL_FROM: z
    .string('must be set to the sender address')
    .includes('@', 'must hold an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list IP addresses or CIDR ranges, separated by commas',
        ),
      ),
    )
    .optional(),
  GOOGLE_MAPS_BROWSER_KEY: z.string().optional(),
});

/** Validates `environment`, in which an empty value counts as unset. Errors never hold a value. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `  ${String(path[0])} ${message}`,
    );
    throw new Error(['Invalid settings (see .env.example):', ...problems].join('\n'));
  }
  return result.data;
}

/** Reads the environment, with `.env` in the working directory supplying unset variables. */
export function loadSettings<Settings>(schema: z.ZodType<Settings>): Settings {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  return parseSettings(schema, process.env);
}
