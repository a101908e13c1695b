import { z } from 'zod';
import { StartupError } from '../logging/startup-error.js';

export const CONFIG = Symbol('CONFIG');

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Must be an IP address or a CIDR range',
});

const variablesSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: httpUrlSchema.optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  AUTH_SECRET: z.string().min(32),
  CODE_REQUESTS_PER_CLIENT_PER_HOUR: z.coerce.number().int().min(1).default(30),
  SMS_CODES_PER_COUNTRY_PER_HOUR: z.coerce.number().int().min(1).default(500),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  TELEPHONY_BASE_URL: httpUrlSchema.optional(),
  TELEPHONY_ACCOUNT_SID: z.string().optional(),
  TELEPHONY_AUTH_TOKEN: z.string().optional(),
  TELEPHONY_CODE_SENDER: z.string().optional(),
  TELEPHONY_CHECK_IN_SENDER: z.string().optional(),
  AI_BASE_URL: httpUrlSchema.optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  AI_TIMEOUT_MS: z.coerce.number().int().min(1).default(20_000),
  PHOTO_DIRECTORY: z.string().default('storage/photos'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

export type Config = z.infer<typeof variablesSchema>;

/** Variables that become required once the variable that enables their feature is set. */
const DEPENDENT_VARIABLES: [keyof Config, (keyof Config)[]][] = [
  [
    'TELEPHONY_BASE_URL',
    [
      'PUBLIC_URL',
      'TELEPHONY_ACCOUNT_SID',
      'TELEPHONY_AUTH_TOKEN',
      'TELEPHONY_CODE_SENDER',
      'TELEPHONY_CHECK_IN_SENDER',
    ],
  ],
  ['AI_BASE_URL', ['AI_MODEL']],
  ['S3_BUCKET', ['S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']],
];

const configSchema = variablesSchema.superRefine((config, context) => {
  for (const [enablingName, dependentNames] of DEPENDENT_VARIABLES) {
    if (config[enablingName] === undefined) continue;
    for (const name of dependentNames) {
      if (config[name] !== undefined) continue;
      context.addIssue({
        code: 'custom',
        path: [name],
        message: `Required when ${enablingName} is set`,
      });
    }
  }
});

/** Validates the environment. A variable with an empty value counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success)
    throw new StartupError(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
