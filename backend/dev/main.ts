import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import type {Logger} from 'pino';
import type {Database} from '../src/database/database.ts';
import {migrateDatabase} from '../src/database/migrations.ts';
import {createPostgresDatabase} from '../src/database/postgres.ts';
import type {Dependencies} from '../src/dependencies.ts';
import {createDiskStorage} from '../src/features/clips/storage/diskStorage.ts';
import {createLogger} from '../src/logger.ts';
import {createSmtpMailer} from '../src/mail/mailer.ts';
import {startServer} from '../src/server.ts';
import {createFakePushSender} from './fakePushSender.ts';
import {createFakeReceiptVerifiers} from './fakeReceiptVerifiers.ts';
import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
  PostgresUnavailableError,
} from './localPostgres.ts';
import {createMemoryClipStorage} from './memoryClipStorage.ts';
import {createMemoryDatabase} from './memoryDatabase.ts';
import {seedOnce, TEST_LOGINS} from './seed/index.ts';
import {startSmtpInbox} from './smtpInbox.ts';

const DEFAULT_CLIP_DIRECTORY = fileURLToPath(new URL('../.data/clips', import.meta.url));

async function openDevDatabase(logger: Logger): Promise<Database> {
  const databaseUrl = getDevDatabaseUrl();
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    if (!(error instanceof PostgresUnavailableError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
  await migrateDatabase(databaseUrl);
  return createPostgresDatabase(databaseUrl, logger);
}

const {values: options} = parseArgs({
  options: {'in-memory': {type: 'boolean'}, host: {type: 'string', default: '127.0.0.1'}},
});
const logger = createLogger(process.env.LOG_LEVEL ?? 'warn');
const database = options['in-memory']
  ? createMemoryDatabase(logger)
  : await openDevDatabase(logger);
const inbox = await startSmtpInbox(({to, subject, code}) =>
  console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}`),
);
const getNow = (): Date => new Date();
const dependencies: Dependencies = {
  database,
  clipStorage: options['in-memory']
    ? createMemoryClipStorage()
    : createDiskStorage(process.env.CLIP_DIRECTORY ?? DEFAULT_CLIP_DIRECTORY),
  mailer: createSmtpMailer(inbox.url, 'RingTally <sign-in@ringtally.test>'),
  pushSender: createFakePushSender(console.log),
  receiptVerifiers: createFakeReceiptVerifiers(getNow),
  logger,
  authSecret: 'development-only',
  getNow,
};
const server = await startServer(dependencies, {
  host: options.host,
  port: Number(process.env.PORT ?? 3000),
});
await seedOnce({services: server.services, dependencies});

console.log(`Server: http://${options.host}:${server.port}`);
console.log('Test logins (the sign-in code appears here when you request it):');
TEST_LOGINS.forEach(({email, description}) => console.log(`  ${email}: ${description}`));

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await server.stop();
await inbox.stop();
