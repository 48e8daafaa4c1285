import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { SetupError } from './SetupError.js';

const ENV_FILE = '.env';

// An unencoded #, / or ? in the password would make a part of it the host name.
const DATABASE_URL_PATTERN = /^\w+:\/\/[^/?#]*\/[^/?#@]+(\?[^#]*)?$/;

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const proxyAddressListSchema = z
  .string()
  .refine(
    text =>
      text
        .split(',')
        .every(address => proxyAddressSchema.safeParse(address.trim()).success),
    'must be true, false, or IP addresses or CIDR ranges separated by commas',
  );

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is required, for example postgresql://user:password@host/homeroll')
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgresql://')
    .regex(
      DATABASE_URL_PATTERN,
      'must be postgresql://user:password@host/database, with # / ? % in the password written as %23 %2F %3F %25',
    ),
  DATA_DIR: z
    .string()
    .regex(/^[^~]/, 'must spell out the home directory instead of ~')
    .default('data'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65535)
    .default(8420),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'must be a URL such as https://photos.example.org',
    })
    .optional(),
  TRUST_PROXY: z.union([z.stringbool(), proxyAddressListSchema]).default(false),
  TILE_UPSTREAM_URL: z
    .string()
    .regex(
      /^https?:\/\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/,
      'must be an http(s) URL that contains {z}, {x} and {y}',
    )
    .optional(),
  TILE_UPSTREAM_MAX_ZOOM: z.coerce.number().int().min(1).max(22).default(18),
  TILE_UPSTREAM_ATTRIBUTION: z.string().default('© OpenStreetMap contributors'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

function normalizePublicUrl(publicUrl) {
  const { origin, pathname } = new URL(publicUrl);
  return origin + pathname.replace(/\/+$/, '');
}

/** Builds the config from variables such as `process.env`. Blank is unset. */
export function parseConfig(environment) {
  const entries = Object.entries(environment)
    .map(([name, value]) => [name, String(value ?? '').trim()])
    .filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(entries),
  );
  if (error) {
    const [issue] = error.issues;
    throw new SetupError(
      `${issue.path[0]} ${issue.message}. Set it in the environment or in ${ENV_FILE} (see .env.example).`,
    );
  }
  return {
    databaseUrl: data.DATABASE_URL,
    dataDirectory: path.resolve(data.DATA_DIR),
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL ? normalizePublicUrl(data.PUBLIC_URL) : null,
    trustProxy: data.TRUST_PROXY,
    tileUpstreamUrl: data.TILE_UPSTREAM_URL ?? null,
    tileUpstreamMaxZoom: data.TILE_UPSTREAM_MAX_ZOOM,
    tileUpstreamAttribution: data.TILE_UPSTREAM_ATTRIBUTION,
    logLevel: data.LOG_LEVEL,
  };
}

function loadEnvironmentFile() {
  try {
    process.loadEnvFile(ENV_FILE);
  } catch {
    // loadEnvFile reports ENOENT for a file that exists but is not readable.
    throw new SetupError(
      `Cannot read ${path.resolve(ENV_FILE)}. Run this as the user who owns that file.`,
    );
  }
}

/** Reads the environment, then `.env` for the variables that it lacks. */
export function loadConfig() {
  if (existsSync(ENV_FILE)) {
    loadEnvironmentFile();
  }
  return parseConfig(process.env);
}
