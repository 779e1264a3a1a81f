import {cleanEnv, host, makeValidator, port, str, url} from 'envalid';

const MIN_SECRET_LENGTH = 32;

const secret = makeValidator(value => {
  if (value.length < MIN_SECRET_LENGTH) {
    throw new Error(`Must have at least ${MIN_SECRET_LENGTH} characters`);
  }
  return value;
});

// Express would read a hop count such as "1" as the address 0.0.0.1, and so trust no proxy.
const proxyAddresses = makeValidator(value => {
  if (/^(\d+|true|false)$/.test(value)) {
    throw new Error('Must list addresses or subnets, such as loopback or 10.0.0.0/8');
  }
  return value;
});

export const DATABASE_VARIABLES = {DATABASE_URL: url({desc: 'PostgreSQL connection URL'})};

const SERVER_VARIABLES = {
  ...DATABASE_VARIABLES,
  HOST: host({default: '127.0.0.1'}),
  PORT: port({default: 3000}),
  TRUST_PROXY: proxyAddresses({default: '', desc: 'Proxies whose X-Forwarded-For is trusted'}),
  SMTP_URL: url({desc: 'smtp:// or smtps:// URL of the mail server'}),
  MAIL_FROM: str({desc: 'Sender address of sign-in codes'}),
  AUTH_SECRET: secret({desc: 'Key of the hashes of sign-in codes and addresses'}),
  LOG_LEVEL: str({default: 'info', choices: ['debug', 'info', 'warn', 'error', 'silent']}),
};

export type Config = ReturnType<typeof cleanEnv<typeof SERVER_VARIABLES>>;

/** Exits the process, naming each variable that is missing or invalid. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return cleanEnv(environment, SERVER_VARIABLES);
}
