import { resolve } from 'node:path';
import { z } from 'zod';
import { AppError } from './errors';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4400),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
  S3_ENDPOINT: webAddress.optional(),
  S3_BUCKET: z
    .string()
    .regex(/^[a-z\d][a-z\d.-]{1,61}[a-z\d]$/, 'must be a bucket name')
    .optional(),
  S3_PREFIX: z
    .string()
    .regex(/^([\w-]+\/)+$/, 'must be a folder name that ends in /')
    .default('flipwright/'),
  S3_REGION: z
    .string()
    .regex(/^[\w-]+$/, 'must be a region name')
    .default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  PUBLIC_URL: webAddress.optional(),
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
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 capitals and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .regex(/^(([A-F\d]{2}:){31}[A-F\d]{2}(,(?=.)|$))+$/, 'must be fingerprints like 14:6D:…, with commas between')
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof environmentSchema>;

export const SETTING_NAMES = Object.keys(environmentSchema.shape);
const BUCKET_SETTINGS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

const settingsSchema = environmentSchema.superRefine((settings, context) => {
  const given = BUCKET_SETTINGS.find((name) => settings[name]);
  for (const name of [...BUCKET_SETTINGS, 'DATABASE_URL'] as const)
    if (given && !settings[name])
      context.addIssue({ code: 'custom', path: [name], message: `is needed with ${given}` });
});

export interface Bucket {
  endpoint: string;
  name: string;
  prefix: string;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export function bucketOf(settings: Settings): Bucket | null {
  const { S3_ENDPOINT: endpoint, S3_BUCKET: name, S3_PREFIX: prefix, S3_REGION: region } = settings;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  if (!endpoint || !name || !accessKeyId || !secretAccessKey) return null;
  return { endpoint, name, prefix, region, credentials: { accessKeyId, secretAccessKey } };
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const parsed = settingsSchema.safeParse(given);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new AppError('invalid_input', `Check these settings. ${problems.join('; ')}`);
}

/** A link into the app. It never comes from a request's Host header, which a stranger can set. */
export function publicLink({ PUBLIC_URL, HOST, PORT }: Settings, path: string): string {
  const host = HOST === '0.0.0.0' || HOST === '::' ? 'localhost' : HOST.includes(':') ? `[${HOST}]` : HOST;
  return `${PUBLIC_URL?.replace(/\/+$/, '') ?? `http://${host}:${PORT}`}${path}`;
}
