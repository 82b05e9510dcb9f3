import { randomBytes } from 'node:crypto';
import { isIPv6 } from 'node:net';
import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors';

const wholeNumber = (min: number, max: number, error: string) =>
  z.coerce.number({ error }).int(error).min(min, error).max(max, error);
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, hostname: /./, abort: true, error: `must look like ${example}` });

const settings = z.object({
  PORT: wholeNumber(1, 65_535, 'must be a port number, such as 8080').default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  PUBLIC_URL: address(/^https?$/, 'https://house.example.dk')
    .refine((url) => /^https?:\/\/[^/?#]+\/?$/i.test(url), 'must be a host with no path')
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.dk').optional(),
  MAIL_FROM: z.string().regex(/@/, 'must hold an e-mail address').optional(),
  SETUP_KEY: z.string().optional(),
  RATE_LIMIT: wholeNumber(0, 1e9, 'must be a number of calls a minute, or 0 for no limit').default(600),
  TRUST_PROXY: z.stringbool({ error: 'must be on or off' }).default(false),
});

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  publicUrl: string;
  smtpUrl?: string;
  mailFrom: string;
  setupKey: string;
  rateLimit: number;
  trustProxy: boolean;
}

const isLoopback = (hostname: string): boolean => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostname);

type Environment = Record<string, string | undefined>;

function parse<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    throw new OperatorError(
      result.error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`).join('\n'),
    );
  }
  return result.data;
}

/** Where the data is, which is all that backup and restore need. */
export type Storage = Pick<Config, 'dataDir' | 'databaseUrl'>;

export function readStorage(environment: Environment): Storage {
  const env = parse(settings.pick({ DATA_DIR: true, DATABASE_URL: true }), environment);
  return { dataDir: path.resolve(env.DATA_DIR), databaseUrl: env.DATABASE_URL };
}

export function readConfig(environment: Environment): Config {
  const env = parse(settings, environment);

  const ownAddress = `http://${isIPv6(env.HOST) ? `[${env.HOST}]` : env.HOST}:${env.PORT}`;
  if (!URL.canParse(ownAddress)) throw new OperatorError('HOST must be an address, such as 127.0.0.1.');
  const publicUrl = new URL(env.PUBLIC_URL ?? ownAddress);
  if (!env.SMTP_URL && !isLoopback(publicUrl.hostname)) {
    throw new OperatorError(
      `${publicUrl.origin} is open to other computers, so sign-in codes must go by mail. Set SMTP_URL and MAIL_FROM.`,
    );
  }

  return {
    port: env.PORT,
    host: env.HOST,
    ...readStorage(environment),
    publicUrl: publicUrl.origin,
    smtpUrl: env.SMTP_URL,
    mailFrom:
      env.MAIL_FROM ?? `no-reply@${isLoopback(publicUrl.hostname) ? 'localhost' : publicUrl.hostname}`,
    setupKey: env.SETUP_KEY ?? randomBytes(18).toString('base64url'),
    rateLimit: env.RATE_LIMIT,
    trustProxy: env.TRUST_PROXY,
  };
}
