import type {Knex} from 'knex';
import {createFakeReceiptVerifiers} from '../dev/fakeReceiptVerifiers.ts';
import {dropDatabase} from '../dev/localPostgres.ts';
import {createMemoryClipStorage} from '../dev/memoryClipStorage.ts';
import {createMemoryDatabase} from '../dev/memoryDatabase.ts';
import {startSmtpInbox, type SmtpInbox} from '../dev/smtpInbox.ts';
import {createKnex} from '../src/database/knex.ts';
import {createPostgresDatabase} from '../src/database/postgres.ts';
import type {Dependencies} from '../src/dependencies.ts';
import {DAY_MS, type PlanStatus} from '../src/domain/index.ts';
import {socketPushSender} from '../src/features/notifications/pushSender.ts';
import {createLogger} from '../src/logger.ts';
import {createSmtpMailer} from '../src/mail/mailer.ts';
import {startServer} from '../src/server.ts';
import type {Services} from '../src/services.ts';
import {createApiClient, type ApiClient} from './apiClient.ts';
import {createEmail} from './emails.ts';
import {createTemporaryDatabase} from './temporaryDatabase.ts';

const YEAR_MS = 365 * DAY_MS;

export interface TestUser extends ApiClient {
  id: string;
  email: string;
  displayName: string;
  token: string;
}

export interface TestServerOptions {
  isInMemory?: boolean;
  /** The database of another test server, which this server does not drop. */
  databaseUrl?: string;
  overrides?: Partial<Dependencies>;
  trustProxy?: string;
  bodyTimeoutMs?: number;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  /** For inspecting tables. Not usable with `isInMemory`. */
  knex: Knex;
  services: Services;
  dependencies: Dependencies;
  inbox: SmtpInbox;
  logLines: string[];
  anonymous: ApiClient;
  createUser(options?: {
    email?: string;
    displayName?: string;
    plan?: PlanStatus;
  }): Promise<TestUser>;
  setPlan(userId: string, plan: PlanStatus): Promise<void>;
  advanceClock(durationMs: number): void;
  stop(): Promise<void>;
}

/** The real server on a temporary database and a real SMTP inbox, validating every response. */
export async function startTestServer({
  isInMemory,
  databaseUrl: sharedUrl,
  overrides,
  trustProxy,
  bodyTimeoutMs,
}: TestServerOptions = {}): Promise<TestServer> {
  const ownsDatabase = !isInMemory && sharedUrl === undefined;
  const databaseUrl = ownsDatabase ? await createTemporaryDatabase() : (sharedUrl ?? '');
  const knex = createKnex(databaseUrl);
  const inbox = await startSmtpInbox();
  const logLines: string[] = [];
  const logger = createLogger('info', {write: line => logLines.push(line)});
  let clockOffsetMs = 0;
  const getNow = (): Date => new Date(Date.now() + clockOffsetMs);
  const dependencies: Dependencies = {
    database: isInMemory
      ? createMemoryDatabase(logger)
      : createPostgresDatabase(databaseUrl, logger),
    clipStorage: createMemoryClipStorage(),
    mailer: createSmtpMailer(inbox.url, 'sign-in@ringtally.test'),
    pushSender: socketPushSender,
    receiptVerifiers: createFakeReceiptVerifiers(getNow),
    logger,
    authSecret: 'test-secret',
    getNow,
    ...overrides,
  };
  const server = await startServer(dependencies, {
    host: '127.0.0.1',
    port: 0,
    trustProxy,
    bodyTimeoutMs,
    validateResponses: true,
  });
  const {services} = server;
  const url = `http://127.0.0.1:${server.port}`;

  async function setPlan(userId: string, plan: PlanStatus): Promise<void> {
    const expiry = new Date(
      dependencies.getNow().getTime() + (plan === 'premium' ? YEAR_MS : -1000),
    );
    await dependencies.database.stores.users.update(userId, {
      premiumUntil: plan === 'free' ? null : expiry.toISOString(),
    });
  }

  return {
    url,
    databaseUrl,
    knex,
    services,
    dependencies,
    inbox,
    logLines,
    anonymous: createApiClient(url),
    setPlan,
    async createUser({email = createEmail(), displayName = 'Dana R.', plan = 'free'} = {}) {
      const {token, user} = await dependencies.database.transact(stores =>
        services.auth.openSession(stores, email),
      );
      await services.users.updateUser(user.id, {displayName});
      await setPlan(user.id, plan);
      return {id: user.id, email, displayName, token, ...createApiClient(url, token)};
    },
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    async stop() {
      await Promise.all([server.stop(), inbox.stop(), knex.destroy()]);
      if (ownsDatabase) {
        await dropDatabase(databaseUrl);
      }
    },
  };
}
