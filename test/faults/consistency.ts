import axios from 'axios';
import type {RingSnapshot} from 'data/api/types';
import type {QueuedCommand} from 'data/redux/slices/queue';
import type {AppClient} from './appClient';
import type {Deployment} from './deployment';
import {waitUntil} from './waitUntil';

async function getSnapshot(
  {loadBalancer, session}: AppClient,
  ringId: string,
): Promise<RingSnapshot> {
  const headers = {Authorization: `Bearer ${session.token}`};
  return (await axios.get<RingSnapshot>(`${loadBalancer.url}/rings/${ringId}`, {headers})).data;
}

export async function expectEmptyQueues({clients}: Deployment): Promise<void> {
  const listCommands = (): QueuedCommand[] =>
    clients.flatMap(client => client.listQueuedCommands());
  await waitUntil('the queues are empty', () => {
    const commands = listCommands();
    return commands.length === 0 || commands.some(({refusalCode}) => refusalCode !== null);
  });
  expect(listCommands().map(({refusalCode}) => refusalCode)).toEqual([]);
}

/** The server's log holds each scorer's commands once, in the order of submission, and no others. */
export async function expectEachCommandOnce(
  {postgres, scorers}: Deployment,
  ringId: string,
  commands: QueuedCommand[],
): Promise<void> {
  const rows = await postgres.queryRows<Pick<QueuedCommand, 'id' | 'userId'>>(`
    select command_id as id, author_id as "userId" from ring_commands
    where ring_id = '${ringId}' order by last_sequence_number`);
  const listIdsByScorer = (items: typeof rows): string[][] =>
    scorers.map(({session}) =>
      items.filter(({userId}) => userId === session.user.id).map(({id}) => id),
    );
  expect(listIdsByScorer(rows)).toEqual(listIdsByScorer(commands));
}

/** Each client reaches the server's state unprompted, and that state holds each submitted entry once. */
export async function expectClientsEqualToServer(
  {clients}: Deployment,
  ringId: string,
  commands: QueuedCommand[],
): Promise<void> {
  const entryIds = commands.flatMap(({action}) => (action.type === 'addEntry' ? action.id : []));
  for (const client of clients) {
    const {appliedCommandIds: _ids, ...serverRing} = await getSnapshot(client, ringId);
    await waitUntil(
      `a client has sequenceNumber ${serverRing.sequenceNumber}`,
      () => client.getConfirmedRing(ringId)?.sequenceNumber === serverRing.sequenceNumber,
    );
    expect(client.getConfirmedRing(ringId)).toEqual(serverRing);
    expect(serverRing.entries.map(({id}) => id).sort()).toEqual(entryIds.sort());
  }
}
