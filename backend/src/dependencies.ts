import type {Logger} from 'pino';
import type {Database} from './database/database.ts';
import type {ReceiptVerifiers} from './features/billing/receiptVerifier.ts';
import type {ClipStorage} from './features/clips/storage/clipStorage.ts';
import type {PushSender} from './features/notifications/pushSender.ts';
import type {Mailer} from './mail/mailer.ts';

/** Everything that an entry point passes to the server. */
export interface Dependencies {
  database: Database;
  clipStorage: ClipStorage;
  mailer: Mailer;
  pushSender: PushSender;
  receiptVerifiers: ReceiptVerifiers;
  logger: Logger;
  authSecret: string;
  getNow: () => Date;
}
