import { checked, InvalidInput, signUpSchema, tidyEmail } from '@consolidation/core';
import envPaths from 'env-paths';
import { resolve } from 'node:path';

export interface Credentials {
  email: string;
  password: string;
}

export interface ConnectorAddress {
  url: string;
  secret: string;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | null;
  /** Keeps the SQLite database in memory. For tests, so no variable sets it. */
  inMemory: boolean;
  tokenSecret: string | null;
  operator: Credentials | null;
  /** With no slash at its end. */
  publicUrl: string | null;
  trustProxy: boolean;
  smtpUrl: string | null;
  mailFrom: string;
  rateLimits: boolean;
  /** By connector code. */
  connectors: Map<string, ConnectorAddress>;
  /** The sample account, which `/health` announces. Only the demo sets it. */
  demo?: Credentials;
}

/** A reason not to start that the operator can mend, printed with no stack trace. */
export class SetupProblem extends Error {}

type Environment = Record<string, string | undefined>;

const SHORTEST_SECRET = 16;

function portOf(text = '3000'): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new SetupProblem('PORT must be a whole number from 0 to 65535.');
  return Number(text);
}

function urlOf(name: string, text: unknown, schemes: string[]): string {
  if (typeof text !== 'string' || !URL.canParse(text) || !schemes.some((each) => text.startsWith(each)))
    throw new SetupProblem(`${name} must be an address that starts with ${schemes.join(' or ')}`);
  return text;
}

const webUrlOf = (name: string, text: unknown) =>
  urlOf(name, text, ['http://', 'https://']).replace(/\/+$/, '');

function switchOf(name: string, text: string): boolean {
  if (/^(on|true|yes|1)$/i.test(text)) return true;
  if (/^(off|false|no|0)$/i.test(text)) return false;
  throw new SetupProblem(`${name} must be "on" or "off".`);
}

function operatorOf({ OPERATOR_EMAIL, OPERATOR_PASSWORD }: Environment): Credentials | null {
  if (!OPERATOR_EMAIL && !OPERATOR_PASSWORD) return null;
  try {
    const { email, password } = checked(signUpSchema, { email: OPERATOR_EMAIL, password: OPERATOR_PASSWORD });
    return { email: tidyEmail(email), password };
  } catch (error) {
    if (!(error instanceof InvalidInput)) throw error;
    throw new SetupProblem(`OPERATOR_${Object.keys(error.fields)[0].toUpperCase()}: ${error.message}.`);
  }
}

function connectorsOf(text = '{}'): Map<string, ConnectorAddress> {
  const misshapen = new SetupProblem(
    'CONNECTORS must be JSON such as {"mybank": {"url": "https://…", "secret": "…"}}',
  );
  let given: Record<string, Partial<ConnectorAddress> | null>;
  try {
    given = JSON.parse(text);
  } catch {
    throw misshapen;
  }
  if (given?.constructor !== Object) throw misshapen;
  return new Map(
    Object.entries(given).map(([code, address]) => {
      if (typeof address?.secret !== 'string' || !address.secret) throw misshapen;
      return [code, { url: webUrlOf(`CONNECTORS.${code}.url`, address.url), secret: address.secret }];
    }),
  );
}

export function readSettings(environment: Environment): Settings {
  // An empty variable is an unset one.
  const env: Environment = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  if (env.DATABASE_URL && !env.TOKEN_SECRET)
    throw new SetupProblem('DATABASE_URL needs TOKEN_SECRET, so that every process accepts the same tokens.');
  if (env.TOKEN_SECRET && env.TOKEN_SECRET.length < SHORTEST_SECRET)
    throw new SetupProblem(`TOKEN_SECRET must have at least ${SHORTEST_SECRET} characters.`);
  return {
    port: portOf(env.PORT),
    host: env.HOST ?? '127.0.0.1',
    dataDir: resolve(env.DATA_DIR ?? envPaths('investment-consolidation', { suffix: '' }).data),
    databaseUrl: env.DATABASE_URL ?? null,
    inMemory: false,
    tokenSecret: env.TOKEN_SECRET ?? null,
    operator: operatorOf(env),
    publicUrl: env.PUBLIC_URL ? webUrlOf('PUBLIC_URL', env.PUBLIC_URL) : null,
    trustProxy: switchOf('TRUST_PROXY', env.TRUST_PROXY ?? 'off'),
    smtpUrl: env.SMTP_URL ? urlOf('SMTP_URL', env.SMTP_URL, ['smtp://', 'smtps://']) : null,
    mailFrom: env.MAIL_FROM ?? 'Investment Consolidation <no-reply@localhost>',
    rateLimits: switchOf('RATE_LIMITS', env.RATE_LIMITS ?? 'on'),
    connectors: connectorsOf(env.CONNECTORS),
  };
}
