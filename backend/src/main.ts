import {once} from 'node:events';
import {readConfig} from './config.ts';
import {createPostgresDatabase} from './database/postgres.ts';
import {createReceiptVerifiers} from './features/billing/config.ts';
import {createConfiguredStorage} from './features/clips/storage/configuredStorage.ts';
import {socketPushSender} from './features/notifications/pushSender.ts';
import {createLogger} from './logger.ts';
import {createSmtpMailer} from './mail/mailer.ts';
import {startServer} from './server.ts';

const config = readConfig(process.env);
const logger = createLogger(config.LOG_LEVEL);
const server = await startServer(
  {
    database: createPostgresDatabase(config.DATABASE_URL, logger),
    clipStorage: createConfiguredStorage(process.env),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushSender: socketPushSender,
    receiptVerifiers: createReceiptVerifiers(process.env),
    logger,
    authSecret: config.AUTH_SECRET,
    getNow: () => new Date(),
  },
  {host: config.HOST, port: config.PORT, trustProxy: config.TRUST_PROXY},
);
logger.info({port: server.port}, 'Server started');

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await server.stop();
logger.info('Server stopped');
