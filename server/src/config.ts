import * as z from 'zod/mini';

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  proxyHopCount: number;
  /** The one browser origin that may call the API. Phones need none. */
  corsOrigin?: string;
  requestsPerMinute: number;
  listCreationsPerHour: number;
  logLevel: string;
}

function createIntegerSchema(minimum: number, maximum: number, defaultValue: number): z.ZodMiniType<number> {
  const schema = z.coerce.number().check(z.multipleOf(1), z.gte(minimum), z.lte(maximum));
  return z._default(schema, defaultValue);
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().check(z.regex(/^postgres(ql)?:\/\//)),
  HOST: z._default(z.string(), '127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535, 8787),
  PROXY_HOP_COUNT: createIntegerSchema(0, 10, 0),
  CORS_ORIGIN: z.optional(z.string()),
  REQUESTS_PER_MINUTE: createIntegerSchema(1, 1e9, 600),
  LIST_CREATIONS_PER_HOUR: createIntegerSchema(1, 1e9, 30),
  LOG_LEVEL: z._default(z.enum(['silent', 'error', 'warn', 'info']), 'info'),
});

/** Throws an error that names the invalid variables but not their values, which can hold a password. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  if (!environment.DATABASE_URL) {
    throw new Error('DATABASE_URL is not set; expected a URL such as postgres://user:password@host:5432/database');
  }
  const { data, error } = environmentSchema.safeParse(environment);
  if (!data) throw new Error(`Invalid value of ${error.issues.map(({ path }) => String(path[0])).join(', ')}`);
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    proxyHopCount: data.PROXY_HOP_COUNT,
    corsOrigin: data.CORS_ORIGIN,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
    listCreationsPerHour: data.LIST_CREATIONS_PER_HOUR,
    logLevel: data.LOG_LEVEL,
  };
}
