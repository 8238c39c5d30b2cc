import { createPrivateKey } from 'node:crypto';
import { resolve } from 'node:path';
import { z } from 'zod';

import { UsageError } from './usage-error';

/** Chosen by the command that was run, never by a setting. */
export type Mode = 'development' | 'production';

const isSigningKey = (pem: string): boolean => {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
};

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).max(200).default(10),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).optional(),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().refine(isSigningKey, 'must be the text of the .p8 key').optional(),
  APPLE_TOKEN_SECRET: z.string().min(32).optional(),
});
type Environment = z.infer<typeof environmentSchema>;

const REVOCATION_SETTINGS = [
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
  'APPLE_TOKEN_SECRET',
] as const;

export interface AppleConfig {
  bundleId: string;
  revocation?: { teamId: string; keyId: string; privateKey: string; tokenSecret: string };
}

export interface Config {
  mode: Mode;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  poolSize: number;
  trustProxy?: string;
  logLevel: string;
  apple?: AppleConfig;
}

const required = (env: Environment, name: keyof Environment, reason: string): string => {
  if (env[name] === undefined) throw new UsageError(`${name} is required ${reason}.`);
  return String(env[name]);
};

const readAppleConfig = (env: Environment): AppleConfig | undefined => {
  if (REVOCATION_SETTINGS.every((name) => env[name] === undefined)) {
    return env.APPLE_BUNDLE_ID === undefined ? undefined : { bundleId: env.APPLE_BUNDLE_ID };
  }
  const setting = (name: keyof Environment): string =>
    required(env, name, 'with the other Apple settings');

  return {
    bundleId: setting('APPLE_BUNDLE_ID'),
    revocation: {
      teamId: setting('APPLE_TEAM_ID'),
      keyId: setting('APPLE_KEY_ID'),
      privateKey: setting('APPLE_PRIVATE_KEY'),
      tokenSecret: setting('APPLE_TOKEN_SECRET'),
    },
  };
};

export const readConfig = (mode: Mode, variables: Record<string, string | undefined>): Config => {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (!env) throw new UsageError(z.prettifyError(error));

  const isProduction = mode === 'production';
  if (isProduction) {
    required(env, 'DATABASE_URL', 'in production');
    required(env, 'APPLE_BUNDLE_ID', 'in production');
  }

  return {
    mode,
    host: isProduction ? env.HOST : '127.0.0.1',
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    poolSize: env.DATABASE_POOL_SIZE,
    trustProxy: isProduction ? env.TRUST_PROXY : undefined,
    logLevel: env.LOG_LEVEL ?? (isProduction ? 'info' : 'warn'),
    apple: readAppleConfig(env),
  };
};
