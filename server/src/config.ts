import * as z from 'zod';

type Environment = Record<string, string | undefined>;

const positiveIntSchema = z.coerce.number().int().min(1);
const timeoutMsSchema = positiveIntSchema.max(600_000);

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  { error: 'Expected IP addresses, CIDR ranges, "loopback", "linklocal" or "uniquelocal"' },
);

const serverConfigSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  RATE_LIMIT_PER_MINUTE: positiveIntSchema.default(20),
  TRUSTED_PROXIES: z
    .string()
    .transform((addresses) => addresses.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  GENERATE_TIMEOUT_MS: timeoutMsSchema.default(25_000),
  TRANSCRIBE_TIMEOUT_MS: timeoutMsSchema.default(45_000),
});

const openAiConfigSchema = z.object({
  OPENAI_API_KEY: z.string({ error: 'Required. Set it to the API key of the AI provider.' }),
  OPENAI_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://api.openai.com/v1'),
  OPENAI_GENERATE_MODEL: z.string().default('gpt-6-luna'),
  OPENAI_REASONING_EFFORT: z.enum(['none', 'low', 'medium', 'high']).default('low'),
  OPENAI_TRANSCRIBE_MODEL: z.string().default('gpt-transcribe'),
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type OpenAiConfig = z.infer<typeof openAiConfigSchema>;

export function parseServerConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

export function parseOpenAiConfig(environment: Environment): OpenAiConfig {
  return parseEnvironment(openAiConfigSchema, environment);
}

/** Treats a blank variable as unset. The error names variables, never their values. */
function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const issueLines = result.error.issues.map(
    (issue) => `  ${String(issue.path[0])}: ${issue.message}`,
  );
  throw new Error(['Invalid configuration (see .env.example):', ...issueLines].join('\n'));
}
