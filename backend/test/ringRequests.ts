import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import type {RingAction} from '../src/domain/index.ts';
import type {Schemas} from '../src/http/api.ts';
import type {ApiClient} from './apiClient.ts';
import {createRing, joinRing, type TestRing} from './rings.ts';
import type {TestServer, TestUser} from './testServer.ts';
import {openTestSocket, type TestSocket} from './testSocket.ts';

export interface SharedRing {
  ring: TestRing;
  creator: TestUser;
  scorer: TestUser;
  watcher: TestUser;
}

/** A ring with its creator, a second scorer and a watcher, all on the free plan. */
export async function createSharedRing(
  server: TestServer,
  options?: Parameters<typeof createRing>[1],
): Promise<SharedRing> {
  const [creator, scorer, watcher] = await Promise.all([
    server.createUser(),
    server.createUser({displayName: 'Lee K.'}),
    server.createUser(),
  ]);
  const ring = await createRing(creator, options);
  await joinRing(scorer, ring, 'scorer').expect(200);
  await joinRing(watcher, ring, 'watcher').expect(200);
  return {ring, creator, scorer, watcher};
}

/** A user who belongs to the tournament of `ring` by watching another of its rings, which this creates. */
export async function createTournamentMember(
  server: TestServer,
  ring: TestRing,
): Promise<TestUser> {
  const [creator, member] = await Promise.all([server.createUser(), server.createUser()]);
  await joinRing(creator, ring, 'watcher').expect(200);
  const otherRing = await createRing(creator, {tournament: ring.tournament});
  await joinRing(member, otherRing, 'watcher').expect(200);
  return member;
}

export interface RepeatableCommand {
  commandId: string;
  /** Sends one score for Ava, always with the same entry id and key. `fields` overrides its body. */
  sendCommand(user: ApiClient, fields?: object): supertest.Test;
}

export function createRepeatableCommand(ring: TestRing): RepeatableCommand {
  const commandId = randomUUID();
  const entry = {
    id: randomUUID(),
    competitorId: ring.ids.Ava,
    round: 0,
    judgeScores: [9.5, 9.5, 9.9],
  };
  return {
    commandId,
    sendCommand: (user, fields) =>
      user
        .post(`/rings/${ring.id}/entries`, {...entry, ...fields})
        .set('Idempotency-Key', commandId),
  };
}

export async function getSnapshot(
  user: ApiClient,
  ringId: string,
): Promise<Schemas['RingSnapshot']> {
  return (await user.get(`/rings/${ringId}`).expect(200)).body as Schemas['RingSnapshot'];
}

/** Opens a socket and sends `ring.join`. The response is left unread. */
export async function openRingSocket(
  serverUrl: string,
  {token}: TestUser,
  ringId: string,
  lastSequenceNumber?: number,
): Promise<TestSocket> {
  const socket = await openTestSocket(serverUrl, token);
  socket.send({type: 'ring.join', ringId, lastSequenceNumber});
  return socket;
}

/** Resolves once the ring's snapshot has arrived. */
export async function watchRing(
  serverUrl: string,
  user: TestUser,
  ringId: string,
): Promise<TestSocket> {
  const socket = await openRingSocket(serverUrl, user, ringId);
  await socket.receive('ring.snapshot');
  return socket;
}

/** Reads `ring.events` frames until one holds `sequenceNumber`. */
export async function receiveEventsUntil(
  socket: TestSocket,
  sequenceNumber: number,
): Promise<Schemas['RingEvent'][]> {
  const events: Schemas['RingEvent'][] = [];
  while ((events.at(-1)?.sequenceNumber ?? 0) < sequenceNumber) {
    events.push(...(await socket.receive('ring.events')).events);
  }
  return events;
}

export function sendAction(user: ApiClient, ringId: string, action: RingAction): supertest.Test {
  const ringPath = `/rings/${ringId}`;
  const {type: _type, ...body} = action;
  switch (action.type) {
    case 'addCompetitors':
      return user.post(`${ringPath}/competitors`, body);
    case 'renameCompetitor':
      return user.put(`${ringPath}/competitors/${action.competitorId}/name`, {name: action.name});
    case 'moveCompetitor':
      return user.put(`${ringPath}/competitors/${action.competitorId}/order`, {
        order: action.order,
      });
    case 'setWithdrawal':
      return user.put(`${ringPath}/competitors/${action.competitorId}/withdrawal`, {
        isWithdrawn: action.isWithdrawn,
      });
    case 'removeCompetitor':
      return user.delete(`${ringPath}/competitors/${action.competitorId}`);
    case 'addEntry':
      return user.post(`${ringPath}/entries`, body);
    case 'addPick':
      return user.post(`${ringPath}/picks`, body);
    case 'retractEntry':
      return user.delete(`${ringPath}/entries/${action.entryId}`);
    case 'recordBout':
      return user.post(`${ringPath}/bouts`, body);
    case 'retractBout':
      return user.delete(`${ringPath}/bouts/${action.boutId}`);
    case 'resolveConflict':
      return user.post(`${ringPath}/resolutions`, body);
    case 'closeRing':
      return user.post(`${ringPath}/close`, body);
    case 'linkNextRing':
      return user.post(`${ringPath}/next-events`, {eventType: action.eventType, withdrawnIds: []});
  }
}

/** Returns "200" for a success and "409 ring_closed" for a refusal. */
export function describeResponse({status, body}: supertest.Response): string {
  return status < 400 ? String(status) : `${status} ${(body as Schemas['Problem']).code}`;
}
