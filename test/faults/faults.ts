import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import axios from 'axios';
import {startSmtpInbox} from '../../backend/dev/smtpInbox.ts';
import {signIn, type Deployment} from './deployment';
import type {Random} from './random';
import {waitUntil} from './waitUntil';

/** Injects a fault, awaits `continueWriting`, then removes what is left of the fault. */
export type Fault = (
  deployment: Deployment,
  random: Random,
  continueWriting: () => Promise<void>,
) => Promise<void>;

/** Below the 500 ms after which a server reconnects its listener. */
const CUT_INTERVAL_MS = 300;
/** Another active fault may keep the queues from draining. */
const MAX_CUT_COUNT = 20;
const TERMINATE_LISTENERS_SQL = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where application_name = 'ringtally-listener'`;

const killServer: Fault = async ({servers}, random, continueWriting) => {
  const server = random.selectItem(servers);
  await server.kill();
  await continueWriting();
  await server.start();
};

const restartPostgres: Fault = async ({postgres}, _random, continueWriting) => {
  await postgres.restart();
  await continueWriting();
};

const cutListenConnections: Fault = async ({postgres, scorers}, _random, continueWriting) => {
  const terminateListeners = async (): Promise<boolean> =>
    (await postgres.queryRows(TERMINATE_LISTENERS_SQL)).length > 0;
  await waitUntil('a LISTEN connection is terminated', terminateListeners, CUT_INTERVAL_MS);
  await continueWriting();
  // The last signals are lost too, so that no later event makes a server catch up.
  const isWriting = (): boolean => scorers.some(scorer => scorer.listQueuedCommands().length > 0);
  for (let cutCount = 0; cutCount < MAX_CUT_COUNT && isWriting(); cutCount += 1) {
    await terminateListeners();
    await sleep(CUT_INTERVAL_MS);
  }
};

const dropResponses: Fault = async ({scorers}, _random, continueWriting) => {
  const loadBalancers = scorers.map(scorer => scorer.loadBalancer);
  loadBalancers.forEach(loadBalancer => loadBalancer.setDroppingResponses(true));
  await continueWriting();
  loadBalancers.forEach(loadBalancer => loadBalancer.setDroppingResponses(false));
};

const stallReader: Fault = async ({clients}, random, continueWriting) => {
  const resumeSockets = random.selectItem(clients).loadBalancer.stallSockets();
  await continueWriting();
  resumeSockets();
};

const restartClient: Fault = async ({scorers}, random, continueWriting) => {
  await random.selectItem(scorers).restart();
  await continueWriting();
};

const stopSmtp: Fault = async (deployment, _random, continueWriting) => {
  const {inbox, servers} = deployment;
  const serverUrl = servers.find(server => server.isInService)?.url ?? '';
  await inbox.stop();
  const response = await axios.post(
    `${serverUrl}/auth/request`,
    {email: `${randomUUID()}@example.com`},
    {validateStatus: null},
  );
  await continueWriting();
  deployment.inbox = await startSmtpInbox(undefined, Number(new URL(inbox.url).port));

  expect(response.data).toMatchObject({status: 503, code: 'mail_unavailable'});
  await signIn(serverUrl, deployment.inbox);
};

export const FAULTS = {
  killServer,
  restartPostgres,
  cutListenConnections,
  dropResponses,
  stallReader,
  restartClient,
  stopSmtp,
};

export type FaultName = keyof typeof FAULTS;
