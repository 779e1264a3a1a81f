import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code in the text, if there is one. */
  code: string | undefined;
}

export interface SmtpInbox {
  url: string;
  mails: ReceivedMail[];
  stop(): Promise<void>;
}

/** Accepts every mail on loopback and delivers none. `port` 0 takes a free port. */
export async function startSmtpInbox(
  onMail?: (mail: ReceivedMail) => void,
  port = 0,
): Promise<SmtpInbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The default waits 100 ms before each greeting, to detect spam clients.
    greetingDelay: 0,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        for (const {address} of session.envelope.rcptTo) {
          const mail = {to: address, subject, text, code: /\b\d{6}\b/.exec(text)?.[0]};
          mails.push(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  const netServer = smtpServer.listen(port, '127.0.0.1');
  await once(netServer, 'listening');
  return {
    url: `smtp://127.0.0.1:${(netServer.address() as AddressInfo).port}`,
    mails,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
