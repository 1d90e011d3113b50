import { resolve } from 'node:path';
import { z } from 'zod';
import { AppError } from './errors';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4400),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }).optional(),
  /** How many reverse proxies stand in front of the server. */
  TRUSTED_PROXIES: z.coerce.number().int().min(0).max(10).default(0),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().default('Flipwright <flipwright@localhost>'),
  MAP_TILE_URL: z
    .string()
    .regex(/^(https?:\/\/[^\s;]+|none)$/, 'must be a tile address or "none"')
    .default('https://tile.openstreetmap.org/{z}/{x}/{y}.png'),
  MAP_CREDIT: z.string().default('© OpenStreetMap contributors'),
  PHONE_APP_ID: z.string().default('com.flipwright.app'),
  APPLE_TEAM_ID: z.string().regex(/^[A-Z\d]{10}$/, 'must be 10 capitals and digits').optional(),
  ANDROID_CERT_SHA256: z.string().regex(/^(([A-F\d]{2}:){31}[A-F\d]{2}(,(?=.)|$))+$/, 'must be fingerprints like 14:6D:…, with commas between').optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof environmentSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const parsed = environmentSchema.safeParse(given);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new AppError('invalid_input', `Check these settings. ${problems.join('; ')}`);
}

/** A link into the app. It never comes from a request's Host header, which a stranger can set. */
export function publicLink({ PUBLIC_URL, HOST, PORT }: Settings, path: string): string {
  const host = HOST === '0.0.0.0' || HOST === '::' ? 'localhost' : HOST.includes(':') ? `[${HOST}]` : HOST;
  return `${PUBLIC_URL?.replace(/\/+$/, '') ?? `http://${host}:${PORT}`}${path}`;
}
