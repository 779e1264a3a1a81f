import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import axios from 'axios';
import type {ResponseBody} from 'data/api/types';
import {startSmtpInbox, type SmtpInbox} from '../../backend/dev/smtpInbox.ts';
import {findFreePorts} from '../../backend/test/freePorts.ts';
import {AppClient} from './appClient';
import {LoadBalancer} from './loadBalancer';
import {startPostgresCluster, type PostgresCluster} from './postgresCluster';
import type {Random} from './random';
import {runMigrations, ServerProcess} from './serverProcess';

const SERVER_COUNT = 2;
const SCORER_COUNT = 3;
const WATCHER_COUNT = 1;

export type AddCleanup = (cleanup: () => unknown) => void;

export interface Deployment {
  postgres: PostgresCluster;
  inbox: SmtpInbox;
  servers: ServerProcess[];
  /** The scorers, then the watchers. */
  clients: AppClient[];
  scorers: AppClient[];
}

export async function signIn(
  serverUrl: string,
  inbox: SmtpInbox,
): Promise<ResponseBody<'verifyCode'>> {
  const email = `${randomUUID()}@example.com`;
  await axios.post(`${serverUrl}/auth/request`, {email});
  const code = inbox.mails.find(({to}) => to === email)?.code;
  const response = await axios.post(`${serverUrl}/auth/verify`, {email, code});
  return response.data as ResponseBody<'verifyCode'>;
}

/** Starts everything on loopback. The caller runs the cleanups in reverse order, also after a failure. */
export async function startDeployment(random: Random, addCleanup: AddCleanup): Promise<Deployment> {
  const [postgresPort = 0, smtpPort = 0, ...serverPorts] = await findFreePorts(2 + SERVER_COUNT);
  const postgres = await startPostgresCluster(postgresPort);
  addCleanup(() => postgres.stop());
  const inbox = await startSmtpInbox(undefined, smtpPort);
  const deployment: Deployment = {postgres, inbox, servers: [], clients: [], scorers: []};
  addCleanup(() => deployment.inbox.stop());
  const clipDirectory = await mkdtemp(join(tmpdir(), 'ringtally-faults-clips-'));
  addCleanup(() => rm(clipDirectory, {recursive: true}));
  await runMigrations(postgres.databaseUrl);

  const variables = {
    DATABASE_URL: postgres.databaseUrl,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'sign-in@ringtally.test',
    AUTH_SECRET: randomUUID(),
    CLIP_DIRECTORY: clipDirectory,
  };
  deployment.servers = serverPorts.map(port => new ServerProcess(port, variables));
  addCleanup(() => Promise.all(deployment.servers.map(server => server.kill())));
  await Promise.all(deployment.servers.map(server => server.start()));

  while (deployment.clients.length < SCORER_COUNT + WATCHER_COUNT) {
    const loadBalancer = new LoadBalancer(deployment.servers, random.createChild());
    await loadBalancer.start();
    addCleanup(() => loadBalancer.stop());
    const client = new AppClient(await signIn(loadBalancer.url, inbox), loadBalancer);
    addCleanup(() => client.stop());
    await client.waitUntilSignedIn();
    deployment.clients.push(client);
  }
  deployment.scorers = deployment.clients.slice(0, SCORER_COUNT);
  return deployment;
}
