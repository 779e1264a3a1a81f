import {expectClientsEqualToServer, expectEachCommandOnce, expectEmptyQueues} from './consistency';
import {startDeployment, type Deployment} from './deployment';
import {FAULTS, type FaultName} from './faults';
import {Random} from './random';
import {createSharedRing, writeDuringFaults} from './workload';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const FAULT_NAMES = Object.keys(FAULTS) as FaultName[];

const SHORT_ROUNDS = FAULT_NAMES.map(name => ({faultNames: [name], commandCount: 60}));
/** Each ordered pair of different faults, overlapping: 42 rounds of 240 commands. */
const LONG_ROUNDS = FAULT_NAMES.flatMap(first =>
  FAULT_NAMES.filter(second => second !== first).map(second => ({
    faultNames: [first, second],
    commandCount: 240,
  })),
);
const rounds = process.env.FAULT_RUN === 'long' ? LONG_ROUNDS : SHORT_ROUNDS;

const random = new Random(SEED);
const cleanups: (() => unknown)[] = [];
let deployment: Deployment;

beforeAll(async () => {
  deployment = await startDeployment(random.createChild(), cleanup => cleanups.unshift(cleanup));
});

afterAll(async () => {
  for (const cleanup of cleanups) {
    await cleanup();
  }
});

describe(`with FAULT_SEED=${SEED}, no command is lost or doubled and clients equal the server`, () => {
  test.each(rounds.map(round => ({...round, random: random.createChild()})))(
    '$faultNames during $commandCount commands',
    async round => {
      const draft = await createSharedRing(deployment, round.random);

      const commands = await writeDuringFaults(deployment, round.random, draft, round);

      await expectEmptyQueues(deployment);
      await expectEachCommandOnce(deployment, draft.id, commands);
      await expectClientsEqualToServer(deployment, draft.id, commands);
      expect(deployment.servers.filter(server => !server.isRunning)).toEqual([]);
    },
  );
});

test('the rounds dropped responses and made the clients repeat requests', () => {
  const loadBalancers = deployment.clients.map(client => client.loadBalancer);
  const droppedCount = loadBalancers.reduce((sum, next) => sum + next.droppedResponseCount, 0);
  const repeatedCount = loadBalancers.reduce((sum, next) => sum + next.repeatedRequestCount, 0);
  process.stdout.write(`${droppedCount} dropped responses, ${repeatedCount} repeated requests\n`);

  expect(droppedCount).toBeGreaterThan(0);
  expect(repeatedCount).toBeGreaterThan(0);
});
