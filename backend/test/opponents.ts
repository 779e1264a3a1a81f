import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import type {ResponseBody, Schemas} from '../src/http/api.ts';
import type {ApiClient} from './apiClient.ts';
import {markAthlete, type TestOwner} from './athletes.ts';
import {createRing, type TestRing} from './rings.ts';

/** Creates a ring of the owner's athlete, as competitor "Ava", and `opponentNames`. */
export async function createSharedRing(
  owner: TestOwner,
  opponentNames: string[],
  options?: Parameters<typeof createRing>[1],
): Promise<TestRing> {
  const ring = await createRing(owner, {names: ['Ava', ...opponentNames], ...options});
  await markAthlete(owner, ring, 'Ava', owner.athleteId).expect(204);
  return ring;
}

export async function listOpponents(user: ApiClient): Promise<Schemas['Opponent'][]> {
  const response = await user.get('/opponents').expect(200);
  return (response.body as ResponseBody<'listOpponents'>).opponents;
}

export async function listOpponentNames(user: ApiClient): Promise<string[]> {
  return (await listOpponents(user)).map(({name}) => name);
}

export async function getOpponentId(user: ApiClient, name: string): Promise<string | undefined> {
  return (await listOpponents(user)).find(opponent => opponent.name === name)?.id;
}

export async function listRingOpponents(
  user: ApiClient,
  ring: TestRing,
): Promise<Schemas['RingOpponent'][]> {
  const response = await user.get(`/rings/${ring.id}/opponents`).expect(200);
  return (response.body as ResponseBody<'listRingOpponents'>).competitors;
}

export function saveNote(
  user: ApiClient,
  ring: TestRing,
  name: string,
  text: string,
  noteId: string = randomUUID(),
): supertest.Test {
  return user.put(`/notes/${noteId}`, {ringId: ring.id, competitorId: ring.ids[name], text});
}
