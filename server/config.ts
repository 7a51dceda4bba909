import { z } from 'zod';

const EXAMPLE_URL = 'mysql://user:password@host:3306/stampfold';
const NOT_A_PORT = 'must be a whole number from 0 to 65535';
const NOT_A_TIME = 'must be a whole number of milliseconds, up to 300000';

const milliseconds = z.coerce.number(NOT_A_TIME).int().min(1).max(300_000);

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .url({ protocol: /^mysql$/, abort: true, error: `must be an address like ${EXAMPLE_URL}` })
      .refine(
        (url) => new URL(url).pathname.length > 1,
        `must name a database, like ${EXAMPLE_URL}`,
      ),
    DATABASE_TLS: z
      .enum(['verify-identity', 'verify-ca'], 'must be verify-identity or verify-ca')
      .optional(),
    DATABASE_CA_FILE: z.string().optional(),
    DATABASE_TIMEOUT_MS: milliseconds.default(4000),
    REQUEST_TIMEOUT_MS: milliseconds.default(30_000),
    PORT: z.coerce.number(NOT_A_PORT).int().min(0).max(65535).default(3000),
    // The server speaks plain HTTP, so by default only a proxy on the same machine can reach it.
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: z.string().optional(),
    SUPPORT_EMAIL: z.email('must be an email address').optional(),
  })
  // Against the public authorities and with no name checked, anyone's certificate would pass.
  .refine((config) => config.DATABASE_TLS !== 'verify-ca' || config.DATABASE_CA_FILE, {
    path: ['DATABASE_CA_FILE'],
    error: 'must be set for verify-ca',
  });

export type Config = z.infer<typeof environmentSchema>;

export function readConfig(environment: Record<string, string | undefined>): Config {
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (result.success) return result.data;

  throw new Error(result.error.issues.map(({ path, message }) => `${path} ${message}.`).join(' '));
}
